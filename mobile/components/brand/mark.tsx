import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { markShapes } from './mark-shapes'

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {markShapes.map((shape) => (
          <Path key={shape.d} {...shape} />
        ))}
      </Svg>
    </View>
  )
}

import type { FallWatch } from '@/lib/care/fall-watch'
import { useColors } from '@/lib/hooks/use-colors'
import { useCare } from '@/lib/hooks/use-services'
import type { Pose } from '@/lib/rules/pose/types'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStore } from 'zustand'

export function Preview({ watch }: { watch: FallWatch }): ReactNode {
  const { PoseCamera } = useCare().adapters
  const aspect = useStore(watch.state, (state) => state.aspect)
  const attempt = useStore(watch.state, (state) => state.attempt)
  return (
    <View
      className="w-full self-center overflow-hidden rounded-lg border border-border bg-muted"
      style={{ maxWidth: TALLEST * aspect }}>
      <PoseCamera key={attempt} aspect={aspect} onSighting={watch.see} onFailure={watch.fail}>
        <Skeleton watch={watch} />
      </PoseCamera>
    </View>
  )
}

const TALLEST = 480
const LEAST_VISIBILITY = 0.5
// Both arms, and each side from shoulder to ankle, joined at the hips.
const LIMBS = [
  [9, 7, 5, 6, 8, 10],
  [5, 11, 13, 15],
  [6, 12, 14, 16],
  [11, 12],
]

function Skeleton({ watch }: { watch: FallWatch }): ReactNode {
  const { pose, aspect } = useStore(watch.state)
  const { card, primary } = useColors()
  if (!pose) return null
  const bones = drawBones(pose, aspect)
  return (
    <Svg
      viewBox={`0 0 ${100 * aspect} 100`}
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}>
      <Path d={bones} stroke={card} strokeWidth={2.6} strokeLinecap="round" />
      <Path d={bones} stroke={primary} strokeWidth={1.3} strokeLinecap="round" />
    </Svg>
  )
}

function drawBones(pose: Pose, aspect: number): string {
  return LIMBS.flatMap((joints) =>
    joints.slice(1).map((joint, at) => [pose[joints[at]], pose[joint]])
  )
    .filter((ends) => ends.every(([, , visibility]) => visibility >= LEAST_VISIBILITY))
    .map((ends) => `M${ends.map(([x, y]) => `${100 * x * aspect} ${100 * y}`).join('L')}`)
    .join('')
}

import { Text } from '@/components/ui/text'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Mark } from './mark'

export function Wordmark(): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Mark size={34} />
      <Text role="none" variant="heading" style={{ fontSize: 22, lineHeight: 30 }}>
        Clementine
      </Text>
    </View>
  )
}

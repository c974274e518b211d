import type { ReactNode } from 'react'
import { View } from 'react-native'

export function PresenceWatch({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1">{children}</View>
}

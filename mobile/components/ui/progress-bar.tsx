import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './text'

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2">
      <Text variant="label">
        {label}: {percent}%
      </Text>
      <View className="h-4 overflow-hidden rounded-full border border-input bg-muted">
        <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}

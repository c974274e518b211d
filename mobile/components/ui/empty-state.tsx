import { Mark } from '@/components/brand/mark'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './text'

type EmptyStateProps = { title: string; detail: string; children?: ReactNode }

/** Children are the one next step. */
export function EmptyState({ title, detail, children }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-3 px-2 py-10">
      <Mark size={88} />
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text color="muted-foreground" className="max-w-full text-center">
        {detail}
      </Text>
      {children && <View className="w-full gap-3 pt-3">{children}</View>}
    </View>
  )
}

import { Mark } from '@/components/brand/mark'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { Text, useRoomy } from './text'

type EmptyStateProps = { title: string; detail: string; children?: ReactNode }

/** Children are the one next step. */
export function EmptyState({ title, detail, children }: EmptyStateProps): ReactNode {
  const roomy = useRoomy()
  return (
    <View className={cn('items-center gap-3', roomy ? 'py-10' : 'py-2')}>
      {roomy && <Mark size={88} />}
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

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** In place of a reply that has been sent, with the words that say so, or deleted. */
export function ReplyClosed({ sentWords }: { sentWords?: string }): ReactNode {
  return (
    <View role="status">
      <EmptyState
        title={sentWords ? 'Sent' : 'Nothing to send'}
        detail={sentWords ?? 'This reply has been sent or deleted.'}>
        <Button label="Back to Email" onPress={() => router.dismissTo('/email')} />
      </EmptyState>
    </View>
  )
}

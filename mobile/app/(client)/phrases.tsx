import { ExampleCards } from '@/components/phrases/example-cards'
import { Screen } from '@/components/ui/screen'
import { useProfile } from '@/lib/hooks/use-profile'
import type { ReactNode } from 'react'

export default function PhrasesScreen(): ReactNode {
  const start = useProfile().wakeEnabled ? 'Say “Hey Clementine” or tap' : 'Tap'
  return (
    <Screen
      title="What can I say?"
      subtitle={`${start} the talk button, then speak. You don't need these exact words.`}>
      <ExampleCards />
    </Screen>
  )
}

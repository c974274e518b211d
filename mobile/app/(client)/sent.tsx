import { SentLog } from '@/components/privacy/sent-log'
import { Screen } from '@/components/ui/screen'
import type { ReactNode } from 'react'

export default function SentScreen(): ReactNode {
  return (
    <Screen
      title="What was sent"
      subtitle="I note the kind of each thing I try to send, never its words, and keep the notes for 30 days.">
      <SentLog />
    </Screen>
  )
}

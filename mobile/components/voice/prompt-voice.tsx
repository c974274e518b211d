import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useConversation } from '@/lib/hooks/use-services'
import { useEffect, useState, type ReactNode } from 'react'
import { useLatestReply } from './use-latest-reply'
import { VoiceBar } from './voice-bar'

/** For a full-screen prompt, which shows its own question: talk, typing, and her replies. */
export function PromptVoice(): ReactNode {
  const { state } = useConversation()
  const { live } = useLatestReply()
  const [reply, setReply] = useState('')
  useEffect(
    () =>
      state.subscribe(({ said, heard }, before) => {
        if (said !== before.said) setReply(heard ? said : '')
      }),
    [state]
  )
  return (
    <Card role="group" aria-label="Clementine" className="gap-2 p-3">
      {reply ? (
        <Text variant="small" aria-live={live}>
          {reply}
        </Text>
      ) : null}
      <VoiceBar />
    </Card>
  )
}

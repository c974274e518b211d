import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useConversation } from '@/lib/hooks/use-services'
import { useState } from 'react'

/** Her latest words, until they are closed. What she said before this part appeared is left out. */
export function useLatestReply(): { reply: string; live: 'polite' | 'off'; close(): void } {
  const conversation = useConversation()
  const phase = useConversationState('phase')
  const said = useConversationState('said')
  const voiceless = useConversationState('speakingTrouble') !== null
  const [closed, setClosed] = useState(phase === 'idle' ? said : '')
  if (phase === 'speaking' && closed) setClosed('')
  return {
    reply: said === closed ? '' : said,
    // A screen reader gets the words only when she cannot say them, so that the two never overlap.
    live: voiceless ? 'polite' : 'off',
    close() {
      conversation.hush()
      setClosed(conversation.state.getState().said)
    },
  }
}

import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useSetting } from '@/lib/hooks/use-runtime'
import { useConversation } from '@/lib/hooks/use-services'
import { SCREEN_READER_VOICE } from '@/lib/ports/voice'
import { useState } from 'react'

/** Her latest words, until they are closed. What she said before this part appeared is left out. */
export function useLatestReply(): { reply: string; live: 'polite' | 'off'; close(): void } {
  const conversation = useConversation()
  const phase = useConversationState('phase')
  const said = useConversationState('said')
  const handedOver = useSetting('voice') === SCREEN_READER_VOICE
  const voiceless = useConversationState('speakingTrouble') !== null && !handedOver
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

import { useConversation } from '@/lib/hooks/use-services'
import type { Reply } from '@/lib/replies/types'

export const TAP_OUTCOME_KEY = 'medicine-tap'

/** Says what came of a tap, in place of whatever was being said. */
export function useSay(): (reply: Reply | Promise<Reply>) => Promise<void> {
  const conversation = useConversation()
  return async (reply) => {
    conversation.hush()
    conversation.announce({
      ...(await reply),
      key: TAP_OUTCOME_KEY,
      rank: 'other',
      route: 'medicine',
    })
  }
}

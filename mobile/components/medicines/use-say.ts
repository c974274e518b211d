import { useConversation } from '@/lib/hooks/use-services'
import type { Reply } from '@/lib/replies/types'

/** Says what came of a tap. A newer outcome takes the place of one still being said. */
export function useSay(): (reply: Reply | Promise<Reply>) => Promise<void> {
  const conversation = useConversation()
  return async (reply) =>
    conversation.announce({
      ...(await reply),
      key: 'medicine-tap',
      rank: 'dose',
      route: 'medicine',
    })
}

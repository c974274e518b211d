import { describeMailTrouble, MailAccessError } from '@/lib/care/mail/trouble'
import { BackendError } from '@/lib/ports/transport'
import type { Reply } from '../types'

/** The reply, or one that says why the mailbox could not be reached. */
export async function orTrouble(reply: () => Promise<Reply>): Promise<Reply> {
  try {
    return await reply()
  } catch (error) {
    if (error instanceof MailAccessError)
      return { say: describeMailTrouble(error), screen: '/email' }
    if (error instanceof BackendError) return { say: describeMailTrouble(error) }
    throw error
  }
}

import type { MailAdapters } from '../../../server/src/mail/types'
import type { StandIn, StandInContext } from './types'

export type MailStandIn = StandIn<MailAdapters>

export async function createMailStandIn(_context: StandInContext): Promise<MailStandIn> {
  return { adapter: {} }
}

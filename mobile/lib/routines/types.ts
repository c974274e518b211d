import type { Care } from '@/lib/care/context'
import type { Announcement } from '@/lib/replies/types'

/**
 * Brings records up to date from the clock and returns what is due. It runs at launch, on resume,
 * when the network returns, after any write but a message or the sent log, at `nextAt`, and at
 * least every 30 seconds; never twice at once, and never waiting for another routine.
 */
export type Routine = (care: Care, now: Date) => Promise<Due>

export type Due = {
  /** All that is due now. One that drops out of this list is withdrawn, with its question. */
  prompts?: Announcement[]
  /** Said once and never withdrawn. The routine records that it has handed them over. */
  news?: Announcement[]
  nextAt?: Date
}

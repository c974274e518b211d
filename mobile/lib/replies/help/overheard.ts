import { reportOverheardCry } from '@/lib/care/alerts/help'
import type { Care } from '@/lib/care/context'
import type { Reply } from '../types'
import { replyByStarting } from './countdown'

/** A cry without the wake phrase may be the television, so it gets the 30-second question. */
export function replyToOverheardCry(care: Care): Promise<Reply> {
  return replyByStarting(care, reportOverheardCry)
}

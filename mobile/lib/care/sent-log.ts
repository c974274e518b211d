import { tallySent, type SentTally } from '@/db/sent-log'
import { addDays, toInstant, type LocalDate } from '@/lib/rules/local-time'
import type { Care } from './context'

export const SENT_LOG_DAYS = 30

export function sentOn(care: Care, date: LocalDate): Promise<SentTally[]> {
  const { zone } = care.region()
  return tallySent(
    care.db,
    toInstant(date, '00:00', zone),
    toInstant(addDays(date, 1), '00:00', zone)
  )
}

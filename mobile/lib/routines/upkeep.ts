import { deleteSentBefore } from '@/db/sent-log'
import { perCare, type Care } from '@/lib/care/context'
import { SENT_LOG_DAYS } from '@/lib/care/sent-log'
import { after, DAY } from '@/lib/rules/local-time'
import type { Due, Routine } from './types'

export const upkeepRoutines: Routine[] = [tidyDaily]

const lastTidied = perCare(() => ({ at: -Infinity }))

async function tidyDaily(care: Care, now: Date): Promise<Due> {
  const tidied = lastTidied(care)
  if (now.getTime() - tidied.at < DAY) return {}
  tidied.at = now.getTime()
  await deleteSentBefore(care.db, after(now, -SENT_LOG_DAYS * DAY))
  care.adapters.files.tidy()
  return {}
}

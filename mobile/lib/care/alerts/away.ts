import { readAlertState, updateAlertState } from '@/db/alert-state'
import { readProfile, updateProfile } from '@/db/profiles'
import { awayUntil } from '@/lib/rules/alerts/away'
import { toLocal, type LocalDate } from '@/lib/rules/local-time'
import type { Care } from '../context'

/** Pauses dose and silence alerts. They start again on `until`. */
export function goAway(care: Care, until: LocalDate): Promise<void> {
  return updateProfile(care.db, { awayUntil: until })
}

/** False if the client was not away. */
export function comeBack(care: Care): Promise<boolean> {
  return care.db.atomically(async (tx) => {
    const now = care.now()
    if (!awayUntil(await readProfile(tx), toLocal(now, care.region().zone).date)) return false
    await readAlertState(tx, now)
    await updateAlertState(tx, { dosesCountFrom: now, lastSeenAt: now })
    await updateProfile(tx, { awayUntil: null })
    return true
  })
}

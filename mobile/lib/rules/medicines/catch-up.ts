import type { DoseEvent, Medicine } from '@/db/schema/medicines'
import { addDays, after, DAY, toInstant, toLocal, type LocalDate } from '../local-time'
import { EARLY_MS, isOpen, missedAt, reminderTimes } from './dose-status'
import { dosesBetween, type Dose, type Regimen } from './schedule'

export type CatchUp = {
  added: Dose[]
  changed: DoseEvent[]
  /** The medicines whose doses now exist up to `through`. */
  extended: Medicine[]
  through: LocalDate
}

/** What the clock has changed since the records were written, or null when nothing. */
export function catchUp(
  { medicines, doses }: Regimen,
  setupFinishedAt: Date | null,
  now: Date,
  zone: string
): CatchUp | null {
  if (!setupFinishedAt) return null
  // A dose just after midnight can be confirmed just before it.
  const through = toLocal(after(now, EARLY_MS), zone).date
  const extended = medicines.filter(({ generatedThrough }) => (generatedThrough ?? '') < through)
  const added = extended.flatMap((medicine) => {
    const { savedAt, generatedThrough } = medicine
    const since = savedAt > setupFinishedAt ? savedAt : setupFinishedAt
    const from = generatedThrough ? addDays(generatedThrough, 1) : toLocal(since, zone).date
    return dosesBetween(medicine, from, through, zone)
      .filter((dose) => generatedThrough || dose.scheduledAt >= since)
      .map((dose) => settle(dose, now, zone))
  })
  const changed = doses.flatMap((dose) => {
    const settled = settle(dose, now, zone)
    return settled === dose || JSON.stringify(settled) === JSON.stringify(dose) ? [] : [settled]
  })
  return extended.length + changed.length > 0 ? { added, changed, extended, through } : null
}

function settle<D extends Dose>(stored: D, now: Date, zone: string): D {
  if (!isOpen(stored) && !wasMissedByWrongClock(stored, now)) return stored
  // Once offered, a dose keeps its instant, so that a change of zone cannot offer it again.
  const dose = stored.promptedAt
    ? stored
    : { ...stored, scheduledAt: toInstant(stored.date, stored.time, zone) }
  if (now >= missedAt(dose)) return { ...dose, status: 'missed' }
  if (dose.snoozedUntil && dose.snoozedUntil > now) return { ...dose, status: 'snoozed' }
  const promptedAt = reminderTimes(dose).filter((at) => at <= now)
  return { ...dose, status: 'pending', promptedAt: promptedAt.pop() ?? null }
}

// A clock that ran ahead and was put right leaves doses missed before their time. The bound keeps
// a clock that has been reset by decades from reopening the whole history.
function wasMissedByWrongClock({ status, scheduledAt }: Dose, now: Date): boolean {
  return status === 'missed' && scheduledAt > now && scheduledAt < after(now, 400 * DAY)
}

import type { Profile } from '@/db/schema/core'
import { addDays, after, HOUR, toInstant, toLocal, type LocalDate } from '../local-time'

/** The first day without a touch or a word whose deadline is later than `reportedTo`. */
export function nextSilence(
  profile: Pick<Profile, 'checkinTime' | 'awayUntil' | 'setupFinishedAt'>,
  lastSeenAt: Date,
  reportedTo: Date,
  zone: string
): { date: LocalDate; at: Date } {
  const seen = new Date(Math.max(+lastSeenAt, +(profile.setupFinishedAt ?? 0)))
  let date = addDays(toLocal(seen, zone).date, 1)
  if (profile.awayUntil && profile.awayUntil > date) date = profile.awayUntil
  for (; ; date = addDays(date, 1)) {
    const at = after(toInstant(date, profile.checkinTime, zone), 3 * HOUR)
    if (at > reportedTo) return { date, at }
  }
}

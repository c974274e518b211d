import type { Profile } from '@/db/schema/core'
import { daysBetween, type LocalDate } from '../local-time'

/** The day on which alerts start again, or null if the client is not away today. */
export function awayUntil(profile: Profile, today: LocalDate): LocalDate | null {
  return profile.awayUntil && profile.awayUntil > today ? profile.awayUntil : null
}

/** Why alerts cannot be paused until that day, or null if they can. */
export function awayProblem(until: LocalDate, today: LocalDate): string | null {
  const days = daysBetween(today, until)
  if (!(days >= 1)) return 'Please choose a day after today.'
  return days > 366 ? 'Alerts can be paused for a year at most.' : null
}

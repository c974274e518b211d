import type { Medicine } from '@/db/schema/medicines'
import { addDays, daysBetween, toInstant, weekdayOf, type LocalDate } from '../local-time'
import { newDose, projectDates, type Dose } from './schedule'

/**
 * Whether an edit has brought a dose too near to one of an earlier day that was taken, or may have
 * been: 23:45 moved to 00:15, or a weekly Monday to Tuesday.
 */
export function comesTooSoon(
  dose: Dose,
  medicine: Medicine,
  stored: Dose[],
  zone: string
): boolean {
  const last = stored
    .filter(({ medicineId, date }) => medicineId === medicine.id && date < dose.date)
    .filter(({ status, asNeeded }) => !asNeeded && (status === 'taken' || status === 'missed'))
    .pop()
  if (!last) return false
  if (daysBetween(last.date, dose.date) < usualDaysBefore(medicine, dose.date) / 2) return true

  const { times } = medicine
  const earlier = times[times.indexOf(dose.time) - 1]
  const previous = earlier
    ? toInstant(dose.date, earlier, zone)
    : toInstant(addDays(dose.date, -1), times[times.length - 1], zone)
  return +dose.scheduledAt - +last.scheduledAt < (+dose.scheduledAt - +previous) / 3
}

/** A day that is to lack a dose must be stored now, or the schedule would bring that dose later. */
export function storedThrough(medicine: Medicine, stored: Dose[], zone: string): LocalDate | null {
  const [date] = projectDates(medicine, 1)
  const next = date && newDose(medicine, date, medicine.times[0], zone)
  return next && comesTooSoon(next, medicine, stored, zone) ? date : medicine.generatedThrough
}

function usualDaysBefore({ schedule }: Medicine, date: LocalDate): number {
  if (schedule.kind === 'interval') return schedule.everyDays
  if (schedule.kind !== 'weekdays') return 1
  return Math.min(...schedule.weekdays.map((day) => (weekdayOf(date) - day + 7) % 7 || 7))
}

import { addDays, weekdayOf, type LocalDate } from '@/lib/rules/local-time'

/** Undefined for a day that does not exist, such as 30 February. A month past 12 rolls over. */
export function dateOf(year: number, month: number, day: number): LocalDate | undefined {
  const date = new Date(Date.UTC(year, month - 1, day))
  return date.getUTCDate() === day ? date.toISOString().slice(0, 10) : undefined
}

export function partsOf(date: LocalDate): number[] {
  return date.split('-').map(Number)
}

/** The same day of a later month, or that month's last day. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const [year, month, day] = partsOf(date)
  const later = month + Math.trunc(months)
  return dateOf(year, later, day) ?? addDays(dateOf(year, later + 1, 1)!, -1)
}

/** The first such weekday on or after `from`. 0 is Sunday. */
export function onOrAfter(from: LocalDate, weekday: number): LocalDate {
  return addDays(from, (weekday - weekdayOf(from) + 7) % 7)
}

/** That weekday in the week, Monday to Sunday, that holds `date`. */
export function inWeekOf(date: LocalDate, weekday: number): LocalDate {
  return onOrAfter(onOrAfter(addDays(date, -6), 1), weekday)
}

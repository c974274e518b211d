import type { DoseEvent, Medicine } from '@/db/schema/medicines'
import {
  addDays,
  daysBetween,
  toInstant,
  weekdayOf,
  type LocalDate,
  type LocalTime,
} from '../local-time'

/** Every medicine, and the dose events from a week ago on, soonest first. */
export type Regimen = { medicines: Medicine[]; doses: DoseEvent[] }

/** A dose that is stored, or one that the schedule will bring. */
export type Dose = Omit<DoseEvent, 'id'>

/** The first `count` dates with a dose, from `from` on. Pausing is not considered. */
export function doseDates(medicine: Medicine, from: LocalDate, count: number): LocalDate[] {
  const { schedule, startDate, endDate } = medicine
  if (schedule.kind === 'as-needed') return []
  const step = schedule.kind === 'interval' ? schedule.everyDays : 1
  const first = Math.ceil(Math.max(0, daysBetween(startDate, from)) / step)
  const dates: LocalDate[] = []
  for (let turn = 0; dates.length < count && turn < count * 7; turn++) {
    const date = addDays(startDate, (first + turn) * step)
    if (endDate && date > endDate) break
    if (schedule.kind !== 'weekdays' || schedule.weekdays.includes(weekdayOf(date)))
      dates.push(date)
  }
  return dates
}

export function timesOn(medicine: Medicine, date: LocalDate): LocalTime[] {
  return doseDates(medicine, date, 1)[0] === date ? medicine.times : []
}

/** Both ends are included. */
export function dosesBetween(
  medicine: Medicine,
  from: LocalDate,
  to: LocalDate,
  zone: string
): Dose[] {
  if (!medicine.active) return []
  return doseDates(medicine, from, daysBetween(from, to) + 1)
    .filter((date) => daysBetween(date, to) >= 0)
    .flatMap((date) => medicine.times.map((time) => newDose(medicine, date, time, zone)))
}

/** The doses between two dates that are not stored yet. */
export function projectDoses(
  medicines: Medicine[],
  from: LocalDate,
  to: LocalDate,
  zone: string
): Dose[] {
  return medicines.flatMap((medicine) => {
    const first = firstUnstoredDate(medicine)
    return first ? dosesBetween(medicine, first > from ? first : from, to, zone) : []
  })
}

/** The next `count` dates with doses that are not stored yet, however far off. */
export function projectDates(medicine: Medicine, count: number): LocalDate[] {
  const first = firstUnstoredDate(medicine)
  return first ? doseDates(medicine, first, count) : []
}

export function newDose(medicine: Medicine, date: LocalDate, time: LocalTime, zone: string): Dose {
  return {
    medicineId: medicine.id,
    scheduledAt: toInstant(date, time, zone),
    status: 'pending',
    respondedAt: null,
    snoozeCount: 0,
    date,
    time,
    amount: medicine.dose,
    asNeeded: false,
    snoozedUntil: null,
    promptedAt: null,
  }
}

export function standingOf(
  medicine: Medicine,
  today: LocalDate
): 'current' | 'paused' | 'finished' {
  if (medicine.endDate && medicine.endDate < today) return 'finished'
  return medicine.active ? 'current' : 'paused'
}

/** The first date whose doses are not stored yet. Null while paused, and until setup ends. */
function firstUnstoredDate({ active, generatedThrough }: Medicine): LocalDate | null {
  return active && generatedThrough ? addDays(generatedThrough, 1) : null
}

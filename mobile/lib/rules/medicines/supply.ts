import type { Medicine } from '@/db/schema/medicines'
import { formatCount, formatDay, type Region } from '../format'
import { daysBetween, type LocalDate } from '../local-time'
import { isOpen } from './dose-status'
import { projectDates, standingOf, type Dose, type Regimen } from './schedule'

export function pillsLeft({ pillCount }: Medicine): number | null {
  return pillCount === null ? null : Math.max(0, pillCount)
}

/** Those that run out within a week. One taken as needed is reckoned at a dose a day. */
export function runningLow({ medicines, doses }: Regimen, today: LocalDate): Medicine[] {
  return medicines.filter((medicine) => {
    if (medicine.pillCount === null || standingOf(medicine, today) !== 'current') return false
    if (medicine.schedule.kind === 'as-needed') return dosesLeft(medicine) <= WARNING_DAYS
    const date = runsOutOn(medicine, doses, WARNING_DAYS)
    return date !== null && daysBetween(today, date) <= WARNING_DAYS
  })
}

/** "You have 7 pills of Metformin left. You will need more by Friday, January 15." */
export function describeSupply(
  medicine: Medicine,
  doses: Dose[],
  now: Date,
  region: Region
): string {
  const left = pillsLeft(medicine)
  if (left === null) return `I'm not counting your ${medicine.name}.`
  if (left === 0) return `By my count, you have no ${medicine.name} left.`
  const count = `By my count, you have ${formatCount(left, 'pill')} of ${medicine.name} left.`
  const date = runsOutOn(medicine, doses, FORECAST_DAYS)
  return date ? `${count} You will need more by ${formatDay(date, now, region)}.` : count
}

const WARNING_DAYS = 7
const FORECAST_DAYS = 120

function dosesLeft(medicine: Medicine): number {
  return Math.floor((pillsLeft(medicine) ?? Infinity) / medicine.pillsPerDose)
}

// The date of the first dose that there are no pills for, looking `doseDays` ahead.
function runsOutOn(medicine: Medicine, doses: Dose[], doseDays: number): LocalDate | null {
  const stored = doses.filter((dose) => dose.medicineId === medicine.id && isOpen(dose))
  const dates = [
    ...stored.map((dose) => dose.date),
    ...projectDates(medicine, doseDays).flatMap((date) => medicine.times.map(() => date)),
  ]
  return dates[dosesLeft(medicine)] ?? null
}

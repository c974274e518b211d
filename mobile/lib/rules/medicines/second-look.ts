import type { Medicine, Schedule } from '@/db/schema/medicines'
import { distance } from 'fastest-levenshtein'
import type { Region } from '../format'
import type { MedicineDetails } from './medicine-form'
import { standingOf } from './schedule'
import { describeSchedule } from './wording'

/** A question to ask before saving what could double a dose, or null. */
export function secondLook(
  details: MedicineDetails,
  others: Medicine[],
  region: Region
): { title: string; detail: string } | null {
  if (isUsuallyWeekly(details.name) && isMoreThanWeekly(details.schedule)) {
    return {
      title: `${details.name} is usually taken once a week`,
      detail: `You chose ${describeSchedule(details, region)}. Please check the label, or ask your pharmacist.`,
    }
  }
  const twin = others.find(
    (other) =>
      standingOf(other, details.startDate) === 'current' &&
      (other.name.toLowerCase() === details.name.toLowerCase() ||
        (other.rxcui !== null && other.rxcui === details.rxcui))
  )
  if (!twin) return null
  return {
    title: `${twin.name} is already on your list`,
    detail: `You have ${twin.dose}, ${describeSchedule(twin, region)}. If you save this too, you will have both.`,
  }
}

const WEEKLY_NAMES = ['methotrexate', 'alendronate', 'alendronic', 'risedronate', 'risedronic']
const WEEKLY_BRANDS =
  'mtx trexall rheumatrex otrexup rasuvo xatmep jylamvo maxtrex metoject nordimet fosamax fosavance binosto actonel atelvia'.split(
    ' '
  )

function isUsuallyWeekly(name: string): boolean {
  return name
    .toLowerCase()
    .split(/[^a-z]+/)
    .some(
      (word) =>
        WEEKLY_BRANDS.includes(word) || WEEKLY_NAMES.some((weekly) => distance(word, weekly) <= 2)
    )
}

function isMoreThanWeekly(schedule: Schedule): boolean {
  if (schedule.kind === 'weekdays') return schedule.weekdays.length > 1
  return schedule.kind !== 'interval' || schedule.everyDays < 7
}

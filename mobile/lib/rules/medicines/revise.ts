import type { DoseEvent, Medicine } from '@/db/schema/medicines'
import { addDays, toLocal, type LocalDate } from '../local-time'
import { isDue, isOpen } from './dose-status'
import { newDose, timesOn, type Dose } from './schedule'
import { comesTooSoon } from './too-soon'

export type Revision = { added: Dose[]; changed: DoseEvent[]; removed: DoseEvent[] }

/** The most doses that today may have, however often the medicine is edited. */
export function dayLimitOf(medicine: Medicine, today: LocalDate): Medicine['dayLimit'] {
  if (medicine.dayLimit?.date === today) return medicine.dayLimit
  return { date: today, doses: timesOn(medicine, today).length }
}

/** How an edit changes the doses already stored. Answered and missed ones never change. */
export function reviseDoses(edit: Edit, stored: DoseEvent[], now: Date, zone: string): Revision {
  const { id, dose: amount, generatedThrough } = edit.after
  const own = stored.filter((dose) => dose.medicineId === id && !dose.asNeeded)
  const revision: Revision = { added: [], changed: [], removed: [] }
  // Last night's dose may still be open after midnight.
  const dates = new Set(own.filter(isOpen).map((dose) => dose.date))
  const today = toLocal(now, zone).date
  for (let date = today; date <= (generatedThrough ?? ''); date = addDays(date, 1)) dates.add(date)

  for (const date of dates) {
    const doses = own.filter((dose) => dose.date === date)
    const { added, removed } = reviseDay(edit, date, doses, now, zone)
    revision.added.push(...added.filter((dose) => !comesTooSoon(dose, edit.after, own, zone)))
    revision.removed.push(...removed)
  }
  revision.changed = own
    .filter((dose) => isOpen(dose) && dose.amount !== amount && !revision.removed.includes(dose))
    .map((dose) => ({ ...dose, amount }))
  return revision
}

type Edit = { before: Medicine; after: Medicine }

function reviseDay(
  { before, after }: Edit,
  date: LocalDate,
  doses: DoseEvent[],
  now: Date,
  zone: string
): Omit<Revision, 'changed'> {
  const times = after.active ? timesOn(after, date) : []
  const displaced = doses.filter((dose) => !times.includes(dose.time))
  const dropped = displaced.filter(isOpen)
  let vacant = times
    .filter((time) => !doses.some((dose) => dose.time === time))
    .map((time) => newDose(after, date, time, zone))
    .filter((dose) => dose.scheduledAt >= now || !before.times.includes(dose.time))

  // A dose that was taken, or may have been, stands for the new time nearest to it.
  for (const settled of displaced.filter((dose) => !isOpen(dose))) {
    const gap = (dose: Dose): number => Math.abs(+dose.scheduledAt - +settled.scheduledAt)
    const [nearest] = [...vacant].sort((a, b) => gap(a) - gap(b))
    vacant = vacant.filter((dose) => dose !== nearest)
  }

  const limit = after.dayLimit?.date === date ? after.dayLimit.doses : times.length
  const room = Math.max(0, Math.min(limit, times.length) - (doses.length - dropped.length))
  const added = vacant.filter((dose) => dose.scheduledAt >= now).slice(0, room)
  // One that is due now stays, if its new time has passed and the day would go without.
  const spared = dropped.filter((dose) => isDue(dose, now)).slice(0, room - added.length)
  return { added, removed: dropped.filter((dose) => !spared.includes(dose)) }
}

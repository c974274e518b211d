import { listDoseHistory } from '@/db/dose-events'
import { dosesOn } from '@/lib/care/dose-outlook'
import { formatDay, formatList, formatMoment } from '@/lib/rules/format'
import { after, HOUR } from '@/lib/rules/local-time'
import { isInPartOfDay } from '@/lib/rules/medicines/at-hand'
import { isAnswered, isDue } from '@/lib/rules/medicines/dose-status'
import { nextRound, toRounds, withMedicines, type Named } from '@/lib/rules/medicines/rounds'
import type { Dose } from '@/lib/rules/medicines/schedule'
import { nameDoses, sayStatuses } from '@/lib/rules/medicines/wording'
import type { Reply } from '../types'
import type { MedicineRequest } from './request'
import { askAboutRound } from './round'

export async function replyToDue(request: MedicineRequest): Promise<Reply> {
  const { care, now, today, date = today, partOfDay } = request
  const due = request.doses.filter(
    (dose) => date === today && isDue(dose, now) && isInPartOfDay(dose.time, partOfDay)
  )
  const [round] = toRounds(withMedicines(due, request.medicines))
  if (round) return askAboutRound(care, round)

  const doses = await dosesAskedAbout(request)
  if (request.date || partOfDay)
    return { say: doses.length > 0 ? sayRecord(doses, request) : sayNothingThen(request) }
  const missed = doses.filter((dose) => dose.status === 'missed')
  return { say: join('Nothing is due right now.', sayRecord(missed, request), sayNext(request)) }
}

export async function replyToNext(request: MedicineRequest): Promise<Reply> {
  const { doses, medicines, date, partOfDay, now } = request
  const waiting = withMedicines(doses, medicines).some((dose) => isDue(dose, now))
  return waiting || date || partOfDay ? replyToDue(request) : { say: sayNext(request) }
}

/** It opens with no "yes", which could be heard as covering a dose that is still to come. */
export async function replyToDidTake(request: MedicineRequest): Promise<Reply> {
  const { care, now, today, date = today, partOfDay, medicines, named } = request
  const ofDay = await dosesAskedAbout(request)
  // Soon after midnight, the question is about the evening before.
  const lastNight = request.doses.filter(
    (dose) =>
      date === today &&
      dose.date < today &&
      dose.scheduledAt > after(now, -6 * HOUR) &&
      isInPartOfDay(dose.time, partOfDay)
  )
  const soFar = [...withMedicines(lastNight, medicines), ...ofDay].filter(
    (dose) => dose.scheduledAt <= now || isAnswered(dose)
  )
  if (soFar.length > 0)
    return { say: join(sayRecord(soFar, request), date === today && sayNext(request)) }

  const none = ofDay.length > 0 ? 'Not yet.' : sayNothingThen(request)
  const latest = await Promise.all(
    (named ? medicines : []).map(({ id }) => listDoseHistory(care.db, id, 1))
  )
  const before = sayRecord(withMedicines(latest.flat(), medicines), request)
  return { say: join(none, before, sayNext(request)) }
}

export function sayNext({ medicines, doses, named, now, region }: MedicineRequest): string {
  const round = nextRound({ medicines, doses }, now, region.zone)
  if (round) return `Next is ${nameDoses(round.doses)}, ${formatMoment(round.at, now, region)}.`
  const names = formatList(medicines.map(({ name }) => name))
  if (named && medicines.every(({ schedule }) => schedule.kind === 'as-needed'))
    return `You take ${names} only when needed.`
  return named ? `No more doses of ${names} are planned.` : 'No more doses are planned.'
}

async function dosesAskedAbout(request: MedicineRequest): Promise<Named<Dose>[]> {
  const { care, today, date = today, partOfDay, medicines } = request
  return (await dosesOn(care, date)).filter(
    (dose) =>
      isInPartOfDay(dose.time, partOfDay) && medicines.some(({ id }) => id === dose.medicineId)
  )
}

function sayRecord(doses: Named<Dose>[], { now, region }: MedicineRequest): string {
  return join(
    sayStatuses(doses, now, region),
    doses.some((dose) => dose.status === 'missed') &&
      'If you are not sure what to do about that, please ask your pharmacist.'
  )
}

function sayNothingThen({ today, date = today, partOfDay, now, region }: MedicineRequest): string {
  return `I have no ${partOfDay ? `${partOfDay} ` : ''}dose down for ${formatDay(date, now, region)}.`
}

function join(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ')
}

import type { Medicine } from '@/db/schema/medicines'
import {
  formatClock,
  formatCount,
  formatList,
  formatMoment,
  formatTime,
  type Region,
} from '../format'
import { toLocal } from '../local-time'
import { isDue, missedAt } from './dose-status'
import { groupBy, type Named } from './rounds'
import type { Dose } from './schedule'
import { spokenDose } from './spoken-dose'

export const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ')

/** "Furosemide (water pill)". */
export function fullName({ name, nickname }: Medicine): string {
  return nickname ? `${name} (${nickname})` : name
}

/** "Aspirin and Metformin". */
export function nameDoses(doses: Named<Dose>[]): string {
  return formatList([...new Set(doses.map((dose) => dose.medicine.name))])
}

/** "Metformin, five hundred milligrams. With food." */
export function sayInstructions(medicine: Medicine, amount: string = medicine.dose): string {
  const { notes } = medicine
  return [`${fullName(medicine)}, ${spokenDose(amount)}`, ...(notes ? [notes] : [])]
    .map((words) => (/[.!?]$/.test(words) ? words : `${words}.`))
    .join(' ')
}

/** "every Monday at 8:00 AM". */
export function describeSchedule(
  { schedule, times }: Pick<Medicine, 'schedule' | 'times'>,
  region: Region
): string {
  const at = `at ${formatList(times.map((time) => formatTime(time, region)))}`
  switch (schedule.kind) {
    case 'daily':
      return `every day ${at}`
    case 'weekdays':
      return `every ${formatList(schedule.weekdays.map((day) => WEEKDAYS[day]))} ${at}`
    case 'interval':
      return `every ${schedule.everyDays} days ${at}`
    case 'as-needed':
      return [
        'as needed',
        schedule.minGapHours && `at least ${formatCount(schedule.minGapHours, 'hour')} apart`,
        schedule.dailyMax && `at most ${formatCount(schedule.dailyMax, 'dose')} in 24 hours`,
      ]
        .filter(Boolean)
        .join(', ')
  }
}

/** "500 mg, confirmed at 8:02 AM". */
export function describeRecord(dose: Dose, region: Region): string {
  const { amount, status, respondedAt, snoozedUntil } = dose
  if (status === 'snoozed' && snoozedUntil)
    return `${amount}, reminder at ${formatClock(snoozedUntil, region)}`
  if (status === 'taken' && respondedAt && !dose.asNeeded)
    return `${amount}, confirmed at ${formatClock(respondedAt, region)}`
  return amount
}

/** "at 8:00 AM" for today, and "yesterday at 8:00 AM" for any other day. */
export function sayWhen(instant: Date, now: Date, region: Region): string {
  const isToday = toLocal(instant, region.zone).date === toLocal(now, region.zone).date
  return isToday ? `at ${formatClock(instant, region)}` : formatMoment(instant, now, region)
}

/** Where each dose stands, in sentences. Doses that stand alike share one. */
export function sayStatuses(doses: Named<Dose>[], now: Date, region: Region): string {
  return groupBy(doses, (dose) => sayStatus(dose, '', now, region))
    .map(([, alike]) => sayStatus(alike[0], nameDoses(alike), now, region))
    .join(' ')
}

function sayStatus(dose: Dose, names: string, now: Date, region: Region): string {
  const due = sayWhen(dose.scheduledAt, now, region)
  const answeredAt = dose.respondedAt ?? dose.scheduledAt
  const answered = sayWhen(answeredAt, now, region)
  if (dose.status === 'taken') {
    // A late correction says when it was made, which is not when the dose was taken.
    return answeredAt > missedAt(dose)
      ? `You told me ${answered} that you took ${names}, due ${due}.`
      : `You took ${names} ${answered}.`
  }
  if (dose.status === 'skipped') return `You skipped ${names}, due ${due}.`
  if (dose.status === 'missed') return `You have not confirmed ${names}, due ${due}.`
  return isDue(dose, now)
    ? `I'm still waiting to hear about ${names}, due ${due}.`
    : `You have ${names} ${due}.`
}

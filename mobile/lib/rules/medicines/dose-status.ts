import { after, DAY, HOUR, MINUTE } from '../local-time'
import type { Dose } from './schedule'

export type DoseAnswer = 'taken' | 'skip' | 'snooze'

export const SNOOZE_MINUTES = 10
/** How long before its time a dose counts as the one at hand. */
export const EARLY_MS = 2 * HOUR
export const COMPLIANCE_MS = 7 * DAY

export function isOpen({ status }: Dose): boolean {
  return status === 'pending' || status === 'snoozed'
}

export function isAnswered({ status }: Dose): boolean {
  return status === 'taken' || status === 'skipped'
}

/** Its time has come and it still waits for an answer, snoozed or not. */
export function isDue(dose: Dose, now: Date): boolean {
  return isOpen(dose) && dose.scheduledAt <= now
}

export function missedAt({ scheduledAt, snoozedUntil }: Dose): Date {
  const afterSnooze = snoozedUntil ? snoozedUntil.getTime() + 10 * MINUTE : 0
  return new Date(Math.max(scheduledAt.getTime() + HOUR, afterSnooze))
}

/** The first reminder and its repeats. A snooze takes the place of all before its end. */
export function reminderTimes({
  scheduledAt,
  snoozedUntil,
}: Pick<Dose, 'scheduledAt' | 'snoozedUntil'>): Date[] {
  const first = snoozedUntil ?? scheduledAt
  const repeats = REPEAT_MINUTES.map((minutes) => after(scheduledAt, minutes * MINUTE))
  return [first, ...repeats.filter((at) => at > first)]
}

export function canSnooze(dose: Dose, now: Date): boolean {
  return dose.status === 'pending' && isDue(dose, now) && dose.snoozeCount < MOST_SNOOZES
}

export function canCorrect(dose: Dose, now: Date): boolean {
  return now < after(missedAt(dose), DAY)
}

/** The dose after an answer, or null when that answer is not allowed or changes nothing. */
export function withAnswer<D extends Dose>(dose: D, answer: DoseAnswer, now: Date): D | null {
  if (answer === 'snooze') {
    if (!canSnooze(dose, now)) return null
    return {
      ...dose,
      status: 'snoozed',
      respondedAt: now,
      snoozeCount: dose.snoozeCount + 1,
      snoozedUntil: after(now, SNOOZE_MINUTES * MINUTE),
    }
  }
  const status = answer === 'taken' ? 'taken' : 'skipped'
  if (dose.status === status || dose.asNeeded || !canCorrect(dose, now)) return null
  return { ...dose, status, respondedAt: now }
}

/** Taken ÷ (taken + skipped + missed), in percent. Null with none to count. */
export function compliance(
  doses: Dose[],
  medicineId: string,
  now: Date,
  periodMs: number = COMPLIANCE_MS
): number | null {
  const from = after(now, -periodMs)
  const counted = doses.filter(
    (dose) =>
      dose.medicineId === medicineId && !dose.asNeeded && !isOpen(dose) && dose.scheduledAt > from
  )
  const taken = counted.filter((dose) => dose.status === 'taken')
  return counted.length > 0 ? Math.round((100 * taken.length) / counted.length) : null
}

const REPEAT_MINUTES = [10, 20, 40]
const MOST_SNOOZES = 3

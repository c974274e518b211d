import { after, type LocalDate, type LocalTime } from '../local-time'
import { canCorrect, EARLY_MS, isDue } from './dose-status'
import type { Dose } from './schedule'

/** They overlap, as they do in speech: 8 PM is both "this evening" and "tonight". */
export function isInPartOfDay(time: LocalTime, part: keyof typeof PARTS | undefined): boolean {
  if (!part) return true
  const [from, to] = PARTS[part]
  return from < to ? time >= from && time < to : time >= from || time < to
}

/** Of doses in time order, those that "I took it" most likely means. They share one time. */
export function dosesAtHand<D extends Dose>(doses: D[], now: Date, today: LocalDate): D[] {
  const past = doses.filter((dose) => dose.scheduledAt <= now && canCorrect(dose, now))
  // With this morning's dose behind them, a person at noon does not mean tonight's.
  const begun = past.some((dose) => dose.date === today)
  const ahead = doses.filter(
    ({ scheduledAt, date }) =>
      scheduledAt > now && (scheduledAt <= after(now, EARLY_MS) || (date === today && !begun))
  )
  const gap = (dose: Dose): number => Math.abs(+dose.scheduledAt - +now)
  const meant =
    past.find((dose) => isDue(dose, now)) ?? [...past, ...ahead].sort((a, b) => gap(a) - gap(b))[0]
  return meant ? doses.filter((dose) => +dose.scheduledAt === +meant.scheduledAt) : []
}

const PARTS = {
  morning: ['00:00', '12:00'],
  afternoon: ['12:00', '18:00'],
  evening: ['17:00', '24:00'],
  night: ['17:00', '04:00'],
}

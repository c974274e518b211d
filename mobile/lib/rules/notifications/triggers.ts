import {
  addDays,
  after,
  HOUR,
  toInstant,
  toLocal,
  weekdayOf,
  type LocalDate,
  type LocalTime,
} from '../local-time'
import type { RepeatingTrigger, Trigger } from './types'

/**
 * A repeating trigger cannot leave out a date. So a weekday gets one only if its next turn
 * `shouldRing`, and seven such weekdays make one daily trigger.
 */
export function repeatingTriggers(
  time: LocalTime,
  shouldRing: (date: LocalDate) => boolean,
  now: Date,
  zone: string
): RepeatingTrigger[] {
  const today = toLocal(now, zone).date
  const doubt = isInClockChange(today, time, zone) ? HOUR : 0
  const first = after(toInstant(today, time, zone), doubt) > now ? 0 : 1
  const weekdays = Array.from({ length: 7 }, (_, day) => addDays(today, first + day))
    .filter((date) => shouldRing(date) && !isInClockChange(date, time, zone))
    .map(weekdayOf)
  return (weekdays.length === 7 ? [null] : weekdays).map((weekday) => ({
    type: 'repeating',
    time,
    weekday,
    zone,
  }))
}

export function ringsOn(trigger: RepeatingTrigger, date: LocalDate, time: LocalTime): boolean {
  return trigger.time === time && (trigger.weekday === null || trigger.weekday === weekdayOf(date))
}

/** In milliseconds since 1970. A dated trigger gives its own time, even once that has passed. */
export function nextRing(trigger: Trigger, now: Date): number {
  if (trigger.type === 'date') return trigger.at
  const { time, zone } = trigger
  for (let date = toLocal(now, zone).date; ; date = addDays(date, 1)) {
    const at = toInstant(date, time, zone)
    if (at > now && ringsOn(trigger, date, time)) return at.getTime()
  }
}

// Neither platform documents when a repeating trigger rings at a skipped or repeated time.
function isInClockChange(date: LocalDate, time: LocalTime, zone: string): boolean {
  const at = toInstant(date, time, zone)
  const shows = (ms: number): boolean => toLocal(after(at, ms), zone).time === time
  return !shows(0) || shows(HOUR / 2) || shows(HOUR)
}

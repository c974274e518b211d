import type { ScheduledReminder } from '@/db/reminders'
import { formatMoment, formatTime, type Region } from '../format'
import { addDays, toInstant, toLocal, type LocalMoment, type LocalTime } from '../local-time'
import { isOpen, reminderTimes } from '../medicines/dose-status'
import { newDose, projectDates, timesOn, type Dose, type Regimen } from '../medicines/schedule'
import { repeatingTriggers } from './triggers'
import type { DatedTrigger, PlannedNotification, RepeatingTrigger } from './types'

/** iOS holds 64 and silently drops the rest. */
export const MOST_PENDING = 60

/** All that one feature would schedule if there were no limit. */
export type Wishes = { repeating: PlannedNotification<RepeatingTrigger>[]; dated: DatedWish[] }

export type DatedWish = {
  notification: PlannedNotification<DatedTrigger>
  /** Set when a repeating trigger of the same kind would make this one needless. */
  slot?: LocalMoment
  /** It follows another reminder of the same thing. */
  isRepeat?: boolean
}

export function doseWishes(regimen: Regimen, now: Date, region: Region): Wishes {
  const doses = dosesAhead(regimen, region.zone)
  const clocks = new Map<LocalTime, string>()
  // Intl is slow, and a few times serve hundreds of reminders.
  function words(time: LocalTime, again: boolean): Words {
    const clock = clocks.get(time) ?? formatTime(time, region)
    clocks.set(time, clock)
    return doseWords(clock, again)
  }
  const instants = new Set(doses.map((dose) => +dose.scheduledAt))
  const openEnded = regimen.medicines.filter(
    ({ active, endDate, schedule }) => active && !endDate && schedule.kind !== 'interval'
  )
  const repeating = [...new Set(openEnded.flatMap((medicine) => medicine.times))].flatMap((time) =>
    repeatingTriggers(
      time,
      (date) =>
        instants.has(+toInstant(date, time, region.zone)) &&
        openEnded.some((medicine) => timesOn(medicine, date).includes(time)),
      now,
      region.zone
    ).map((trigger) => repeat(words(time, false), trigger))
  )
  const dated = doses.flatMap((dose, position) => {
    const [first, ...repeats] = reminderTimes(dose)
    const reminder = (at: Date, again: boolean): DatedWish['notification'] =>
      once(`dose:${+dose.scheduledAt}:${+at}`, words(dose.time, again), at)
    // Later repeats could never win a place, so they are not worth working out.
    const wanted = position < regimen.doses.length + MOST_PENDING ? repeats : []
    return [
      dose.snoozedUntil
        ? { notification: reminder(first, true) }
        : { notification: reminder(first, false), slot: toLocal(first, region.zone) },
      ...wanted.map((at) => ({ notification: reminder(at, true), isRepeat: true })),
    ]
  })
  return { repeating, dated }
}

export function checkInWishes(
  checkIn: { time: LocalTime; doneToday: boolean } | null,
  now: Date,
  { zone }: Region
): Wishes {
  if (!checkIn) return { repeating: [], dated: [] }
  const { time, doneToday } = checkIn
  const first = addDays(toLocal(now, zone).date, doneToday ? 1 : 0)
  const triggers = repeatingTriggers(time, (date) => date >= first, now, zone)
  return {
    repeating: triggers.map((trigger) => repeat(CHECK_IN_WORDS, trigger)),
    dated: Array.from({ length: MOST_PENDING }, (_, day) => {
      const date = addDays(first, day)
      const at = toInstant(date, time, zone)
      return { notification: once(`check-in:${date}`, CHECK_IN_WORDS, at), slot: toLocal(at, zone) }
    }),
  }
}

// The title stays off the lock screen, since it may name a medicine: "Warfarin clinic".
export function appointmentWish(
  { reminder, appointment }: ScheduledReminder,
  region: Region
): DatedWish {
  const words: Words = {
    kind: 'appointment',
    title: 'You have an appointment',
    body: `It is ${formatMoment(appointment.startAt, reminder.fireAt, region)}.`,
  }
  return { notification: once(reminder.notificationId, words, reminder.fireAt) }
}

export function alarmWish({ id, at }: { id: string; at: Date }): DatedWish {
  return { notification: once(`alarm:${id}`, ALARM_WORDS, at) }
}

type Words = Pick<PlannedNotification, 'kind' | 'title' | 'body'>

const CHECK_IN_WORDS: Words = {
  kind: 'check-in',
  title: 'How are you today?',
  body: 'It is time for your check-in.',
}
const ALARM_WORDS: Words = {
  kind: 'alarm',
  title: 'Your alert has not gone through',
  body: 'Please phone someone for help.',
}

// Each medicine gives more dates than fit, so a schedule that outlasts the plan overflows it.
function dosesAhead({ medicines, doses }: Regimen, zone: string): Dose[] {
  const projected = new Map<string, Dose>()
  for (const medicine of medicines)
    for (const date of projectDates(medicine, MOST_PENDING + 1))
      for (const time of medicine.times)
        if (!projected.has(date + time))
          projected.set(date + time, newDose(medicine, date, time, zone))
  return [...doses.filter(isOpen), ...projected.values()].sort(
    (a, b) => +a.scheduledAt - +b.scheduledAt
  )
}

function doseWords(clock: string, again: boolean): Words {
  return {
    kind: 'dose',
    title: again ? 'Your medicine is not confirmed yet' : 'Time for your medicine',
    body: `Tap to see what is due at ${clock}.`,
  }
}

function once(id: string, words: Words, at: Date): PlannedNotification<DatedTrigger> {
  return { id, ...words, trigger: { type: 'date', at: at.getTime() } }
}

function repeat(words: Words, trigger: RepeatingTrigger): PlannedNotification<RepeatingTrigger> {
  return { id: `${words.kind}:${trigger.weekday ?? 'daily'}:${trigger.time}`, ...words, trigger }
}

import type { ScheduledReminder } from '@/db/reminders'
import type { Region } from '../format'
import { DAY, type LocalTime } from '../local-time'
import type { Regimen } from '../medicines/schedule'
import { nextRing, ringsOn } from './triggers'
import type { PlannedNotification } from './types'
import {
  alarmWish,
  appointmentWish,
  checkInWishes,
  doseWishes,
  MOST_PENDING,
  type DatedWish,
} from './wishes'

export type PlanRecords = {
  regimen: Regimen
  reminders: ScheduledReminder[]
  /** Null when check-ins are not proactive. */
  checkIn: { time: LocalTime; doneToday: boolean } | null
  alarms: { id: string; at: Date }[]
}

/** Every notification that should be pending now. */
export function planNotifications(
  records: PlanRecords,
  now: Date,
  region: Region
): PlannedNotification[] {
  const doses = doseWishes(records.regimen, now, region)
  const checkIns = checkInWishes(records.checkIn, now, region)
  const repeating = [...doses.repeating, ...checkIns.repeating]
    .map((notification) => ({ notification, at: nextRing(notification.trigger, now) }))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REPEATING)
    .map(({ notification }) => notification)

  const isCovered = ({ notification, slot }: DatedWish): boolean =>
    repeating.some(
      ({ kind, trigger }) =>
        slot && kind === notification.kind && ringsOn(trigger, slot.date, slot.time)
    )
  const ranked = [
    ...records.alarms.map(alarmWish),
    ...doses.dated,
    ...records.reminders.map((reminder) => appointmentWish(reminder, region)),
    ...checkIns.dated,
  ]
    .filter((wish) => timeOf(wish) > now.getTime() && !isCovered(wish))
    .sort((a, b) => rankOf(a, now) - rankOf(b, now) || timeOf(a) - timeOf(b))

  return [...fit(withoutTwins(ranked), MOST_PENDING - repeating.length), ...repeating]
}

// Leaves room for alarms, snoozes and appointments beside the busiest schedule.
const MOST_REPEATING = 40
const PLEASE_OPEN = 'Please open Clementine, so that your reminders keep coming.'

function timeOf(wish: DatedWish): number {
  return wish.notification.trigger.at
}

function rankOf(wish: DatedWish, now: Date): number {
  if (wish.notification.kind === 'alarm') return 0
  const wait = timeOf(wish) - now.getTime()
  if (wish.isRepeat) return wait <= DAY ? 2 : 4
  return wait <= 2 * DAY ? 1 : 3
}

// The doses of one round all wish for the same notification.
function withoutTwins(wishes: DatedWish[]): DatedWish[] {
  const seen = new Set<string>()
  return wishes.filter(({ notification: { id } }) => !seen.has(id) && seen.add(id))
}

// The ranks put every first reminder that is left out after the last one kept.
function fit(ranked: DatedWish[], room: number): PlannedNotification[] {
  const kept = ranked.slice(0, room).map((wish) => wish.notification)
  if (ranked.length <= room) return kept
  const [last] = [...kept].sort((a, b) => b.trigger.at - a.trigger.at)
  return kept.map((each) =>
    each === last ? { ...each, body: `${each.body} ${PLEASE_OPEN}` } : each
  )
}

import type { LocalTime } from '../local-time'

export type NotificationKind = 'alarm' | 'dose' | 'appointment' | 'check-in'

/** Plain JSON, so that a scheduler can keep it and hand it back. It never names a medicine. */
export type PlannedNotification<T extends Trigger = Trigger> = {
  id: string
  kind: NotificationKind
  title: string
  body: string
  trigger: T
}

export type Trigger = DatedTrigger | RepeatingTrigger

/** `at` is in milliseconds since 1970. */
export type DatedTrigger = { type: 'date'; at: number }

/** Daily when `weekday` is null; 0 is Sunday. `zone` is the one it was planned in. */
export type RepeatingTrigger = {
  type: 'repeating'
  time: LocalTime
  weekday: number | null
  zone: string
}

import type { NotificationKind, PlannedNotification } from '@/lib/rules/notifications/types'
import type { Unsubscribe } from './device'

export type ReminderAdapters = { scheduler: Scheduler }

export interface Scheduler {
  pending(): Promise<PlannedNotification[]>
  /** Replaces a pending one with the same id. */
  schedule(notification: PlannedNotification): Promise<void>
  cancel(id: string): Promise<void>
  /** Takes those that have already rung off the screen. */
  dismiss(kind: NotificationKind): Promise<void>
  /** Everything, pending or already rung. */
  cancelAll(): Promise<void>
  /** Fires for a tap, also for the one that launched the app. */
  onTap(listener: (kind: NotificationKind) => void): Unsubscribe
  /** Null where reminders are on time without it. Its state cannot be read. */
  openExactAlarmSettings: (() => Promise<void>) | null
}

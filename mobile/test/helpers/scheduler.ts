import type { Scheduler } from '@/lib/ports/reminders'
import { nextRing } from '@/lib/rules/notifications/triggers'
import type { NotificationKind, PlannedNotification } from '@/lib/rules/notifications/types'

/** Keeps notifications as a phone does, with the app open or closed. */
export function fakeScheduler() {
  const held = new Map<string, PlannedNotification>()
  const log = { scheduled: 0, mostHeld: 0, dismissed: [] as NotificationKind[] }
  const scheduler: Scheduler = {
    pending: async () => JSON.parse(JSON.stringify([...held.values()])),
    async schedule(planned) {
      held.set(planned.id, planned)
      log.scheduled++
      log.mostHeld = Math.max(log.mostHeld, held.size)
    },
    cancel: async (id) => void held.delete(id),
    dismiss: async (kind) => void log.dismissed.push(kind),
    cancelAll: async () => held.clear(),
    onTap: () => () => {},
    openExactAlarmSettings: null,
  }

  /** What would ring after `from` and up to `to`, in order, if the app stayed closed. */
  function rings(from: Date, to: Date) {
    const all: (PlannedNotification & { at: Date })[] = []
    for (const planned of held.values()) {
      for (let last = from; ;) {
        const at = new Date(nextRing(planned.trigger, last))
        if (at <= last || at > to) break
        all.push({ ...planned, at: (last = at) })
      }
    }
    return all.sort((a, b) => +a.at - +b.at)
  }

  function deliverUntil(now: Date) {
    for (const { id, trigger } of held.values())
      if (trigger.type === 'date' && trigger.at <= +now) held.delete(id)
  }

  return Object.assign(scheduler, { held, log, rings, deliverUntil })
}

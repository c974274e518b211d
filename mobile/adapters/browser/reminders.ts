import type { ReminderAdapters } from '@/lib/ports/reminders'
import { MINUTE, SECOND } from '@/lib/rules/local-time'
import { nextRing } from '@/lib/rules/notifications/triggers'
import type { NotificationKind, PlannedNotification } from '@/lib/rules/notifications/types'

/** A page in view shows its own prompts. A hidden tab rings through the system as well. */
export const reminderAdapters: ReminderAdapters = {
  scheduler: {
    pending: async () => [...waiting.values()].map(({ planned }) => planned),
    async schedule(planned) {
      hold(planned)
      setTimer()
    },
    cancel: async (id) => void waiting.delete(id),
    dismiss: async (kind) => shown.get(kind)?.close(),
    async cancelAll() {
      waiting.clear()
      shown.forEach((notification) => notification.close())
    },
    onTap(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    openExactAlarmSettings: null,
  },
}

// Timers stand still while a computer sleeps, so the clock is read again this often.
const LONGEST_WAIT_MS = 30 * SECOND
const STALE_MS = 20 * MINUTE

const waiting = new Map<string, { planned: PlannedNotification; at: number }>()
const shown = new Map<NotificationKind, Notification>()
const listeners = new Set<(kind: NotificationKind) => void>()
let timer: ReturnType<typeof setTimeout> | undefined

function hold(planned: PlannedNotification): void {
  waiting.set(planned.id, { planned, at: nextRing(planned.trigger, new Date()) })
}

function setTimer(): void {
  clearTimeout(timer)
  const waits = [...waiting.values()].map(({ at }) => at - Date.now())
  if (waits.length > 0) timer = setTimeout(ringDue, Math.min(LONGEST_WAIT_MS, ...waits))
}

function ringDue(): void {
  const now = Date.now()
  const due = [...waiting.values()].filter(({ at }) => at <= now).sort((a, b) => a.at - b.at)
  for (const { planned } of due) {
    if (planned.trigger.type === 'date') waiting.delete(planned.id)
    else hold(planned)
  }
  setTimer()
  if (!document.hidden) return
  for (const { planned, at } of due) if (now - at < STALE_MS) show(planned)
}

function show({ kind, title, body }: PlannedNotification): void {
  shown.get(kind)?.close()
  const notification = new Notification(title, { body, requireInteraction: true })
  notification.onclick = () => {
    window.focus()
    notification.close()
    listeners.forEach((listener) => listener(kind))
  }
  shown.set(kind, notification)
}

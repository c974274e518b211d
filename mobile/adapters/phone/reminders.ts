import type { ReminderAdapters } from '@/lib/ports/reminders'

export const reminderAdapters: ReminderAdapters = {}

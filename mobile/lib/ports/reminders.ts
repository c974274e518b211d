export type ReminderAdapters = object

import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag, moment } from './columns'

export const profiles = sqliteTable('profiles', {
  id: text().primaryKey(),
  name: text().notNull(),
  preferredName: text().notNull(),
  birthYear: integer(),
  speechRate: real().notNull(),
  wakeEnabled: flag().notNull(),
  searchEnabled: flag().notNull(),
  modelPref: text({ enum: ['auto', 'claude', 'deepseek', 'qwen', 'llama'] }).notNull(),
  checkinTime: text().notNull(),
  proactive: flag().notNull(),
  createdAt: moment().notNull(),
  town: text(),
  /** Null until the last step of setup. */
  setupFinishedAt: moment(),
  shareTrends: flag().notNull(),
  painThreshold: integer().notNull(),
  moodThreshold: integer().notNull(),
  moodDropThreshold: integer().notNull(),
  /** The local date on which dose and silence alerts start again. */
  awayUntil: text(),
  calendarCopy: flag().notNull(),
})

export const appointments = sqliteTable('appointments', {
  id: text().primaryKey(),
  title: text().notNull(),
  startAt: moment().notNull(),
  location: text(),
  notes: text(),
})

export const reminders = sqliteTable('reminders', {
  id: text().primaryKey(),
  appointmentId: text().notNull(),
  offsetMin: integer().$type<1440 | 120 | 30>().notNull(),
  fireAt: moment().notNull(),
  notificationId: text().notNull(),
  status: text({ enum: ['scheduled', 'fired', 'cancelled'] }).notNull(),
})

/** Outlives its appointment, until the copy has been taken off the device calendar. */
export const calendarCopies = sqliteTable('calendar_copies', {
  appointmentId: text().primaryKey(),
  eventId: text().notNull(),
  /** What was copied, to tell when the appointment has changed since. */
  copied: text().notNull(),
})

export const sentLog = sqliteTable('sent_log', {
  id: integer().primaryKey(),
  sentAt: moment().notNull(),
  kind: text({
    enum: [
      'chat',
      'search',
      'coordinators',
      'alert',
      'held-alert',
      'trends',
      'drug-lookup',
      'mail',
      'housekeeping',
    ],
  }).notNull(),
})

export type Profile = typeof profiles.$inferSelect
export type Appointment = typeof appointments.$inferSelect
export type Reminder = typeof reminders.$inferSelect
export type CalendarCopy = typeof calendarCopies.$inferSelect
export type SentEntry = typeof sentLog.$inferSelect
/** `housekeeping` carries nothing personal: registering, asking for a status, deleting. */
export type SentKind = SentEntry['kind']

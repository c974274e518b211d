import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag, moment } from './columns'

export const medicines = sqliteTable('medicines', {
  id: text().primaryKey(),
  name: text().notNull(),
  rxcui: text(),
  dose: text().notNull(),
  /** In order, and empty for a medicine taken as needed. */
  times: text({ mode: 'json' }).$type<string[]>().notNull(),
  startDate: text().notNull(),
  endDate: text(),
  notes: text(),
  active: flag().notNull(),
  nickname: text(),
  schedule: text({ mode: 'json' }).$type<Schedule>().notNull(),
  /** May fall below zero, so that undoing a dose gives back exactly what it took. */
  pillCount: real(),
  pillsPerDose: real().notNull(),
  refillWarned: flag().notNull(),
  savedAt: moment().notNull(),
  /** The last local date whose dose events exist. */
  generatedThrough: text(),
  /** How many doses the day of the latest edit had before any edit. */
  dayLimit: text({ mode: 'json' }).$type<{ date: string; doses: number }>(),
})

export const doseEvents = sqliteTable('dose_events', {
  id: text().primaryKey(),
  medicineId: text().notNull(),
  scheduledAt: moment().notNull(),
  status: text({ enum: ['pending', 'taken', 'skipped', 'missed', 'snoozed'] }).notNull(),
  respondedAt: moment(),
  snoozeCount: integer().notNull(),
  /** With `medicineId`, the local date and time identify a dose in any zone. */
  date: text().notNull(),
  time: text().notNull(),
  /** The medicine's dose text at the time, which a later edit leaves alone. */
  amount: text().notNull(),
  asNeeded: flag().notNull(),
  snoozedUntil: moment(),
  /** The latest of its reminders that the app has seen come due. */
  promptedAt: moment(),
})

export type Schedule =
  | { kind: 'daily' }
  /** 0 is Sunday. */
  | { kind: 'weekdays'; weekdays: number[] }
  | { kind: 'interval'; everyDays: number }
  | { kind: 'as-needed'; minGapHours: number | null; dailyMax: number | null }

export type Medicine = typeof medicines.$inferSelect
export type DoseEvent = typeof doseEvents.$inferSelect

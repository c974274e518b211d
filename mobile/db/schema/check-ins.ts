import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag } from './columns'

export const checkIns = sqliteTable('check_ins', {
  id: text().primaryKey(),
  date: text().notNull(),
  pain: integer().notNull(),
  mood: integer().notNull(),
  note: text(),
  alerted: flag().notNull(),
  /** The thresholds that have already raised an alert on this day. */
  alertedFor: text({ mode: 'json' }).$type<Concern[]>().notNull(),
})

export type CheckIn = typeof checkIns.$inferSelect
export type Concern = 'pain' | 'mood' | 'mood_drop'

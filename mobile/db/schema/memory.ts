import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag, moment } from './columns'

export const messages = sqliteTable('messages', {
  id: text().primaryKey(),
  role: text({ enum: ['user', 'assistant'] }).notNull(),
  text: text().notNull(),
  model: text(),
  createdAt: moment().notNull(),
  route: text({
    enum: [
      'medicine',
      'appointment',
      'email',
      'search',
      'memory',
      'checkin',
      'chat',
      'help',
      'app',
    ],
  }).notNull(),
  sources: text({ mode: 'json' }).$type<MessageSource[]>(),
  /** It touches on something that was forgotten, so no model may see it. */
  withheld: flag().notNull(),
  /** The keywords of `text`, with a space on each side of every one. */
  keywords: text().notNull(),
})

export const memories = sqliteTable('memories', {
  id: text().primaryKey(),
  kind: text({ enum: ['identity', 'preference', 'fact', 'person'] }).notNull(),
  /** In the first person, as it was said. */
  text: text().notNull(),
  sourceMessageId: text(),
  createdAt: moment().notNull(),
  keywords: text().notNull(),
})

export type Message = typeof messages.$inferSelect
export type MessageSource = { title: string; url: string }
export type Memory = typeof memories.$inferSelect
export type MemoryKind = Memory['kind']

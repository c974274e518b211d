import type { ReplyTarget } from '@clementine/contract/mail'
import { sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { flag, moment } from './columns'

export const emailAccounts = sqliteTable('email_accounts', {
  id: text().primaryKey(),
  provider: text().notNull(),
  address: text().notNull(),
  /** The token's key in the secure store. */
  tokenRef: text().notNull(),
})

export const mailDrafts = sqliteTable('mail_drafts', {
  /** The message that it answers. */
  messageId: text().primaryKey(),
  /** The server sends one id at most once. */
  sendId: text().notNull(),
  recipient: text({ mode: 'json' }).$type<ReplyTarget>().notNull(),
  text: text().notNull(),
  /** Handed to the server with no answer yet. It may have gone, so it cannot be edited. */
  unconfirmed: flag().notNull(),
  updatedAt: moment().notNull(),
})

export type EmailAccount = typeof emailAccounts.$inferSelect
export type MailDraft = typeof mailDrafts.$inferSelect

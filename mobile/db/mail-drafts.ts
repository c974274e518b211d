import { and, desc, eq, ne } from 'drizzle-orm'
import type { Queries } from './connection'
import { mailDrafts, type MailDraft } from './schema/mail'

/** Those with any words, the latest first. */
export function listMailDrafts(db: Queries): Promise<MailDraft[]> {
  return db
    .select()
    .from(mailDrafts)
    .where(ne(mailDrafts.text, ''))
    .orderBy(desc(mailDrafts.updatedAt))
}

export async function findMailDraft(db: Queries, messageId: string): Promise<MailDraft | null> {
  return (await db.select().from(mailDrafts).where(eq(mailDrafts.messageId, messageId)))[0] ?? null
}

/** Leaves an earlier draft for the same message as it is. */
export async function insertMailDraft(db: Queries, draft: MailDraft): Promise<void> {
  await db.insert(mailDrafts).values(draft).onConflictDoNothing()
}

export async function updateMailDraft(
  db: Queries,
  messageId: string,
  change: Partial<Pick<MailDraft, 'sendId' | 'unconfirmed'>>
): Promise<void> {
  await db.update(mailDrafts).set(change).where(eq(mailDrafts.messageId, messageId))
}

export async function updateMailDraftText(
  db: Queries,
  messageId: string,
  text: string,
  updatedAt: Date
): Promise<void> {
  await db
    .update(mailDrafts)
    .set({ text, updatedAt })
    .where(and(eq(mailDrafts.messageId, messageId), eq(mailDrafts.unconfirmed, false)))
}

export async function deleteMailDraft(db: Queries, messageId: string): Promise<void> {
  await db.delete(mailDrafts).where(eq(mailDrafts.messageId, messageId))
}

export async function deleteMailDrafts(db: Queries): Promise<void> {
  await db.delete(mailDrafts)
}

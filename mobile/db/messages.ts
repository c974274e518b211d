import { desc, sql } from 'drizzle-orm'
import type { Queries } from './connection'
import { messages, type Message } from './schema/memory'

export async function insertMessage(db: Queries, message: Message): Promise<void> {
  await db.insert(messages).values(message)
}

/** Newest first. */
export function listMessages(db: Queries, limit: number): Promise<Message[]> {
  return db
    .select()
    .from(messages)
    .orderBy(desc(sql`rowid`))
    .limit(limit)
}

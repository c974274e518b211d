import { and, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm'
import type { Queries } from './connection'
import { countMatches, matchesSearch, type SearchWord } from './keywords'
import { messages, type Message } from './schema/memory'

export async function insertMessage(db: Queries, message: Message): Promise<void> {
  await db.insert(messages).values(message)
}

/** Newest first. */
export function listMessages(
  db: Queries,
  limit: number,
  search: SearchWord[] = []
): Promise<Message[]> {
  return db
    .select()
    .from(messages)
    .where(matchesSearch(messages, search))
    .orderBy(newestFirst)
    .limit(limit)
}

/** Newest first. */
export function listMessagesForModel(
  db: Queries,
  limit: number,
  exceptId: string
): Promise<Pick<Message, 'role' | 'text'>[]> {
  return db
    .select({ role: messages.role, text: messages.text })
    .from(messages)
    .where(and(openToModels, ne(messages.id, exceptId), ne(messages.text, '')))
    .orderBy(newestFirst)
    .limit(limit)
}

/** Keeps from models the exchange that `id` began, and every message with any of `words`. */
export async function withholdMessages(
  db: Queries,
  id: string | null,
  words: string[]
): Promise<void> {
  await db
    .update(messages)
    .set({ withheld: true })
    .where(or(inExchange(id), sql`${countMatches(messages.keywords, words)} > 0`))
}

/** Deletes the exchange that `id` began, and every message with all of `words`. */
export async function deleteMessages(
  db: Queries,
  id: string | null,
  words: string[]
): Promise<void> {
  const repeats = eq(countMatches(messages.keywords, words), Math.max(words.length, 1))
  await db.delete(messages).where(or(inExchange(id), repeats))
}

export async function deleteAllMessages(db: Queries): Promise<void> {
  await db.delete(messages)
}

// The clock can be set back, so the order of writing is the order of speaking.
const newestFirst = desc(sql`rowid`)

// Spelled as in the index messages_for_models, which SQLite would not match to bound values.
const openToModels = sql`route IN ('chat', 'search', 'memory') AND withheld = 0`

function inExchange(id: string | null): SQL {
  const first = sql`(SELECT rowid FROM messages WHERE id = ${id})`
  return sql`(rowid = ${first} OR (rowid = ${first} + 1 AND role = 'assistant'))`
}

import { and, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm'
import type { Queries } from './connection'
import { keywordTests, matchesSearch, type SearchWord } from './keywords'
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
    .where(matchesSearch({ text: messages.text }, search))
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
    .where(and(openToModels, or(inExchange(id), ...keywordTests(messages.keywords, words))))
}

/** Deletes the exchange that `id` began, and every message with all of `words`. */
export async function deleteMessages(
  db: Queries,
  id: string | null,
  words: string[]
): Promise<void> {
  const repeats = and(...keywordTests(messages.keywords, words)) ?? sql`0`
  // One word, such as the person's name, also turns up in messages that repeat nothing.
  const scope = words.length === 1 ? eq(messages.route, 'memory') : undefined
  await db.delete(messages).where(or(inExchange(id), and(repeats, scope)))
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

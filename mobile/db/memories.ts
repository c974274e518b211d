import { and, count, desc, eq, or, sql } from 'drizzle-orm'
import type { Queries } from './connection'
import { keywordTests, matchesSearch, type SearchWord } from './keywords'
import { memories, type Memory, type MemoryKind } from './schema/memory'

export async function insertMemory(db: Queries, memory: Memory): Promise<void> {
  await db.insert(memories).values(memory)
}

/** False if it had already gone. */
export async function deleteMemory(db: Queries, id: string): Promise<boolean> {
  return (
    (await db.delete(memories).where(eq(memories.id, id)).returning({ id: memories.id })).length > 0
  )
}

export async function deleteAllMemories(db: Queries): Promise<Pick<Memory, 'text'>[]> {
  return db.delete(memories).returning({ text: memories.text })
}

type Filter = { kind?: MemoryKind; search?: SearchWord[] }

/** Newest first. */
export function listMemories(
  db: Queries,
  limit: number,
  { kind, search = [] }: Filter = {}
): Promise<Memory[]> {
  return db
    .select()
    .from(memories)
    .where(and(kind && eq(memories.kind, kind), matchesSearch(memories, search)))
    .orderBy(newestFirst)
    .limit(limit)
}

export async function countMemories(db: Queries, search: SearchWord[] = []): Promise<number> {
  const [{ total }] = await db
    .select({ total: count() })
    .from(memories)
    .where(matchesSearch(memories, search))
  return total
}

/** Those with any of `words`: the most matches first, then the fewest other words. */
export function listRelatedMemories(
  db: Queries,
  words: string[],
  limit: number = 200
): Promise<Memory[]> {
  const tests = keywordTests(memories.keywords, words)
  return db
    .select()
    .from(memories)
    .where(or(...tests) ?? sql`0`)
    .orderBy(
      desc(sql.join([sql`0 + 0`, ...tests], sql` + `)),
      sql`length(${memories.keywords})`,
      newestFirst
    )
    .limit(limit)
}

/** Newest first. */
export async function listMemoryTexts(
  db: Queries,
  limit: number,
  kind?: MemoryKind
): Promise<string[]> {
  const rows = await db
    .select({ text: memories.text })
    .from(memories)
    .where(kind && eq(memories.kind, kind))
    .orderBy(newestFirst)
    .limit(limit)
  return rows.map(({ text }) => text)
}

const newestFirst = desc(sql`rowid`)

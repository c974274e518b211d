import { desc, eq, gte } from 'drizzle-orm'
import type { Queries } from './connection'
import { fallEvents, type FallEvent } from './schema/alerts'

/** Newest first. */
export function listFallEvents(db: Queries, from?: Date): Promise<FallEvent[]> {
  return db
    .select()
    .from(fallEvents)
    .where(from && gte(fallEvents.detectedAt, from))
    .orderBy(desc(fallEvents.detectedAt))
}

export async function insertFallEvent(db: Queries, event: FallEvent): Promise<void> {
  await db.insert(fallEvents).values(event).onConflictDoNothing()
}

export async function updateFallEvent(
  db: Queries,
  id: string,
  change: Partial<FallEvent>
): Promise<void> {
  await db.update(fallEvents).set(change).where(eq(fallEvents.id, id))
}

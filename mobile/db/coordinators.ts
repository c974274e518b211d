import { eq, sql } from 'drizzle-orm'
import type { Queries } from './connection'
import { coordinators, type Coordinator } from './schema/alerts'

/** In the order in which they were added. */
export function listCoordinators(db: Queries): Promise<Coordinator[]> {
  return db
    .select()
    .from(coordinators)
    .orderBy(sql`rowid`)
}

export async function insertCoordinator(db: Queries, coordinator: Coordinator): Promise<void> {
  await db.insert(coordinators).values(coordinator)
}

export async function updateCoordinator(
  db: Queries,
  id: string,
  change: Partial<Coordinator>
): Promise<void> {
  await db.update(coordinators).set(change).where(eq(coordinators.id, id))
}

export async function deleteCoordinator(db: Queries, id: string): Promise<void> {
  await db.delete(coordinators).where(eq(coordinators.id, id))
}

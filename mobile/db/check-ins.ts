import { asc, between, eq } from 'drizzle-orm'
import type { Queries } from './connection'
import { checkIns, type CheckIn } from './schema/check-ins'

export async function findCheckIn(db: Queries, date: string): Promise<CheckIn | null> {
  return (await db.select().from(checkIns).where(eq(checkIns.date, date)))[0] ?? null
}

/** Oldest first, with both ends included. */
export function listCheckIns(db: Queries, from: string, to: string): Promise<CheckIn[]> {
  return db
    .select()
    .from(checkIns)
    .where(between(checkIns.date, from, to))
    .orderBy(asc(checkIns.date))
}

export async function putCheckIn(db: Queries, checkIn: CheckIn): Promise<void> {
  await db
    .insert(checkIns)
    .values(checkIn)
    .onConflictDoUpdate({ target: checkIns.id, set: checkIn })
}

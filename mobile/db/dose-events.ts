import { and, asc, between, desc, eq, gte, inArray, notInArray, or } from 'drizzle-orm'
import type { Queries } from './connection'
import { doseEvents, type DoseEvent } from './schema/medicines'

/** Those from `from` on, and any older one that is still unanswered. Soonest first. */
export async function listRecentDoseEvents(db: Queries, from: Date): Promise<DoseEvent[]> {
  const rows = await db
    .select()
    .from(doseEvents)
    .where(or(gte(doseEvents.scheduledAt, from), inArray(doseEvents.status, OPEN)))
  // ORDER BY would have SQLite walk the whole history in time order.
  return rows.sort((a, b) => a.scheduledAt.getTime() - b.scheduledAt.getTime())
}

/** Soonest first, with both ends included. */
export function listDoseEvents(db: Queries, from: Date, to: Date): Promise<DoseEvent[]> {
  return db
    .select()
    .from(doseEvents)
    .where(between(doseEvents.scheduledAt, from, to))
    .orderBy(asc(doseEvents.scheduledAt))
}

/** Taken, skipped and missed doses, latest first. */
export function listDoseHistory(
  db: Queries,
  medicineId: string,
  limit: number
): Promise<DoseEvent[]> {
  return db
    .select()
    .from(doseEvents)
    .where(and(eq(doseEvents.medicineId, medicineId), notInArray(doseEvents.status, OPEN)))
    .orderBy(desc(doseEvents.scheduledAt))
    .limit(limit)
}

export async function insertDoseEvents(db: Queries, rows: DoseEvent[]): Promise<void> {
  for (let at = 0; at < rows.length; at += ROWS_PER_INSERT)
    await db.insert(doseEvents).values(rows.slice(at, at + ROWS_PER_INSERT))
}

export async function updateDoseEvents(db: Queries, rows: DoseEvent[]): Promise<void> {
  for (const { id, ...row } of rows)
    await db.update(doseEvents).set(row).where(eq(doseEvents.id, id))
}

export async function deleteDoseEvents(db: Queries, rows: DoseEvent[]): Promise<void> {
  const ids = rows.map((row) => row.id)
  if (ids.length > 0) await db.delete(doseEvents).where(inArray(doseEvents.id, ids))
}

const OPEN: DoseEvent['status'][] = ['pending', 'snoozed']
// SQLite takes 32,766 values in one statement.
const ROWS_PER_INSERT = 500

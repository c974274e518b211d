import type { AlertKind } from '@clementine/contract/alerts'
import { desc, eq, inArray, or, sql } from 'drizzle-orm'
import type { Queries } from './connection'
import { incidents, type Incident } from './schema/alerts'

/** All that still has something to send, and the latest few besides. Newest first, whatever the clock did. */
export function listIncidents(db: Queries): Promise<Incident[]> {
  return db
    .select()
    .from(incidents)
    .where(
      or(
        inArray(incidents.stage, ['countdown', 'queued']),
        eq(incidents.allClear, 'owed'),
        sql`rowid > (SELECT max(rowid) FROM ${incidents}) - ${LATEST}`
      )
    )
    .orderBy(desc(sql`rowid`))
}

export async function findIncident(db: Queries, id: string): Promise<Incident | null> {
  return (await db.select().from(incidents).where(eq(incidents.id, id)))[0] ?? null
}

/** By when it happened, since a hold that ran out may be learned of days later. */
export async function findLatestIncident(db: Queries, kind: AlertKind): Promise<Incident | null> {
  const rows = await db
    .select()
    .from(incidents)
    .where(eq(incidents.kind, kind))
    .orderBy(desc(incidents.happenedAt))
    .limit(1)
  return rows[0] ?? null
}

export async function insertIncident(db: Queries, incident: Incident): Promise<void> {
  await db.insert(incidents).values(incident)
}

export async function updateIncident(
  db: Queries,
  id: string,
  change: Partial<Incident>
): Promise<void> {
  await db.update(incidents).set(change).where(eq(incidents.id, id))
}

const LATEST = 20

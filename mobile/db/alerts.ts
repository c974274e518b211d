import { eq, inArray, sql } from 'drizzle-orm'
import type { Queries } from './connection'
import { alerts, type Alert } from './schema/alerts'

export function listAlertsOf(db: Queries, ...incidentIds: string[]): Promise<Alert[]> {
  return db
    .select()
    .from(alerts)
    .where(inArray(alerts.incidentId, incidentIds))
    .orderBy(sql`rowid`)
}

export async function replaceAlertsOf(
  db: Queries,
  incidentId: string,
  rows: Alert[]
): Promise<void> {
  await db.delete(alerts).where(eq(alerts.incidentId, incidentId))
  if (rows.length > 0) await db.insert(alerts).values(rows)
}

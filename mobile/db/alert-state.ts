import type { Queries } from './connection'
import { alertState, type AlertState } from './schema/alerts'

/** The first read starts this device's watch at `now`, so restored history raises nothing. */
export async function readAlertState(db: Queries, now: Date): Promise<AlertState> {
  const [state] = await db.select().from(alertState)
  if (state) return state
  await db
    .insert(alertState)
    .values({
      id: 1,
      revision: 0,
      filed: [],
      behind: false,
      dosesCountFrom: now,
      dosesCheckedTo: now,
      lastSeenAt: now,
    })
    .onConflictDoNothing()
  return readAlertState(db, now)
}

export async function updateAlertState(db: Queries, change: Partial<AlertState>): Promise<void> {
  await db.update(alertState).set(change)
}

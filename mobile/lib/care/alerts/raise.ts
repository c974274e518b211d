import type { Queries } from '@/db/connection'
import { findIncident, insertIncident } from '@/db/incidents'
import { listCoordinators } from '@/db/coordinators'
import { newIncident, recipientsOf } from '@/lib/rules/alerts/incident'
import type { AlertDetails } from '@clementine/contract/alerts'
import type { Care } from '../context'
import { queueIncident } from './incidents'

/** Runs inside the caller's transaction. False if no coordinator takes check-in alerts. */
export function raiseCheckInAlert(
  care: Care,
  tx: Queries,
  reasons: Extract<AlertDetails, { kind: 'checkin' }>['reasons']
): Promise<boolean> {
  return raiseAlert(care, tx, { kind: 'checkin', reasons })
}

/** Queues an alert that has no countdown. An id is only ever raised once. */
export async function raiseAlert(
  care: Care,
  tx: Queries,
  details: AlertDetails,
  id: string = care.newId(),
  happenedAt: Date = care.now()
): Promise<boolean> {
  if (recipientsOf(details, await listCoordinators(tx)).length === 0) return false
  if (await findIncident(tx, id)) return false
  const incident = { ...newIncident(id, details, care.now()), happenedAt }
  await insertIncident(tx, incident)
  return queueIncident(tx, incident)
}

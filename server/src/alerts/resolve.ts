import { and, eq, inArray, isNull } from 'drizzle-orm'
import { isAlertOf, isIncident } from '../db/joins'
import { alerts, incidents, type AlertRow } from '../db/schema'
import type { ClientChange } from '../devices/with-client'
import { cancelJob } from '../jobs/queue'
import { dispatch, planDeliveries, repeatJobKey } from './dispatch'
import { listRecipients } from './recipients'
import { allClearMessage } from './wording'

/** The first coordinator to acknowledge does so for all. */
export async function acknowledge(
  { tx, now }: ClientChange,
  { clientId, incidentId, coordinatorId }: AlertRow
): Promise<void> {
  await tx
    .update(incidents)
    .set({ acknowledgedAt: now, acknowledgedBy: coordinatorId })
    .where(and(isIncident(clientId, incidentId), isNull(incidents.acknowledgedAt)))
  await tx.update(alerts).set({ status: 'acknowledged' }).where(isAlertOf(clientId, incidentId))
  await cancelJob(tx, repeatJobKey(clientId, incidentId))
}

/** Also after an acknowledgement: whoever gave it may be on their way. */
export async function sendAllClear(change: ClientChange, ids: string[]): Promise<void> {
  const { tx, client, now } = change
  if (ids.length === 0) return
  const cleared = await tx
    .update(incidents)
    .set({ clearedAt: now })
    .where(
      and(
        eq(incidents.clientId, client.id),
        inArray(incidents.id, ids),
        isNull(incidents.clearedAt)
      )
    )
    .returning()
  const recipients = await listRecipients(change)
  for (const incident of cleared) {
    const told = await tx.select().from(alerts).where(isAlertOf(client.id, incident.id))
    const text = allClearMessage(client, incident, now)
    await dispatch(
      change,
      planDeliveries(told, recipients, {
        purpose: 'all_clear',
        kind: 'all_clear',
        text,
        createdAt: now,
      })
    )
    await cancelJob(tx, repeatJobKey(client.id, incident.id))
  }
}

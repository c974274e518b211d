import { takesAlert } from '@clementine/contract/coordinators'
import { and, inArray, ne } from 'drizzle-orm'
import { isAlertOf, isIncident } from '../db/joins'
import { alerts, deliveries, incidents } from '../db/schema'
import { withClient } from '../devices/with-client'
import type { Payloads } from '../jobs/queue'
import type { Services } from '../services'
import { dispatch, planDeliveries, repeatJob } from './dispatch'
import { isOpen, notAmong, tell } from './raise'
import { listRecipients } from './recipients'
import { findIncident } from './status'
import { MAX_REPEATS, repeatMessage } from './wording'

export async function repeatAlert(
  services: Services,
  { clientId, incidentId, round }: Payloads['repeat_alert']
): Promise<void> {
  await withClient(services, clientId, async (change) => {
    const { tx, now } = change
    const incident = await findIncident(tx, clientId, incidentId)
    if (!incident || !isOpen(incident) || incident.repeats >= round) return
    await tx.update(incidents).set({ repeats: round }).where(isIncident(clientId, incidentId))

    const { kind, message } = incident
    const recipients = await listRecipients(change)
    const told = await tx.select().from(alerts).where(isAlertOf(clientId, incidentId))
    const newcomers = notAmong(told, recipients).filter((recipient) => takesAlert(recipient, kind))
    await tell(change, incident, newcomers)

    // Where the last message is still being retried, more would only arrive in a burst.
    const alertIds = told.map(({ id }) => id)
    const stuck = await tx
      .select()
      .from(deliveries)
      .where(and(inArray(deliveries.alertId, alertIds), ne(deliveries.status, 'sent')))
    const text = repeatMessage(message, round)
    const planned = planDeliveries(told, recipients, {
      purpose: 'repeat',
      kind,
      text,
      createdAt: now,
    }).filter(
      (next) =>
        !stuck.some((last) => last.alertId === next.alertId && last.sessionId === next.sessionId)
    )
    const later = round < MAX_REPEATS ? [repeatJob(clientId, incidentId, round + 1)] : []
    await dispatch(change, planned, ...later)
  })
}

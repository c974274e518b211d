import { randomUUID } from 'node:crypto'
import { placeholders, prepared } from '../db/prepared'
import { deliveries, type AlertRow, type DeliveryRow } from '../db/schema'
import type { ClientChange } from '../devices/with-client'
import { clientJobKey, enqueue, type Job } from '../jobs/queue'
import { MINUTE } from '../time'
import { isUrgentNotice } from './allowances'
import type { Recipient } from './recipients'

type Notice = Pick<DeliveryRow, 'purpose' | 'kind' | 'text' | 'createdAt'>

/** A text for each alert's coordinator, and a push wherever they have turned it on. */
export function planDeliveries(
  alerts: AlertRow[],
  recipients: Recipient[],
  notice: Notice
): DeliveryRow[] {
  return alerts.flatMap((alert) => {
    const pushes = recipients.find(({ id }) => id === alert.coordinatorId)?.pushes ?? []
    return [null, ...pushes.map(({ sessionId }) => sessionId)].map((sessionId) => ({
      ...notice,
      id: randomUUID(),
      alertId: alert.id,
      sessionId,
      status: 'queued' as const,
    }))
  })
}

export async function dispatch(
  { tx, client }: ClientChange,
  planned: DeliveryRow[],
  ...otherJobs: Job[]
): Promise<void> {
  for (const delivery of planned) await addDelivery(tx).execute(delivery)
  await enqueue(tx, ...planned.map((delivery) => deliveryJob(client.id, delivery, 0)), ...otherJobs)
}

export function deliveryJob(clientId: string, { id, kind }: DeliveryRow, tries: number): Job {
  return {
    task: 'deliver',
    payload: { id, tries },
    key: clientJobKey(clientId, id),
    urgent: isUrgentNotice(kind),
  }
}

export function repeatJob(clientId: string, incidentId: string, round: number): Job {
  return {
    task: 'repeat_alert',
    payload: { clientId, incidentId, round },
    key: repeatJobKey(clientId, incidentId),
    delayMs: 3 * MINUTE,
    urgent: true,
  }
}

export function repeatJobKey(clientId: string, incidentId: string): string {
  return clientJobKey(clientId, `repeat/${incidentId}`)
}

const addDelivery = prepared('add delivery', (tx) =>
  tx
    .insert(deliveries)
    .values(
      placeholders('id', 'alertId', 'sessionId', 'purpose', 'kind', 'text', 'createdAt', 'status')
    )
)

import type { DeliveryStatus } from '@clementine/contract/alerts'
import { and, eq, inArray, ne, sql } from 'drizzle-orm'
import type { Destination } from '../adapters/gateway/types'
import { isLinked } from '../caregivers/links'
import { alertToCoordinator, alertToIncident } from '../db/joins'
import { prepared } from '../db/prepared'
import {
  accounts,
  alerts,
  coordinators,
  deliveries,
  incidents,
  sessions,
  type DeliveryRow,
} from '../db/schema'
import { withClient } from '../devices/with-client'
import { enqueue, type Payloads } from '../jobs/queue'
import type { Queries } from '../db/connection'
import type { Services } from '../services'
import { MINUTE, msBetween } from '../time'
import { ackLink } from './ack-link'
import { attempt } from './attempt'
import { deliveryJob } from './dispatch'
import { withLink } from './wording'

export async function deliver(
  services: Services,
  { id, tries }: Payloads['deliver']
): Promise<void> {
  const { db, config } = services
  const [found] = await findDelivery(db).execute({ id })
  if (!found || found.delivery.status === 'sent') return

  const { delivery, clientId, coordinatorId, phone, phoneConfirmed, pushAddress } = found
  const { alertId, sessionId, purpose, kind, createdAt } = delivery
  const destination: Destination | null = sessionId
    ? pushAddress && { channel: 'push', address: pushAddress }
    : { channel: 'sms', address: phone }
  // An alarm that arrived after its all-clear would be the last word.
  const overtaken =
    (found.clearedAt && purpose !== 'all_clear') || (found.acknowledgedAt && purpose === 'repeat')
  if (!destination || overtaken) return record(db, delivery, 'failed')

  const linked = !sessionId && purpose !== 'all_clear'
  const text = linked ? withLink(delivery.text, ackLink(config, alertId, phone)) : delivery.text
  const { sent, retry } = await attempt(services, {
    coordinatorId,
    kind,
    text,
    delivery: { id, ...destination },
    createdAt,
    tries,
    phoneConfirmed,
  })
  if (sent) return record(db, delivery, 'sent')

  await withClient(services, clientId, async ({ tx, now }) => {
    await record(tx, delivery, msBetween(createdAt, now) < MINUTE ? 'retrying' : 'failed')
    if (retry)
      await enqueue(tx, { ...deliveryJob(clientId, delivery, retry.tries), delayMs: retry.delayMs })
  })
}

// The alert is marked first: if the process dies in between, the delivery is simply made again.
async function record(
  db: Queries,
  { id, alertId, sessionId, purpose }: DeliveryRow,
  status: DeliveryStatus
): Promise<void> {
  if (purpose !== 'all_clear' && (status === 'sent' || (status === 'failed' && !sessionId)))
    await markAlert(db).execute({ id: alertId, status })
  await markDelivery(db).execute({ id, status })
}

const ID = sql.placeholder('id')
const STATUS = { status: sql`${sql.placeholder('status')}` }

const findDelivery = prepared('delivery', (db) =>
  db
    .select({
      delivery: deliveries,
      clientId: coordinators.clientId,
      coordinatorId: coordinators.id,
      phone: coordinators.phone,
      phoneConfirmed: coordinators.phoneConfirmed,
      pushAddress: sessions.pushAddress,
      acknowledgedAt: incidents.acknowledgedAt,
      clearedAt: incidents.clearedAt,
    })
    .from(deliveries)
    .innerJoin(alerts, eq(alerts.id, deliveries.alertId))
    .innerJoin(incidents, alertToIncident)
    .innerJoin(coordinators, alertToCoordinator)
    .leftJoin(accounts, isLinked)
    .leftJoin(
      sessions,
      and(eq(sessions.id, deliveries.sessionId), eq(sessions.accountId, accounts.id))
    )
    .where(eq(deliveries.id, ID))
)

const markAlert = prepared('mark alert', (db) =>
  db
    .update(alerts)
    .set(STATUS)
    .where(and(eq(alerts.id, ID), inArray(alerts.status, ['queued', 'failed'])))
)

const markDelivery = prepared('mark delivery', (db) =>
  db
    .update(deliveries)
    .set(STATUS)
    .where(and(eq(deliveries.id, ID), ne(deliveries.status, 'sent')))
)

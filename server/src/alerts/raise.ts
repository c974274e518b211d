import { isUrgent, type AlertRequest, type Incident } from '@clementine/contract/alerts'
import { takesAlert } from '@clementine/contract/coordinators'
import { and, eq, sql } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import { isAlertOf, isIncident } from '../db/joins'
import { placeholders, prepared } from '../db/prepared'
import { alerts, heldAlerts, incidents, type AlertRow, type IncidentRow } from '../db/schema'
import type { ClientChange } from '../devices/with-client'
import { HttpError } from '../http/errors'
import type { Job } from '../jobs/queue'
import { addMs, DAY } from '../time'
import { dispatch, planDeliveries, repeatJob } from './dispatch'
import { listRecipients, type Recipient } from './recipients'
import { describeIncident, findIncident, listIncidents } from './status'
import { postedMessage } from './wording'

export async function raisePosted(
  change: ClientChange,
  { id, ageMs, details }: AlertRequest
): Promise<Incident> {
  const { tx, client, now } = change
  // A phone whose clock has jumped gives a strange age, which is no reason to refuse its alert.
  const happenedAt = addMs(now, -Math.min(Math.max(ageMs, 0), 90 * DAY))
  const message = postedMessage(client, details, happenedAt, now)
  const recipients = (await listRecipients(change)).filter((recipient) =>
    details.kind === 'test'
      ? recipient.id === details.coordinatorId
      : takesAlert(recipient, details.kind)
  )

  const facts = { id, kind: details.kind, message, happenedAt, fromHold: false }
  const raised = await raise(change, facts, recipients)
  if (raised) {
    await dropHold(tx).execute({ clientId: client.id, id })
    return raised
  }

  const known = await findIncident(tx, client.id, id)
  if (!known) throw noCoordinator()
  if (known.fromHold && isOpen(known) && isUrgent(known.kind) && isUrgent(details.kind)) {
    const news = {
      kind: details.kind,
      message: postedMessage(client, details, happenedAt, happenedAt),
    }
    await tx.update(incidents).set(news).where(isIncident(client.id, id))
    const told = await tx.update(alerts).set(news).where(isAlertOf(client.id, id)).returning()
    // The phone knows more than the hold did. Nobody is told twice, but help goes to more people.
    await tell(change, { ...known, ...news }, notAmong(told, recipients))
  }
  const [incident] = await listIncidents(tx, client.id, now, eq(incidents.id, id))
  return incident
}

type Facts = Pick<IncidentRow, 'id' | 'kind' | 'message' | 'happenedAt' | 'fromHold'>

/** Null if there is nobody to tell, or the id has gone before. */
export async function raise(
  change: ClientChange,
  facts: Facts,
  recipients: Recipient[]
): Promise<Incident | null> {
  const { tx, client, now } = change
  if (recipients.length === 0) return null
  const [incident] = await addIncident(tx).execute({
    ...facts,
    clientId: client.id,
    createdAt: now,
  })
  if (!incident) return null
  const repeats = isUrgent(incident.kind) ? [repeatJob(client.id, incident.id, 1)] : []
  return tell(change, incident, recipients, ...repeats)
}

/** Gives each recipient their alert, and queues its first text and pushes. */
export async function tell(
  change: ClientChange,
  incident: IncidentRow,
  recipients: Recipient[],
  ...otherJobs: Job[]
): Promise<Incident> {
  const { tx, now } = change
  const { clientId, kind, message } = incident
  const rows = recipients.map(({ id }): AlertRow => ({
    id: randomUUID(),
    clientId,
    coordinatorId: id,
    incidentId: incident.id,
    kind,
    message,
    createdAt: now,
    status: 'queued',
  }))
  const planned = planDeliveries(rows, recipients, {
    purpose: 'first',
    kind,
    text: message,
    createdAt: now,
  })
  for (const row of rows) await addAlert(tx).execute(row)
  await dispatch(change, planned, ...otherJobs)
  return describeIncident({ incident, seenBy: null }, rows, planned, now)
}

export function notAmong(told: AlertRow[], recipients: Recipient[]): Recipient[] {
  return recipients.filter(({ id }) => !told.some(({ coordinatorId }) => coordinatorId === id))
}

export function isOpen(incident: IncidentRow): boolean {
  return !incident.acknowledgedAt && !incident.clearedAt
}

export function noCoordinator(): HttpError {
  return new HttpError(409, 'no_coordinator', 'No coordinator takes this alert.')
}

const addIncident = prepared('add incident', (tx) =>
  tx
    .insert(incidents)
    .values(
      placeholders('id', 'clientId', 'kind', 'message', 'happenedAt', 'fromHold', 'createdAt')
    )
    .onConflictDoNothing()
    .returning()
)

const addAlert = prepared('add alert', (tx) =>
  tx
    .insert(alerts)
    .values(
      placeholders(
        'id',
        'clientId',
        'coordinatorId',
        'incidentId',
        'kind',
        'message',
        'createdAt',
        'status'
      )
    )
)

const dropHold = prepared('drop hold', (tx) =>
  tx
    .delete(heldAlerts)
    .where(
      and(
        eq(heldAlerts.clientId, sql.placeholder('clientId')),
        eq(heldAlerts.id, sql.placeholder('id'))
      )
    )
)

import { listAlertsOf, replaceAlertsOf } from '@/db/alerts'
import type { Queries } from '@/db/connection'
import { listCoordinators } from '@/db/coordinators'
import { updateFallEvent } from '@/db/fall-events'
import { findIncident, updateIncident } from '@/db/incidents'
import type { Alert, Incident } from '@/db/schema/alerts'
import { failsAt, fallOutcome, isUndelivered, recipientsOf } from '@/lib/rules/alerts/incident'
import { ALERT_NAMES } from '@/lib/rules/alerts/wording'
import { capitalise } from '@/lib/rules/format'
import { isUrgent } from '@clementine/contract/alerts'
import type { Care } from '../context'

/** Runs `work` on the incident as it is now, since a tap, a timer and a reply may all race for it. */
export function withIncident(
  care: Care,
  id: string,
  work: (tx: Queries, incident: Incident) => Promise<void>
): Promise<void> {
  return care.db.atomically(async (tx) => {
    const incident = await findIncident(tx, id)
    if (incident) await work(tx, incident)
  })
}

/** Keeps the fall's outcome in step. Writes only a real change, as any write wakes every routine. */
export async function changeIncident(
  tx: Queries,
  incident: Incident,
  change: Partial<Incident>
): Promise<void> {
  const changed = { ...incident, ...change }
  if (JSON.stringify(changed) === JSON.stringify(incident)) return
  await updateIncident(tx, incident.id, change)
  await updateFallEvent(tx, incident.id, { outcome: fallOutcome(changed) })
}

/** Puts it in the outbox. With nobody to tell it fails at once, and this returns false. */
export async function queueIncident(
  tx: Queries,
  incident: Incident,
  { details = incident.details, dueAt = incident.dueAt }: Partial<Incident> = {}
): Promise<boolean> {
  const recipients = recipientsOf(details, await listCoordinators(tx))
  const failed = recipients.length === 0
  const { kind } = details
  await changeIncident(tx, incident, {
    kind,
    details,
    dueAt,
    failed,
    stage: failed ? 'dropped' : 'queued',
  })
  await recordAlerts(
    tx,
    incident.id,
    recipients.map(({ id }) => ({
      id: `${incident.id}:${id}`,
      clientId: null,
      coordinatorId: id,
      kind,
      message: capitalise(ALERT_NAMES[kind]),
      createdAt: dueAt,
      status: 'queued',
      incidentId: incident.id,
      sms: 'queued',
      push: null,
    }))
  )
  return !failed
}

/** After ten minutes. It stays in the outbox for a late notice, unless it is only a test. */
export function failIfOverdue(care: Care, id: string): Promise<void> {
  return withIncident(care, id, async (tx, incident) => {
    const { kind, stage, failed } = incident
    if (failed || !isUndelivered(incident) || care.now() < failsAt(incident)) return
    await failIncident(tx, incident, kind === 'test' && stage === 'queued' ? 'dropped' : stage)
  })
}

export async function failIncident(
  tx: Queries,
  incident: Incident,
  stage: Incident['stage']
): Promise<void> {
  await changeIncident(tx, incident, { failed: true, dismissed: false, stage })
  if (incident.stage === 'queued') await failAlerts(tx, incident.id)
}

/** All is well: nothing more is sent, and the server is to drop its hold or send an all-clear. */
export async function clearIncident(tx: Queries, incident: Incident): Promise<void> {
  if (incident.allClear) return
  const accepted = incident.stage === 'accepted'
  const mayHaveLeft =
    accepted || recipientsOf(incident.details, await listCoordinators(tx)).length > 0
  await changeIncident(tx, incident, {
    allClear: mayHaveLeft ? 'owed' : 'given',
    stage: accepted ? 'accepted' : 'dropped',
    // This closes the prompt. Another kind's notice stays, to say that it is being taken back.
    dismissed: isUrgent(incident.kind),
  })
  if (incident.stage === 'queued') await failAlerts(tx, incident.id)
}

export async function recordAlerts(tx: Queries, incidentId: string, rows: Alert[]): Promise<void> {
  if (summarise(await listAlertsOf(tx, incidentId)) === summarise(rows)) return
  await replaceAlertsOf(tx, incidentId, rows)
  await updateFallEvent(tx, incidentId, { alertIds: rows.map(({ id }) => id) })
}

async function failAlerts(tx: Queries, incidentId: string): Promise<void> {
  const rows = await listAlertsOf(tx, incidentId)
  await recordAlerts(
    tx,
    incidentId,
    rows.map((row) => ({ ...row, status: 'failed', sms: 'failed' }))
  )
}

function summarise(rows: Alert[]): string {
  return rows
    .map(({ id, status, sms, push }) => [id, status, sms, push].join())
    .sort()
    .join()
}

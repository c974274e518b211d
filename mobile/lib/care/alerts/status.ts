import { readAlertState } from '@/db/alert-state'
import type { Queries } from '@/db/connection'
import { listIncidents } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { BackendError } from '@/lib/ports/transport'
import { isDelivered, isUndelivered } from '@/lib/rules/alerts/incident'
import { after, DAY, HOUR, MINUTE, SECOND } from '@/lib/rules/local-time'
import { isUrgent, type DeviceStatus, type Incident as Report } from '@clementine/contract/alerts'
import type { Care } from '../context'
import { changeIncident, failIfOverdue, recordAlerts } from './incidents'
import { paced } from './pace'
import { recordLinks } from './sharing'

/** Asks after the alerts that the server has, until someone has seen them. */
export async function followAlerts(care: Care): Promise<Date[]> {
  const all = await listIncidents(care.db)
  const everyMs = Math.min(...all.map((incident) => askEveryMs(incident, care.now())))
  if (everyMs === Infinity) return []
  const next = await paced(care, { name: 'status', everyMs, about: null }, async () => {
    try {
      await refreshStatus(care)
    } catch (error) {
      if (!(error instanceof BackendError)) throw error
    } finally {
      const waiting = all.filter(
        (incident) => incident.stage === 'accepted' && isUndelivered(incident)
      )
      for (const { id } of waiting) await failIfOverdue(care, id)
    }
  })
  return [next]
}

export async function refreshStatus(care: Care): Promise<void> {
  if ((await readAlertState(care.db, care.now())).shared === null) return
  const accepted = (await listIncidents(care.db)).filter(({ stage }) => stage === 'accepted')
  const status = await care.api.alerts.status()
  await care.db.atomically(async (tx) => {
    await recordStatus(care, tx, status)
    for (const incident of await listIncidents(tx)) {
      const isIn = (list: { id: string }[]): boolean => list.some(({ id }) => id === incident.id)
      // The server has lost it, and with it the retries, the repeats and the link to answer by.
      if (isIn(accepted) && !isIn(status.incidents) && stillNeedsServer(incident, care.now()))
        await changeIncident(tx, incident, { stage: 'queued', status: null, acceptedAt: null })
    }
  })
}

export async function recordStatus(care: Care, tx: Queries, status: DeviceStatus): Promise<void> {
  await recordLinks(care, tx, status.coordinators)
  for (const incident of await listIncidents(tx)) {
    const report = status.incidents.find(({ id }) => id === incident.id)
    if (report) await recordReport(care, tx, incident, report)
  }
}

export async function recordReport(
  care: Care,
  tx: Queries,
  incident: Incident,
  report: Report
): Promise<void> {
  // Answers can overtake each other.
  if (certainty(report) < certainty(incident)) return
  const isNews = incident.stage !== 'accepted'
  const justSeen = report.status === 'acknowledged' && incident.status !== 'acknowledged'
  await changeIncident(tx, incident, {
    stage: 'accepted',
    status: report.status,
    seenBy: report.seenBy,
    fromHold: report.fromHold,
    acceptedAt: incident.acceptedAt ?? after(care.now(), -Math.max(0, report.ageMs)),
    // A post can arrive after the all-clear that was meant to stop it.
    allClear: incident.allClear && isNews && !report.cleared ? 'owed' : incident.allClear,
    dismissed: justSeen && !incident.allClear ? false : incident.dismissed,
  })
  await recordAlerts(
    tx,
    incident.id,
    report.alerts.map((alert) => ({
      ...alert,
      id: `${incident.id}:${alert.coordinatorId}`,
      incidentId: incident.id,
      createdAt: new Date(alert.createdAt),
    }))
  )
}

function stillNeedsServer(incident: Incident, now: Date): boolean {
  const { kind, status, allClear, dueAt } = incident
  const age = Math.abs(+now - +dueAt)
  if (isUndelivered(incident)) return age < DAY
  return isUrgent(kind) && status === 'sent' && !allClear && age < 20 * MINUTE
}

function certainty(state: Pick<Incident, 'status'>): number {
  return Number(isDelivered(state)) + Number(state.status === 'acknowledged')
}

function askEveryMs(incident: Incident, now: Date): number {
  const { kind, stage, status, allClear, failed } = incident
  const age = Math.abs(+now - +(incident.acceptedAt ?? incident.dueAt))
  // It was cancelled after a post that went unanswered, and that post may yet turn up.
  if (stage === 'dropped' && allClear && incident.troubled && age < 20 * MINUTE) return 30 * SECOND
  if (stage !== 'accepted' || allClear || status === 'acknowledged') return Infinity
  const onItsWay = isUndelivered(incident) && !failed
  if (onItsWay || ((isUrgent(kind) || kind === 'test') && age < 20 * MINUTE)) return 3 * SECOND
  return age < 3 * HOUR ? 30 * SECOND : Infinity
}

import { readAlertState, updateAlertState } from '@/db/alert-state'
import type { Queries } from '@/db/connection'
import { listIncidents } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { ARE_YOU_OK_MS, CANCEL_HELP_MS } from '@/lib/rules/alerts/incident'
import { after, DAY, HOUR } from '@/lib/rules/local-time'
import { isUrgent } from '@clementine/contract/alerts'
import type { Care } from '../context'
import { changeIncident, queueIncident, withIncident } from './incidents'
import { comingAlerts } from './outlook'
import { raiseAlert } from './raise'

/** Queues each countdown that has run out, and returns when the others will. */
export async function endCountdowns(care: Care): Promise<Date[]> {
  const all = await listIncidents(care.db)
  for (const { id } of all.filter(
    (each) => hasRunOut(each, care.now()) || clockSetBackBy(each, care.now())
  )) {
    await withIncident(care, id, async (tx, incident) => {
      if (hasRunOut(incident, care.now())) await queueIncident(tx, incident)
      else await moveBack(tx, incident, clockSetBackBy(incident, care.now()))
    })
  }
  return all.filter(({ stage }) => stage === 'countdown').map(({ dueAt }) => dueAt)
}

/** Queues the dose and silence alerts that have fallen due, and returns when the others will. */
export async function raiseDueAlerts(care: Care): Promise<Date[]> {
  const now = care.now()
  const coming = await comingAlerts(care)
  for (const { hold, details } of coming.filter(({ hold }) => hold.dueMs <= +now)) {
    await care.db.atomically((tx) => raiseAlert(care, tx, details, hold.id, new Date(hold.dueMs)))
  }

  const state = await readAlertState(care.db, now)
  if (Math.abs(+now - +state.dosesCheckedTo) > HOUR)
    await updateAlertState(care.db, { dosesCheckedTo: now })
  // Left by a clock that was far ahead, these would keep alerts off until that date.
  for (const mark of ['dosesCountFrom', 'lastSeenAt'] as const) {
    if (state[mark] > after(now, DAY)) await updateAlertState(care.db, { [mark]: now })
  }
  return coming.map(({ hold }) => new Date(hold.dueMs)).filter((at) => at > now)
}

function hasRunOut({ stage, dueAt }: Incident, now: Date): boolean {
  return stage === 'countdown' && dueAt <= now
}

// A time that cannot yet have come shows it. Uncorrected, it would hold back the alert or the alarm.
function clockSetBackBy({ kind, stage, dueAt }: Incident, now: Date): number {
  const ahead = +dueAt - +now
  if (ahead <= (isUrgent(kind) ? ARE_YOU_OK_MS : DAY)) return 0
  return stage === 'countdown' ? ahead - CANCEL_HELP_MS : ahead
}

function moveBack(tx: Queries, incident: Incident, ms: number): Promise<void> {
  return changeIncident(tx, incident, {
    happenedAt: after(incident.happenedAt, -ms),
    dueAt: after(incident.dueAt, -ms),
    acceptedAt: incident.acceptedAt && after(incident.acceptedAt, -ms),
  })
}

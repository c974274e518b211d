import type { Queries } from '@/db/connection'
import { listCoordinators } from '@/db/coordinators'
import { findIncident, listIncidents } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { BackendError } from '@/lib/ports/transport'
import { failsAt, recipientsOf, RETRY_MS } from '@/lib/rules/alerts/incident'
import { MINUTE } from '@/lib/rules/local-time'
import { isUrgent, type AlertKind } from '@clementine/contract/alerts'
import type { Care } from '../context'
import { changeIncident, failIfOverdue, failIncident, withIncident } from './incidents'
import { paced } from './pace'
import { shareCoordinators, unlessRefused, withCoordinators } from './sharing'
import { recordReport } from './status'

/** Tries each queued alert of these kinds whose turn has come, and returns when to try again. */
export async function sendQueued(care: Care, kinds: AlertKind[]): Promise<Date[]> {
  const queued = (await listIncidents(care.db)).filter(
    ({ kind, stage }) => stage === 'queued' && kinds.includes(kind)
  )
  return Promise.all(
    queued.map(async (incident) => {
      const deadline = failsAt(incident)
      const overdue = care.now() >= deadline
      const pace = {
        name: incident.id,
        everyMs: overdue ? LATE_RETRY_MS : RETRY_MS,
        about: overdue,
      }
      const next = await paced(care, pace, () => tryToSend(care, incident))
      return overdue || next < deadline ? next : deadline
    })
  )
}

// The network can return unannounced, as when it was the server that was down.
const LATE_RETRY_MS = MINUTE

async function tryToSend(care: Care, { id, kind }: Incident): Promise<void> {
  try {
    await withIncident(care, id, dropIfUnwanted)
    await shareCoordinators(care).catch(isUrgent(kind) ? unlessRefused : undefined)
    await withCoordinators(care, () => post(care, id))
  } catch (error) {
    await withIncident(care, id, (tx, incident) => changeIncident(tx, incident, { troubled: true }))
    // Only after a try, so that an app reopened late and online sends without sounding the alarm.
    await failIfOverdue(care, id)
    if (!(error instanceof BackendError)) throw error
  }
}

async function post(care: Care, id: string): Promise<void> {
  const queued = await findIncident(care.db, id)
  if (queued?.stage !== 'queued') return
  const ageMs = Math.max(0, +care.now() - +queued.happenedAt)
  const report = await care.api.alerts.raise({ id, ageMs, details: queued.details })
  await withIncident(care, id, (tx, incident) => recordReport(care, tx, incident, report))
}

async function dropIfUnwanted(tx: Queries, incident: Incident): Promise<void> {
  const wanted = recipientsOf(incident.details, await listCoordinators(tx)).length > 0
  if (incident.stage === 'queued' && !wanted) await failIncident(tx, incident, 'dropped')
}

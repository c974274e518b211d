import { readAlertState } from '@/db/alert-state'
import { listAlertsOf } from '@/db/alerts'
import { listCoordinators } from '@/db/coordinators'
import { listIncidents } from '@/db/incidents'
import type { Alert, Incident } from '@/db/schema/alerts'
import { isDelivered, progressOf, recipientsOf, type Progress } from '@/lib/rules/alerts/incident'
import { emergencyNumber } from '@/lib/rules/alerts/phone-number'
import { describeProgress, describeStuckHold, type Wording } from '@/lib/rules/alerts/wording'
import { formatMoment } from '@/lib/rules/format'
import { isUrgent } from '@clementine/contract/alerts'
import { takesAlert } from '@clementine/contract/coordinators'
import type { Care } from '../context'
import { comingAlerts, isPutOff } from './outlook'

/** Where one incident stands, for the screen and for speech. */
export type Standing = Wording & { incident: Incident; progress: Progress; alerts: Alert[] }

export type StuckHold = Wording & { id: string; dueAt: Date }

/** Newest first. */
export function listStandings(
  care: Care,
  wanted: (incident: Incident, progress: Progress) => boolean
): Promise<Standing[]> {
  const number = emergencyNumber(care.region().country)
  return care.db.atomically(async (tx) => {
    const { behind } = await readAlertState(tx, care.now())
    const standings: Standing[] = []
    for (const incident of await listIncidents(tx)) {
      const progress = progressOf(incident, behind)
      if (!wanted(incident, progress)) continue
      const coordinators = await listCoordinators(tx)
      const alerts = await listAlertsOf(tx, incident.id)
      const reached = coordinators.filter(({ id }) =>
        alerts.some((alert) => alert.coordinatorId === id && isDelivered(alert))
      )
      const names = (
        isDelivered(incident) ? reached : recipientsOf(incident.details, coordinators)
      ).map(({ name }) => name)
      standings.push({
        incident,
        progress,
        alerts,
        ...describeProgress(incident, progress, names, number),
      })
    }
    return standings
  })
}

/** Dose and silence alerts that the server still holds, though the client has since answered. */
export async function listStuckHolds(care: Care): Promise<StuckHold[]> {
  const now = care.now()
  const { behind, filed } = await readAlertState(care.db, now)
  if (!behind) return []
  const coming = await comingAlerts(care)
  const raised = await listIncidents(care.db)
  const coordinators = await listCoordinators(care.db)
  return filed
    .filter(
      (hold) =>
        !isUrgent(hold.kind) && isPutOff(hold, coming) && raised.every(({ id }) => id !== hold.id)
    )
    .map(({ id, kind, dueMs }) => {
      const dueAt = new Date(dueMs)
      const names = coordinators.filter((each) => takesAlert(each, kind)).map(({ name }) => name)
      return {
        id,
        dueAt,
        ...describeStuckHold(kind, names, formatMoment(dueAt, now, care.region()), dueAt <= now),
      }
    })
}

import { readAlertState } from '@/db/alert-state'
import { listAlertsOf } from '@/db/alerts'
import { listCoordinators } from '@/db/coordinators'
import { listIncidents } from '@/db/incidents'
import type { Alert, Coordinator, Incident } from '@/db/schema/alerts'
import { isDelivered, progressOf, recipientsOf, type Progress } from '@/lib/rules/alerts/incident'
import { emergencyNumber } from '@/lib/rules/alerts/phone-number'
import { describeProgress, describeStuckHold, type Wording } from '@/lib/rules/alerts/wording'
import { formatMoment } from '@/lib/rules/format'
import { DAY, HOUR } from '@/lib/rules/local-time'
import { isUrgent } from '@clementine/contract/alerts'
import { takesAlert } from '@clementine/contract/coordinators'
import type { Care } from '../context'
import { comingAlerts, isPutOff } from './outlook'

/** Where one incident stands, for the screen and for speech. */
export type Standing = Wording & {
  incident: Incident
  progress: Progress
  alerts: Alert[]
  coordinators: Coordinator[]
}

type StuckHold = Wording & { id: string; dueAt: Date }

/** Newest first. */
export async function listStandings(
  { db, now, region }: Care,
  wanted: (incident: Incident, progress: Progress) => boolean
): Promise<Standing[]> {
  const [all, { behind }] = await Promise.all([listIncidents(db), readAlertState(db, now())])
  const incidents = all.filter((incident) => wanted(incident, progressOf(incident, behind)))
  if (incidents.length === 0) return []
  const [coordinators, allAlerts] = await Promise.all([
    listCoordinators(db),
    listAlertsOf(db, ...incidents.map(({ id }) => id)),
  ])

  return incidents.map((incident) => {
    const progress = progressOf(incident, behind)
    const alerts = allAlerts.filter(({ incidentId }) => incidentId === incident.id)
    const reached = coordinators.filter(({ id }) =>
      alerts.some((alert) => alert.coordinatorId === id && isDelivered(alert))
    )
    const named = isDelivered(incident) ? reached : recipientsOf(incident.details, coordinators)
    const names = named.map(({ name }) => name)
    const wording = describeProgress(incident, progress, names, emergencyNumber(region().country))
    return { incident, progress, alerts, coordinators, ...wording }
  })
}

/** The latest fall or help alert that has been raised and may still be waiting for someone to come. */
export async function findOpenEmergency(care: Care): Promise<Standing | undefined> {
  const [open] = await listStandings(care, ({ kind, stage, allClear, dueAt }, progress) => {
    const isRecent = Math.abs(+care.now() - +dueAt) < (progress === 'seen' ? 3 * HOUR : DAY)
    return isUrgent(kind) && stage !== 'countdown' && !allClear && isRecent
  })
  return open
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

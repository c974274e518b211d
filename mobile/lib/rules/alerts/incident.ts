import type { Coordinator, FallEvent, Incident } from '@/db/schema/alerts'
import { isUrgent, type AlertDetails } from '@clementine/contract/alerts'
import { takesAlert } from '@clementine/contract/coordinators'
import { after, MINUTE, SECOND } from '../local-time'

export const ARE_YOU_OK_MS = 30 * SECOND
export const CANCEL_HELP_MS = 5 * SECOND
export const RETRY_MS = 30 * SECOND
/** A hold is due this long after its alert, so that a working phone gets there first. */
export const HOLD_GRACE_MS = 15 * SECOND

/** What the client may truthfully be told. */
export type Progress =
  | 'counting'
  | 'sending'
  | 'unsent'
  | 'failed'
  | 'nobody'
  | 'sent'
  | 'seen'
  | 'cancelling'
  | 'may-go'
  | 'all-clear-unsent'
  | 'cancelled'
  | 'cleared'

export function newIncident(id: string, details: AlertDetails, now: Date): Incident {
  return {
    id,
    kind: details.kind,
    details,
    stage: 'countdown',
    happenedAt: now,
    dueAt: now,
    troubled: false,
    status: null,
    acceptedAt: null,
    fromHold: false,
    seenBy: null,
    failed: false,
    allClear: null,
    alarmStopped: false,
    dismissed: false,
    told: null,
  }
}

/** `behind` is whether the last try to bring the server up to date failed. */
export function progressOf(incident: Incident, behind: boolean): Progress {
  const { stage, status, allClear } = incident
  if (allClear === 'given') return stage === 'accepted' ? 'cleared' : 'cancelled'
  if (allClear && !behind) return 'cancelling'
  if (allClear) return stage === 'accepted' ? 'all-clear-unsent' : 'may-go'
  if (stage === 'countdown') return 'counting'
  if (isDelivered(incident)) return status === 'acknowledged' ? 'seen' : 'sent'
  if (stage === 'dropped' && incident.kind !== 'test') return 'nobody'
  if (incident.failed) return 'failed'
  return (stage === 'queued' ? incident.troubled : status === 'failed') ? 'unsent' : 'sending'
}

/** The server having it is not enough: a text or a push must have gone. */
export function isDelivered({ status }: Pick<Incident, 'status'>): boolean {
  return status === 'sent' || status === 'acknowledged'
}

export function isUndelivered(incident: Incident): boolean {
  return !incident.allClear && !isDelivered(incident)
}

/** Asked for in so many words, as opposed to a fall or a cry that was only overheard. */
export function isAskedFor({ details }: Incident): boolean {
  return details.kind === 'help' && !details.unanswered
}

/** Ten minutes on. An alert that reached the server late still gets a minute to go. */
export function failsAt({ dueAt, acceptedAt }: Incident): Date {
  return new Date(Math.max(+after(dueAt, 10 * MINUTE), +after(acceptedAt ?? dueAt, MINUTE)))
}

export function mayNeedAlarm(incident: Incident): boolean {
  return isUrgent(incident.kind) && isUndelivered(incident) && !incident.alarmStopped
}

export function isAlarming(incident: Incident): boolean {
  return incident.failed && mayNeedAlarm(incident)
}

export function fallOutcome(incident: Incident): FallEvent['outcome'] {
  // A late notice does not undo the failure, but a hold that went in time does.
  if (isDelivered(incident) && (!incident.failed || incident.fromHold)) return 'alerted'
  if (incident.failed) return 'alert_failed'
  return incident.allClear ? 'cancelled' : null
}

export function recipientsOf(details: AlertDetails, coordinators: Coordinator[]): Coordinator[] {
  return coordinators.filter((coordinator) =>
    details.kind === 'test'
      ? coordinator.id === details.coordinatorId
      : takesAlert(coordinator, details.kind)
  )
}

import { listCoordinators } from '@/db/coordinators'
import type { Queries } from '@/db/connection'
import { findIncident, listIncidents, updateIncident } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { CANCEL_HELP_MS, isAlarming, isAskedFor } from '@/lib/rules/alerts/incident'
import { after, MINUTE, SECOND } from '@/lib/rules/local-time'
import { isUrgent } from '@clementine/contract/alerts'
import type { Care } from '../context'
import { askIfOk, startCountdown } from './countdown'
import { changeIncident, clearIncident, queueIncident, withIncident } from './incidents'
import { overtake } from './urgency'

/** Starts the wait for "cancel". During any countdown it sends that alert at once instead. */
export function askForHelp(care: Care, id: string = care.newId()): Promise<Incident> {
  return care.db.atomically(async (tx) => {
    const all = await listIncidents(tx)
    const open =
      all.find(({ stage }) => stage === 'countdown') ??
      all.find((incident) => isJustAsked(incident, care.now()))
    if (!open)
      return startCountdown(care, tx, id, { kind: 'help' }, LONGEST_PROMPT_MS + CANCEL_HELP_MS)
    if (open.stage === 'countdown') await skipCountdown(care, tx, open)
    else await changeIncident(tx, open, { dismissed: false, told: null })
    return (await findIncident(tx, open.id)) ?? open
  })
}

/** During an emergency, the client hears again where it stands. */
export function reportOverheardCry(care: Care, id: string): Promise<Incident> {
  return care.db.atomically(async (tx) => {
    const incident = await askIfOk(care, tx, { kind: 'help', unanswered: true }, id)
    await changeIncident(tx, incident, { told: null })
    return incident
  })
}

/** The prompt has been spoken, so the five seconds begin. */
export function startCancelWindow(care: Care, id: string): Promise<void> {
  return withIncident(care, id, async (tx, incident) => {
    const dueAt = after(care.now(), CANCEL_HELP_MS)
    if (incident.stage === 'countdown' && dueAt < incident.dueAt)
      await changeIncident(tx, incident, { dueAt })
  })
}

/** "Cancel" or "I'm OK" to one countdown. An earlier alert stands. */
export async function cancelAlert(care: Care, id: string): Promise<void> {
  await withIncident(care, id, (tx, incident) => callOff(care, tx, incident))
  overtake(care)
}

/** "I'm OK now": ends this emergency, and any other that is on the screen or waiting to go. */
export async function declareAllWell(care: Care, id: string): Promise<void> {
  await care.db.atomically(async (tx) => {
    for (const incident of await listIncidents(tx)) {
      const open = isUrgent(incident.kind) && (!incident.dismissed || incident.stage === 'queued')
      if (open || incident.id === id) await callOff(care, tx, incident)
    }
  })
  overtake(care)
}

/** The alert itself goes on. False if no alarm was sounding. */
export function stopAlarm(care: Care): Promise<boolean> {
  return care.db.atomically(async (tx) => {
    const alarming = (await listIncidents(tx)).filter(isAlarming)
    for (const incident of alarming) await changeIncident(tx, incident, { alarmStopped: true })
    return alarming.length > 0
  })
}

/** Takes notices off the screen or puts them back. The alerts themselves go on. */
export async function setDismissed(care: Care, ids: string[], dismissed: boolean): Promise<void> {
  for (const id of ids)
    await withIncident(care, id, (tx, incident) => changeIncident(tx, incident, { dismissed }))
}

// Speech can fail without ever reporting that it has ended.
const LONGEST_PROMPT_MS = 10 * SECOND
const JUST_ASKED_MS = 3 * MINUTE

function isJustAsked(incident: Incident, now: Date): boolean {
  const { details, stage, status, allClear, dueAt } = incident
  const asked = isAskedFor(incident) || (details.kind === 'fall' && details.askedForHelp === true)
  const underWay = stage !== 'dropped' && status !== 'acknowledged' && !allClear
  return asked && underWay && Math.abs(+now - +dueAt) < JUST_ASKED_MS
}

async function callOff(care: Care, tx: Queries, incident: Incident): Promise<void> {
  await clearIncident(tx, incident)
  // A post may still be on its way, however old the alert. It is watched for from this time on.
  if (incident.stage === 'queued') await updateIncident(tx, incident.id, { dueAt: care.now() })
}

async function skipCountdown(care: Care, tx: Queries, incident: Incident): Promise<void> {
  // Help goes to everyone, so it only stays a fall alert when everyone takes those.
  const staysFall =
    incident.kind === 'fall' && (await listCoordinators(tx)).every(({ alertFalls }) => alertFalls)
  await queueIncident(tx, incident, {
    dueAt: care.now(),
    details: staysFall ? { kind: 'fall', askedForHelp: true } : { kind: 'help' },
  })
}

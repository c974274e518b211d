import type { Queries } from '@/db/connection'
import { insertIncident, listIncidents } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { ARE_YOU_OK_MS, newIncident } from '@/lib/rules/alerts/incident'
import { after, MINUTE } from '@/lib/rules/local-time'
import type { AlertDetails } from '@clementine/contract/alerts'
import type { Care } from '../context'
import { overtake } from './urgency'

/** Starts "Are you OK?", or returns the emergency that is already on the screen. */
export async function askIfOk(
  care: Care,
  tx: Queries,
  details: AlertDetails,
  id: string = care.newId()
): Promise<Incident> {
  const open = (await listIncidents(tx)).find((incident) => covers(incident, details, care.now()))
  return open ?? startCountdown(care, tx, id, details, ARE_YOU_OK_MS)
}

export async function startCountdown(
  care: Care,
  tx: Queries,
  id: string,
  details: AlertDetails,
  lengthMs: number
): Promise<Incident> {
  const incident = { ...newIncident(id, details, care.now()), dueAt: after(care.now(), lengthMs) }
  await insertIncident(tx, incident)
  overtake(care)
  return incident
}

export async function isCountingDown({ db }: Care): Promise<boolean> {
  return (await listIncidents(db)).some(({ stage }) => stage === 'countdown')
}

// As long as the server goes on repeating an unanswered alert.
const SAME_EMERGENCY_MS = 15 * MINUTE

function covers(open: Incident, { kind }: AlertDetails, now: Date): boolean {
  if (open.stage === 'countdown') return true
  // A fall alert does not stand in for help, which goes to every coordinator.
  const underWay = (open.kind === kind || open.kind === 'help') && open.stage !== 'dropped'
  const recent = Math.abs(+now - +open.happenedAt) < SAME_EMERGENCY_MS
  return underWay && recent && !open.dismissed
}

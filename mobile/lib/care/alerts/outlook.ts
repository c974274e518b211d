import { readAlertState } from '@/db/alert-state'
import type { Queries } from '@/db/connection'
import { listCoordinators } from '@/db/coordinators'
import { findIncident, findLatestIncident } from '@/db/incidents'
import { readProfile } from '@/db/profiles'
import type { AlertState, Coordinator, Hold, Incident } from '@/db/schema/alerts'
import type { Profile } from '@/db/schema/core'
import { nextDoseAlert } from '@/lib/rules/alerts/missed-doses'
import { nextSilence } from '@/lib/rules/alerts/silence'
import { after, DAY, toInstant } from '@/lib/rules/local-time'
import type { AlertDetails } from '@clementine/contract/alerts'
import type { Care } from '../context'
import { unconfirmedDoses } from '../dose-outlook'

export type ComingAlert = { hold: Hold; details: AlertDetails }

/** The next dose alert and the next silence alert if the client does nothing. Either may be overdue. */
export async function comingAlerts(care: Care): Promise<ComingAlert[]> {
  // One snapshot, or an alert raised between two reads would be planned again under a new id.
  const [facts, silence] = await care.db.atomically(async (tx) => {
    const read = await readFacts(tx, care.now())
    return [read, await comingSilence(care, tx, read)] as const
  })
  return [await comingDoseAlert(care, facts), silence].filter((alert) => alert !== null)
}

/** Whether the client has done something since `filed` that puts it off or ends it. */
export function isPutOff(filed: Hold, coming: ComingAlert[]): boolean {
  return !coming.some(({ hold }) => hold.id === filed.id && hold.dueMs <= filed.dueMs)
}

// Far enough for weekly medicines.
const LOOK_AHEAD_MS = 8 * DAY

type Facts = {
  profile: Profile
  state: AlertState
  coordinators: Coordinator[]
  lastDoseAlert: Incident | null
  lastSilence: Incident | null
}

async function readFacts(tx: Queries, now: Date): Promise<Facts> {
  return {
    profile: await readProfile(tx),
    state: await readAlertState(tx, now),
    coordinators: await listCoordinators(tx),
    lastDoseAlert: await findLatestIncident(tx, 'missed_doses'),
    lastSilence: await findLatestIncident(tx, 'silence'),
  }
}

async function comingDoseAlert(care: Care, facts: Facts): Promise<ComingAlert | null> {
  const { profile, state, coordinators, lastDoseAlert: last } = facts
  if (!coordinators.some(({ alertMissedDoses }) => alertMissedDoses) || last?.stage === 'queued')
    return null

  // A false alarm that was taken back must not hide a real one for a day.
  const standing = last?.allClear ? null : last
  const back = profile.awayUntil ? toInstant(profile.awayUntil, '00:00', care.region().zone) : null
  const countAfter = latest(state.dosesCountFrom, back, standing?.happenedAt)
  const checkedTo = latest(state.dosesCheckedTo, standing?.dueAt)
  const doses = await unconfirmedDoses(
    care,
    after(latest(checkedTo, countAfter), -2 * DAY),
    after(latest(care.now(), countAfter), LOOK_AHEAD_MS)
  )
  const lastAlertAt = standing && (standing.acceptedAt ?? standing.dueAt)
  const next = nextDoseAlert(doses, { countAfter, checkedTo, lastAlertAt })
  if (!next) return null

  const { at, count, oneRound } = next
  const kind = 'missed_doses'
  // A hold that an offline phone could not move may have gone. Within a day, it is the same alert.
  const filed = state.filed.find(
    (hold) => hold.kind === kind && hold.id !== last?.id && +at - hold.dueMs < DAY
  )
  const id = filed?.id ?? `${kind}:${+latest(last?.dueAt)}:${+at}`
  return { hold: { id, kind, dueMs: +at, oneRound }, details: { kind, count, oneRound } }
}

async function comingSilence(care: Care, tx: Queries, facts: Facts): Promise<ComingAlert | null> {
  const { profile, state, coordinators, lastSilence: last } = facts
  if (!coordinators.some(({ alertSilence }) => alertSilence) || last?.stage === 'queued')
    return null
  let reportedTo = last?.allClear
    ? latest()
    : latest(last?.happenedAt, last?.dueAt, last?.acceptedAt)
  const kind = 'silence'
  // After a change of clock or zone, a day's id may have been used, and an id is only sent once.
  for (let takenBack = 0; ;) {
    const { date, at } = nextSilence(profile, state.lastSeenAt, reportedTo, care.region().zone)
    const id = takenBack > 0 ? `${kind}:${date}:${takenBack}` : `${kind}:${date}`
    const used = await findIncident(tx, id)
    if (!used) return { hold: { id, kind, dueMs: +at }, details: { kind } }
    takenBack = used.allClear ? takenBack + 1 : 0
    if (!used.allClear) reportedTo = at
  }
}

function latest(...moments: (Date | null | undefined)[]): Date {
  return new Date(Math.max(0, ...moments.map((moment) => +(moment ?? 0))))
}

import { readAlertState, updateAlertState } from '@/db/alert-state'
import type { Queries } from '@/db/connection'
import { findIncident, insertIncident, listIncidents } from '@/db/incidents'
import type { AlertState, Hold, Incident } from '@/db/schema/alerts'
import { BackendError } from '@/lib/ports/transport'
import { HOLD_GRACE_MS, newIncident, recipientsOf, RETRY_MS } from '@/lib/rules/alerts/incident'
import { after, HOUR, MINUTE, SECOND } from '@/lib/rules/local-time'
import { listCoordinators } from '@/db/coordinators'
import {
  isUrgent,
  type HeldAlertsResponse,
  type Incident as Report,
} from '@clementine/contract/alerts'
import { perCare, type Care } from '../context'
import { changeIncident } from './incidents'
import { comingAlerts, isPutOff, type ComingAlert } from './outlook'
import { paced } from './pace'
import { readRoster, shareCoordinators, unlessRefused, withCoordinators } from './sharing'
import { recordStatus } from './status'
import { untilOvertaken } from './urgency'

/** Keeps the server able to act without this phone: coordinators, held alerts and all-clears. */
export async function updateServer(care: Care): Promise<Date[]> {
  const signal = untilOvertaken(care)
  const filing = await planFiling(care)
  const about = [await readRoster(care, care.db), filing.held, filing.allClear]
  // Overtaken while planning: this must not count as a try, or the urgent news would wait its turn.
  if (signal.aborted) return updateServer(care)
  const everyMs = filing.pressing ? PRESSING_RETRY_MS : RETRY_MS

  const next = await paced(care, { name: 'server', everyMs, about }, async () => {
    try {
      const shared = await shareCoordinators(care, signal).then(() => true, unlessRefused)
      await fileIfChanged(care, filing, signal)
      await changeState(care, care.db, { behind: !shared })
    } catch (error) {
      if (!signal.aborted) await changeState(care, care.db, { behind: true })
      if (!(error instanceof BackendError)) throw error
    }
  })
  return [next]
}

// A withdrawal may have only the hold's 15 seconds of grace.
const PRESSING_RETRY_MS = 3 * SECOND
// Puts right a clock that was changed, and a server that has forgotten this device.
const REFILE_MS = HOUR

type Filing = {
  coming: ComingAlert[]
  held: Hold[]
  allClear: Pick<Incident, 'id' | 'stage'>[]
  pressing: boolean
}

const confirmed = perCare((): { last?: { about: string; at: Date } } => ({}))

async function planFiling(care: Care): Promise<Filing> {
  // In this order, so that an alert raised meanwhile is in one list or both, and never in neither.
  const coming = await comingAlerts(care)
  const incidents = await listIncidents(care.db)
  const coordinators = await listCoordinators(care.db)
  const { filed } = await readAlertState(care.db, care.now())

  const counting = incidents
    .filter(
      ({ stage, details }) =>
        stage === 'countdown' && recipientsOf(details, coordinators).length > 0
    )
    .map(({ id, kind, dueAt }): Hold => ({
      id,
      kind: kind === 'fall' ? kind : 'help',
      dueMs: +dueAt,
    }))
  const posting = filed.filter((hold) =>
    incidents.some(({ id, stage }) => id === hold.id && stage === 'queued')
  )
  // One that is overdue and was never held is left to the outbox, which gives its original time.
  const held = [...counting, ...coming.map(({ hold }) => hold), ...posting].filter(
    (hold, at, all) =>
      at === all.findIndex(({ id }) => id === hold.id) &&
      (hold.dueMs > +care.now() || filed.some(({ id }) => id === hold.id))
  )
  const owed = incidents.filter(({ allClear }) => allClear === 'owed')
  return {
    coming,
    held,
    allClear: owed.slice(0, 100).map(({ id, stage }) => ({ id, stage })),
    pressing:
      counting.length > 0 ||
      owed.some(({ kind, dueAt }) => isUrgent(kind) && care.now() < after(dueAt, MINUTE)),
  }
}

async function fileIfChanged(care: Care, filing: Filing, signal: AbortSignal): Promise<void> {
  const { shared, sharedAs } = await readAlertState(care.db, care.now())
  const about = JSON.stringify([shared, sharedAs, filing.held, filing.allClear])
  const memory = confirmed(care)
  const at = care.now()
  const { last } = memory
  if (last?.about === about && last.at <= at && at < after(last.at, REFILE_MS)) return

  memory.last = undefined
  // A server that has no coordinators of this device holds nothing for it.
  const response =
    shared === null ? null : await withCoordinators(care, () => file(care, filing, signal), signal)
  await care.db.atomically(async (tx) => {
    for (const { id, stage } of filing.allClear) {
      const incident = await findIncident(tx, id)
      if (incident?.stage === stage) await changeIncident(tx, incident, { allClear: 'given' })
    }
    for (const report of response?.incidents ?? []) await adopt(care, tx, report, filing.coming)
    if (response) await recordStatus(care, tx, response)
    const filed = filing.held.filter((hold) =>
      response?.incidents.every(({ id }) => id !== hold.id)
    )
    await changeState(care, tx, { filed })
  })
  memory.last = { about, at }
}

async function file(
  care: Care,
  filing: Filing,
  signal: AbortSignal,
  above: number = 0
): Promise<HeldAlertsResponse> {
  const revision = Math.max(above, (await readAlertState(care.db, care.now())).revision) + 1
  await updateAlertState(care.db, { revision })
  const held = filing.held.map(({ dueMs, ...hold }) => ({
    ...hold,
    delayMs: dueMs + HOLD_GRACE_MS - +care.now(),
  }))
  const allClear = filing.allClear.map(({ id }) => id)
  const response = await care.api.alerts.hold({ revision, held, allClear }, signal)
  return response.applied ? response : file(care, filing, signal, response.revision)
}

/** Records a hold that ran out before this device raised it, and takes it back if all was well. */
async function adopt(
  care: Care,
  tx: Queries,
  { id, kind, fromHold, ageMs }: Report,
  coming: ComingAlert[]
): Promise<void> {
  if (!fromHold || (kind !== 'missed_doses' && kind !== 'silence') || (await findIncident(tx, id)))
    return
  const expected = coming.find(({ hold }) => hold.id === id)
  const filed = (await readAlertState(tx, care.now())).filed.find((hold) => hold.id === id)
  if (expected && !(filed && isPutOff(filed, coming))) {
    const happenedAt = new Date(expected.hold.dueMs)
    return insertIncident(tx, {
      ...newIncident(id, expected.details, care.now()),
      stage: 'queued',
      happenedAt,
    })
  }
  await insertIncident(tx, {
    ...newIncident(
      id,
      kind === 'silence' ? { kind } : { kind, count: 3, oneRound: false },
      care.now()
    ),
    stage: 'dropped',
    happenedAt: after(care.now(), -ageMs),
    allClear: 'owed',
  })
}

async function changeState(care: Care, db: Queries, change: Partial<AlertState>): Promise<void> {
  const state = await readAlertState(db, care.now())
  if (JSON.stringify({ ...state, ...change }) !== JSON.stringify(state))
    await updateAlertState(db, change)
}

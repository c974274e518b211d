import {
  isUrgent,
  type HeldAlertsRequest,
  type HeldAlertsResponse,
} from '@clementine/contract/alerts'
import { takesAlert } from '@clementine/contract/coordinators'
import { and, eq, inArray } from 'drizzle-orm'
import type { Queries } from '../db/connection'
import { clients, coordinators, heldAlerts, incidents, type HeldAlertRow } from '../db/schema'
import { withClient, type ClientChange } from '../devices/with-client'
import { HttpError } from '../http/errors'
import { cancelJob, clientJobKey, enqueue, type Payloads } from '../jobs/queue'
import type { Services } from '../services'
import { addMs, MINUTE, msBetween } from '../time'
import { allowanceFor } from './allowances'
import { noCoordinator, raise } from './raise'
import { listRecipients } from './recipients'
import { sendAllClear } from './resolve'
import { readDeviceStatus } from './status'
import { heldMessage } from './wording'

export async function replaceHeld(
  change: ClientChange,
  request: HeldAlertsRequest
): Promise<HeldAlertsResponse> {
  const { tx, client, now } = change
  const applied = request.revision > client.heldRevision
  if (applied) {
    if (
      request.held.length > 0 &&
      (await tx.$count(coordinators, eq(coordinators.clientId, client.id))) === 0
    )
      throw noCoordinator()
    await tx
      .update(clients)
      .set({ heldRevision: request.revision })
      .where(eq(clients.id, client.id))
    await sendAllClear(change, request.allClear)
    await hold(change, await nextHeld(change, request))
  }
  const revision = Math.max(request.revision, client.heldRevision)
  return { ...(await readDeviceStatus(tx, client.id, now)), applied, revision }
}

/** Raises what has fallen due. One job a client waits for the earliest, and this is it. */
export async function releaseHeld(
  services: Services,
  { clientId }: Payloads['release_held']
): Promise<void> {
  const { db, limiter, clock } = services
  const allowed = new Set<string>()
  const overLimit = new Set<string>()
  for (const { id, kind, dueAt } of await listHeld(db, clientId)) {
    if (dueAt > clock.now()) break
    const waitMs = await limiter.waitFor(allowanceFor('device', kind), clientId)
    if (waitMs > 0) overLimit.add(id)
    else allowed.add(id)
  }

  await withClient(services, clientId, async (change) => {
    const { tx, client, now } = change
    const recipients = await listRecipients(change)
    const waiting: HeldAlertRow[] = []
    // Read again under the lock: the phone may have moved or withdrawn one just now.
    for (const held of await listHeld(tx, clientId)) {
      const { id, kind, dueAt } = held
      if (dueAt > now || !allowed.has(id)) {
        waiting.push(held)
        continue
      }
      await raise(
        change,
        { id, kind, message: heldMessage(client, held, now), happenedAt: dueAt, fromHold: true },
        recipients.filter((recipient) => takesAlert(recipient, kind))
      )
    }
    await hold(change, waiting, overLimit)
  })
}

/** Makes these the client's only held alerts. Those over the limit are looked at again in a minute. */
export async function hold(
  { tx, client, now }: ClientChange,
  held: HeldAlertRow[],
  overLimit?: Set<string>
): Promise<void> {
  const key = clientJobKey(client.id, 'held')
  await tx.delete(heldAlerts).where(eq(heldAlerts.clientId, client.id))
  if (held.length === 0) return cancelJob(tx, key)
  await tx.insert(heldAlerts).values(held)
  const delays = held.map(({ id, dueAt }) => (overLimit?.has(id) ? MINUTE : msBetween(now, dueAt)))
  await enqueue(tx, {
    task: 'release_held',
    payload: { clientId: client.id },
    key,
    delayMs: Math.min(...delays),
    urgent: true,
  })
}

const MOST_HELD = 200

function listHeld(db: Queries, clientId: string): Promise<HeldAlertRow[]> {
  return db
    .select()
    .from(heldAlerts)
    .where(eq(heldAlerts.clientId, clientId))
    .orderBy(heldAlerts.dueAt)
}

async function nextHeld(
  { tx, client, now }: ClientChange,
  { held, allClear }: HeldAlertsRequest
): Promise<HeldAlertRow[]> {
  const kept = (await listHeld(tx, client.id)).filter(({ kind }) => isUrgent(kind))
  const filed = held.map(({ id, kind, delayMs, oneRound = false }) => ({
    clientId: client.id,
    id,
    kind,
    oneRound,
    dueAt: addMs(now, Math.max(delayMs, 0)),
  }))
  const next = new Map([...kept, ...filed].map((row) => [row.id, row]))
  const gone = await tx
    .select({ id: incidents.id })
    .from(incidents)
    .where(and(eq(incidents.clientId, client.id), inArray(incidents.id, [...next.keys()])))
  for (const id of [...allClear, ...gone.map((incident) => incident.id)]) next.delete(id)
  if (next.size > MOST_HELD)
    throw new HttpError(409, 'too_many_held', `At most ${MOST_HELD} alerts can be held.`)
  return [...next.values()]
}

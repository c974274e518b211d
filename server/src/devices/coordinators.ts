import type { CoordinatorsRequest } from '@clementine/contract/coordinators'
import { and, eq, notInArray } from 'drizzle-orm'
import { hold } from '../alerts/held'
import { forgetUnusedEmails } from '../caregivers/links'
import { isCoordinator } from '../db/joins'
import { clients, coordinators } from '../db/schema'
import { HttpError } from '../http/errors'
import type { ClientChange } from './with-client'

export async function replaceCoordinators(
  change: ClientChange,
  request: CoordinatorsRequest
): Promise<void> {
  const { tx, client } = change
  const own = eq(coordinators.clientId, client.id)
  const before = await tx.select().from(coordinators).where(own)
  const ids = request.coordinators.map(({ id }) => id)
  await tx.delete(coordinators).where(and(own, notInArray(coordinators.id, ids)))

  for (const next of request.coordinators) {
    const last = before.find(({ id }) => id === next.id)
    const row = {
      ...next,
      clientId: client.id,
      name: oneLine(next.name),
      linkEnded: last?.email === next.email && last.linkEnded,
      phoneConfirmed: last?.phone === next.phone && last.phoneConfirmed,
    }
    await tx
      .insert(coordinators)
      .values(row)
      .onConflictDoUpdate({ target: [coordinators.clientId, coordinators.id], set: row })
  }

  const person =
    ids.length > 0
      ? { preferredName: oneLine(request.preferredName), timeZone: knownZone(request.timeZone) }
      : { preferredName: '', timeZone: 'UTC' }
  await tx.update(clients).set(person).where(eq(clients.id, client.id))
  if (ids.length === 0) await hold(change, [])
  await forgetUnusedEmails(tx, before)
}

export async function setLinkEnded(
  { tx, client }: ClientChange,
  coordinatorId: string,
  linkEnded: boolean
): Promise<void> {
  const { rowCount } = await tx
    .update(coordinators)
    .set({ linkEnded })
    .where(isCoordinator(client.id, coordinatorId))
  if (!rowCount) throw new HttpError(404, 'unknown_coordinator', 'There is no such coordinator.')
}

function oneLine(text: string): string {
  return text.replace(/[\p{Cc}\s]+/gu, ' ').trim()
}

// A phone may know a zone that this Node does not. Refusing would leave it with no coordinator,
// whereas a text names the zone that its time is in.
function knownZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone
  } catch {
    return 'UTC'
  }
}

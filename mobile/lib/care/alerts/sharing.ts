import { readAlertState, updateAlertState } from '@/db/alert-state'
import type { Queries } from '@/db/connection'
import { listCoordinators, updateCoordinator } from '@/db/coordinators'
import { readProfile } from '@/db/profiles'
import { BackendError } from '@/lib/ports/transport'
import type { CoordinatorLink, CoordinatorsRequest } from '@clementine/contract/coordinators'
import type { Care } from '../context'

/** All that the server should know of the coordinators. `ended` are those whose link has ended. */
type Roster = { request: CoordinatorsRequest; ended: string[] }

export async function readRoster(care: Care, db: Queries): Promise<Roster> {
  const all = await listCoordinators(db)
  return {
    request: {
      preferredName: (await readProfile(db)).preferredName,
      timeZone: care.region().zone,
      coordinators: all.map(({ linkedAccountId, linkEnded, ...shared }) => shared),
    },
    ended: all.filter(({ linkEnded }) => linkEnded).map(({ id }) => id),
  }
}

/** Sends the roster if it, or this device's identity, has changed. With none ever, sends nothing. */
export async function shareCoordinators(care: Care, signal?: AbortSignal): Promise<void> {
  const { db, api } = care
  const roster = await readRoster(care, db)
  const state = await readAlertState(db, care.now())
  const shared = roster.request.coordinators.length > 0 ? JSON.stringify(roster) : null
  if (state.shared === shared && (!shared || state.sharedAs === (await api.transport.clientId())))
    return

  // A request can arrive though its answer does not, so the doubt is written down first.
  if (state.shared !== '') await updateAlertState(db, { shared: '' })
  let status = await api.alerts.share(roster.request, signal)
  const sharedAs = await api.transport.clientId()
  for (const { id, linkEnded } of status.coordinators) {
    if (!linkEnded && roster.ended.includes(id))
      status = await api.alerts.setLink(id, false, signal)
  }
  await db.atomically(async (tx) => {
    await updateAlertState(tx, { shared, sharedAs })
    await recordLinks(care, tx, status.coordinators)
  })
}

/** Makes a request that needs coordinators, again if the server turns out to have lost them. */
export async function withCoordinators<T>(
  care: Care,
  request: () => Promise<T>,
  signal?: AbortSignal
): Promise<T> {
  try {
    return await request()
  } catch (error) {
    if (!(error instanceof BackendError) || error.code !== 'no_coordinator') throw error
    await updateAlertState(care.db, { shared: '' })
    await shareCoordinators(care, signal)
    return request()
  }
}

/** For work that had better go on with the server's older roster than not at all. */
export function unlessRefused(error: unknown): false {
  if (error instanceof BackendError && error.kind === 'refused') return false
  throw error
}

export async function recordLinks(
  care: Care,
  tx: Queries,
  links: CoordinatorLink[]
): Promise<void> {
  const { shared } = await readAlertState(tx, care.now())
  if (shared !== JSON.stringify(await readRoster(care, tx))) return
  const all = await listCoordinators(tx)
  const own = links.filter((link) => all.some(({ id }) => id === link.id))
  if (own.length !== all.length || own.length !== links.length)
    return updateAlertState(tx, { shared: '' })

  for (const { id, ...link } of links) {
    const same = all.some(
      (saved) =>
        saved.id === id &&
        saved.linkEnded === link.linkEnded &&
        saved.linkedAccountId === link.linkedAccountId
    )
    if (!same) await updateCoordinator(tx, id, link)
  }
}

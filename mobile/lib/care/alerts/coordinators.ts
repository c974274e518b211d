import { insertCoordinator, listCoordinators, updateCoordinator } from '@/db/coordinators'
import type { CoordinatorDetails } from '@/lib/rules/alerts/coordinator-form'
import { MAX_COORDINATORS } from '@clementine/contract/coordinators'
import type { Care } from '../context'
import { raiseAlert } from './raise'
import { shareCoordinators } from './sharing'

/** Saves on the device, so it works offline. The routines pass it on to the server. */
export function saveCoordinator(
  care: Care,
  details: CoordinatorDetails,
  id: string = care.newId()
): Promise<void> {
  return care.db.atomically(async (tx) => {
    const all = await listCoordinators(tx)
    const saved = all.find((coordinator) => coordinator.id === id)
    if (saved)
      return updateCoordinator(tx, id, {
        ...details,
        ...(saved.email !== details.email && UNLINKED),
      })
    if (all.length >= MAX_COORDINATORS) throw new Error('There is no room for another coordinator')
    await insertCoordinator(tx, { ...details, ...UNLINKED, id })
  })
}

export async function sendTestAlert(care: Care, coordinatorId: string): Promise<void> {
  await care.db.atomically((tx) => raiseAlert(care, tx, { kind: 'test', coordinatorId }))
}

/** They can no longer sign in to see this client. Texts go on. */
export function endLink(care: Care, id: string): Promise<void> {
  return updateCoordinator(care.db, id, { linkedAccountId: null, linkEnded: true })
}

/** Needs the server, and rejects without it. */
export async function allowLink(care: Care, id: string): Promise<void> {
  await shareCoordinators(care)
  const { coordinators } = await care.api.alerts.setLink(id, true)
  await updateCoordinator(care.db, id, coordinators.find((link) => link.id === id) ?? UNLINKED)
}

const UNLINKED = { linkedAccountId: null, linkEnded: false }

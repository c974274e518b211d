import { insertCoordinator, listCoordinators, updateCoordinator } from '@/db/coordinators'
import type { CoordinatorDetails } from '@/lib/rules/alerts/coordinator-form'
import { MAX_COORDINATORS } from '@clementine/contract/coordinators'
import type { Care } from '../context'
import { raiseAlert } from './raise'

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

const UNLINKED = { linkedAccountId: null, linkEnded: false }

import type { ClientApi } from '@/lib/ports/client'
import type { KeyValueStore } from '@/lib/ports/device'
import { BackendError, CREDENTIAL_KEY } from '@/lib/ports/transport'
import { deviceCredential } from '@clementine/contract/devices'
import { matchCalendar } from '../calendar-copy'
import type { Care } from '../context'
import { revokeMailAccess } from '../mail/account'

/** Empties the device, but for the credential that `finishWipe` needs. Routines must have stopped. */
export async function wipeDevice(care: Care): Promise<void> {
  const { secrets, preferences, scheduler, database, files } = care.adapters
  care.api.transport.retire()
  await scheduler.cancelAll()
  // Neither a calendar that is now out of reach nor a mail provider may stand in the way.
  await Promise.allSettled([matchCalendar(care, false), revokeMailAccess(care)])

  const credential = await secrets.get(CREDENTIAL_KEY)
  if (credential) await secrets.set(OWED + care.newId(), credential)
  await secrets.remove(CREDENTIAL_KEY)
  await database.destroy()
  files.tidy()
  for (const key of await secrets.keys()) if (!key.startsWith(OWED)) await secrets.remove(key)
  for (const key of await preferences.keys()) await preferences.remove(key)
}

/** Clears the server of every wipe that it has not heard of. False while it cannot be reached. */
export async function finishWipe(secrets: KeyValueStore, client: ClientApi): Promise<boolean> {
  try {
    for (const key of (await secrets.keys()).filter((each) => each.startsWith(OWED))) {
      const credential = await secrets.get(key)
      if (credential) await client.erase(deviceCredential.parse(JSON.parse(credential)))
      await secrets.remove(key)
    }
    return true
  } catch (error) {
    if (error instanceof BackendError) return false
    throw error
  }
}

/** Whether a wipe now would leave something on the server for a while. */
export async function wipeWouldWait(care: Care): Promise<boolean> {
  return (
    (await care.adapters.secrets.get(CREDENTIAL_KEY)) !== null &&
    !(await care.api.client.isReachable())
  )
}

const OWED = 'erase-'

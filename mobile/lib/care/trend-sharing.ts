import { listCoordinators } from '@/db/coordinators'
import { readProfile } from '@/db/profiles'
import { toLocal } from '@/lib/rules/local-time'
import { recentCheckIns } from './check-ins'
import { perCare, type Care } from './context'

/** Makes the server's copy of the scores agree with the client's choice. */
export async function shareTrends(care: Care): Promise<void> {
  const { preferences } = care.adapters
  const sent = lastSent(care)
  const wanted =
    (await readProfile(care.db)).shareTrends && (await listCoordinators(care.db)).length > 0
  if (!wanted) {
    if (!(await preferences.get(ON_SERVER))) return
    sent.copy = null
    await care.api.client.withdrawTrends()
    return preferences.remove(ON_SERVER)
  }
  const recent = await recentCheckIns(care, toLocal(care.now(), care.region().zone).date)
  const points = recent.map(({ date, pain, mood }) => ({ date, pain, mood }))
  const copy = JSON.stringify([await care.api.transport.clientId(), points])
  if (copy === sent.copy) return
  // Noted first, because a request that times out may still have arrived.
  sent.copy = null
  await preferences.set(ON_SERVER, 'yes')
  await care.api.client.putTrends(points)
  sent.copy = copy
}

const ON_SERVER = 'trends-on-server'
const lastSent = perCare((): { copy: string | null } => ({ copy: null }))

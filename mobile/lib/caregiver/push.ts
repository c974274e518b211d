import type { Adapters } from '@/lib/ports'
import { BackendError } from '@/lib/ports/transport'
import { sessionInfo } from '@clementine/contract/auth'
import { z } from 'zod'
import type { CaregiverSession } from './session'

export type PushState = 'on' | 'off' | 'blocked' | 'unavailable' | 'failed'
export type Account = { email: string; push: PushState }

/**
 * Turns push on or off. With no wish given it renews what was chosen, since a token changes and a
 * permission is withdrawn without a word, and the switch must not say "on" when nothing would come.
 */
export async function settlePush(
  { call }: CaregiverSession,
  { push, permissions }: Pick<Adapters, 'push' | 'permissions'>,
  wish?: boolean
): Promise<Account> {
  // First of all, because Safari asks only straight after a tap.
  const permission = await permissions[wish ? 'request' : 'check']('notifications')
  const { email, pushOn, webPushKey } = await call({
    method: 'GET',
    path: '/auth/session',
    response: sessionInfo,
  })

  async function turnOn(): Promise<PushState> {
    if (permission !== 'granted') return 'blocked'
    try {
      const body = await push.subscribe(webPushKey)
      await call({ method: 'PUT', path: '/auth/push', body, response: z.void() })
      return 'on'
    } catch (error) {
      if (error instanceof BackendError) throw error
      // A browser refuses a new key for as long as it holds a subscription under the old one.
      if (wish) await push.unsubscribe().catch(() => undefined)
      return 'failed'
    }
  }

  if (!push.isAvailable(webPushKey)) return { email, push: 'unavailable' }
  if (wish ?? pushOn) return { email, push: await turnOn() }
  if (pushOn) await call({ method: 'DELETE', path: '/auth/push', response: z.void() })
  return { email, push: 'off' }
}

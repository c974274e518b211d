import type { Adapters } from '@/lib/ports'
import { BackendError, type BackendRequest, type Transport } from '@/lib/ports/transport'
import { tokenPair, type LoginRequest, type TokenPair } from '@clementine/contract/auth'
import { z, type ZodType } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** `ended` is signed out without having asked to be. */
type SessionState = 'opening' | 'signed-in' | 'signed-out' | 'ended'

type Call<T> = Omit<BackendRequest<T>, 'sends' | 'auth'>

export type CaregiverSession = {
  state: StoreApi<SessionState>
  resume(): Promise<void>
  requestCode(email: string): Promise<void>
  signIn(login: LoginRequest): Promise<void>
  signOut(): Promise<void>
  /** A 401 gets one refresh and one more try, and then ends the session. */
  call<T>(request: Call<T>): Promise<T>
}

export function createCaregiverSession(
  transport: Transport,
  { secrets, push, exclusively }: Pick<Adapters, 'secrets' | 'push' | 'exclusively'>
): CaregiverSession {
  const state = createStore<SessionState>(() => 'opening')
  let refreshing: Promise<TokenPair> | null = null

  function post<T>(path: string, body: object, response: ZodType<T>): Promise<T> {
    return transport.json({ sends: null, auth: 'none', method: 'POST', path, body, response })
  }

  async function stored(): Promise<TokenPair> {
    const json = await secrets.get(TOKENS_KEY)
    if (!json) throw new BackendError('refused', 401)
    return tokenPair.parse(JSON.parse(json))
  }

  // A refresh token that is used twice ends the session, so requests and windows share one refresh.
  function refresh(rejected: TokenPair): Promise<TokenPair> {
    refreshing ??= exclusively(async () => {
      const { refreshToken, accessToken } = await stored()
      if (refreshToken !== rejected.refreshToken) return { refreshToken, accessToken }
      const fresh = await post('/auth/refresh', { refreshToken }, tokenPair)
      await secrets.set(TOKENS_KEY, JSON.stringify(fresh))
      return fresh
    }).finally(() => (refreshing = null))
    return refreshing
  }

  return {
    state,
    async resume() {
      const tokens = await stored().catch(() => null)
      state.setState(tokens ? 'signed-in' : 'signed-out', true)
    },
    requestCode: (email) => post('/auth/code', { email }, z.void()),
    async signIn(login) {
      await secrets.set(TOKENS_KEY, JSON.stringify(await post('/auth/login', login, tokenPair)))
      state.setState('signed-in', true)
    },
    async signOut() {
      await refreshing?.catch(() => null)
      const tokens = await stored().catch(() => null)
      await secrets.remove(TOKENS_KEY)
      state.setState('signed-out', true)
      // Offline the server cannot be told, but this device then holds nothing that it would accept.
      await Promise.allSettled([
        tokens && post('/auth/logout', { refreshToken: tokens.refreshToken }, z.void()),
        push.unsubscribe(),
      ])
    },
    async call<T>(request: Call<T>) {
      const send = ({ accessToken }: TokenPair): Promise<T> =>
        transport.json({ ...request, sends: null, auth: { bearer: accessToken } })
      try {
        const tokens = await stored()
        return await send(tokens).catch(async (error: unknown) => {
          if (!hasStatus(error, 401)) throw error
          return send(await refresh(tokens))
        })
      } catch (error) {
        if (hasStatus(error, 401) && state.getState() === 'signed-in') {
          state.setState('ended', true)
          await secrets.remove(TOKENS_KEY)
        }
        throw error
      }
    },
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof BackendError && error.status === status
}

const TOKENS_KEY = 'caregiver-tokens'

import type { SentKind } from '@/db/schema/core'
import type { KeyValueStore } from '@/lib/ports/device'
import {
  BackendError,
  CREDENTIAL_KEY,
  type BackendRequest,
  type Transport,
} from '@/lib/ports/transport'
import { deviceCredential, type DeviceCredential } from '@clementine/contract/devices'
import { exchangeJson, exchangeLines } from './http'

export function createTransport(
  serverUrl: string,
  secrets: KeyValueStore,
  onSend: (kind: SentKind) => void
): Transport {
  const url = (path: string): string => serverUrl.replace(/\/+$/, '') + path
  let retired = false
  let turn: Promise<unknown> = Promise.resolve()

  // Callers take turns, so that requests that start together share one registration.
  function credential(rejectedToken?: string): Promise<DeviceCredential> {
    const result = turn.then(async () => {
      const stored = await secrets.get(CREDENTIAL_KEY)
      const known = stored ? deviceCredential.parse(JSON.parse(stored)) : null
      if (known && known.token !== rejectedToken) return known
      if (retired) throw new BackendError('aborted')
      const fresh = await json({
        sends: 'housekeeping',
        method: 'POST',
        path: '/devices',
        auth: 'none',
        response: deviceCredential,
      })
      await secrets.set(CREDENTIAL_KEY, JSON.stringify(fresh))
      return fresh
    })
    // A failure reaches everyone already waiting, who would otherwise each time out in a row.
    turn = result
    result.catch(() => {
      if (turn === result) turn = Promise.resolve()
    })
    return result
  }

  async function authorised<T>(
    { auth = 'device', sends }: BackendRequest<unknown>,
    exchange: (token?: string) => Promise<T>
  ): Promise<T> {
    const send = (token?: string): Promise<T> => {
      if (sends) onSend(sends)
      return exchange(token)
    }
    if (auth !== 'device') return send(auth === 'none' ? undefined : auth.bearer)
    const { token } = await credential()
    try {
      return await send(token)
    } catch (error) {
      if (!(error instanceof BackendError) || error.code !== 'unknown_device') throw error
      return send((await credential(token)).token)
    }
  }

  function json<T>(request: BackendRequest<T>): Promise<T> {
    return authorised(request, (token) => exchangeJson(url(request.path), request, token))
  }

  async function* lines<T>(request: BackendRequest<T>): AsyncIterable<T> {
    yield* await authorised(request, (token) => exchangeLines(url(request.path), request, token))
  }

  return {
    json,
    lines,
    url,
    retire: () => void (retired = true),
    clientId: async () => (await credential()).clientId,
  }
}

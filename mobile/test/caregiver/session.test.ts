import { loadSettings } from '@/lib/care/settings'
import { settlePush } from '@/lib/caregiver/push'
import { openAppAs } from '@/lib/caregiver/role'
import { createCaregiverSession } from '@/lib/caregiver/session'
import { describeWhen } from '@/lib/caregiver/wording'
import type { PermissionState } from '@/lib/ports/device'
import { BackendError, type BackendRequest, type Transport } from '@/lib/ports/transport'
import { describe, expect, test, vi } from 'vitest'
import { z } from 'zod'
import { memoryStore } from '../helpers/care'

async function signedIn() {
  const server = {
    issued: 1,
    expired: false,
    revoked: false,
    unreachable: '',
    pushTo: null as unknown,
    paths: [] as string[],
  }
  const tokens = () => ({
    accessToken: `access-${server.issued}`,
    refreshToken: `refresh-${server.issued}`,
  })
  async function json({ method, path, body, auth }: BackendRequest<unknown>) {
    server.paths.push(path)
    if (path === server.unreachable) throw new BackendError('offline')
    if (path === '/auth/login') return tokens()
    if (path === '/auth/refresh') {
      server.revoked ||= (body as { refreshToken: string }).refreshToken !== tokens().refreshToken
      if (server.revoked) throw new BackendError('refused', 401)
      Object.assign(server, { issued: server.issued + 1, expired: false })
      return tokens()
    }
    if (server.expired || (auth as { bearer: string }).bearer !== tokens().accessToken)
      throw new BackendError('refused', 401)
    if (path === '/auth/push') server.pushTo = method === 'PUT' ? body : null
    return { email: 'ana@example.com', pushOn: server.pushTo !== null, webPushKey: null }
  }

  let turn: Promise<unknown> = Promise.resolve()
  const phone = { token: 'first', permission: 'granted' as PermissionState }
  const adapters = {
    secrets: memoryStore(),
    permissions: {
      check: async () => phone.permission,
      request: async () => phone.permission,
      openSettings: null,
    },
    push: {
      isAvailable: () => true,
      subscribe: vi.fn(async () => ({ service: 'fcm' as const, token: phone.token })),
      unsubscribe: vi.fn(async () => undefined),
    },
    exclusively: <T>(work: () => Promise<T>) => (turn = turn.then(work, work)),
  }
  const openWindow = () => createCaregiverSession({ json } as Transport, adapters)
  const session = openWindow()
  await session.signIn({ email: 'ana@example.com', code: '123456' })
  const ask = (from = session) =>
    from.call({ method: 'GET', path: '/clients', response: z.unknown() })
  const refreshes = () => server.paths.filter((path) => path === '/auth/refresh').length
  return { server, phone, adapters, session, openWindow, ask, refreshes }
}

describe('the session', () => {
  test('requests and windows that get a 401 together share one refresh', async () => {
    const { server, session, openWindow, ask, refreshes } = await signedIn()
    server.expired = true
    await Promise.all([ask(), ask(), ask(), ask(openWindow())])
    expect([refreshes(), session.state.getState()]).toEqual([1, 'signed-in'])
  })

  test('a refused refresh is tried once, and leads back to sign-in', async () => {
    const { server, session, adapters, ask, refreshes } = await signedIn()
    Object.assign(server, { expired: true, revoked: true })
    await Promise.allSettled([ask(), ask()])
    expect([refreshes(), session.state.getState(), await adapters.secrets.keys()]).toEqual([
      1,
      'ended',
      [],
    ])
  })

  test('losing the network during a refresh signs nobody out', async () => {
    const { server, session, ask } = await signedIn()
    Object.assign(server, { expired: true, unreachable: '/auth/refresh' })
    await expect(ask()).rejects.toMatchObject({ kind: 'offline' })
    server.unreachable = ''
    await ask()
    expect(session.state.getState()).toBe('signed-in')
  })

  test('signing out offline still removes the tokens and stops push', async () => {
    const { server, session, adapters } = await signedIn()
    server.unreachable = '/auth/logout'
    await session.signOut()
    expect([session.state.getState(), await adapters.secrets.keys()]).toEqual(['signed-out', []])
    expect(adapters.push.unsubscribe).toHaveBeenCalled()
  })
})

test('push follows a changed token, and is never shown as on when nothing would come', async () => {
  const { server, phone, session, adapters } = await signedIn()
  const settle = async (wish?: boolean) => (await settlePush(session, adapters, wish)).push
  expect([await settle(), await settle(true)]).toEqual(['off', 'on'])
  phone.token = 'second'
  expect([await settle(), server.pushTo]).toEqual(['on', { service: 'fcm', token: 'second' }])
  adapters.push.subscribe.mockRejectedValueOnce(new Error('No push service'))
  expect(await settle()).toBe('failed')
  phone.permission = 'blocked'
  expect(await settle()).toBe('blocked')
  expect([await settle(false), server.pushTo]).toEqual(['off', null])
})

test('the app opens on the caregiver view only where no setup has begun, even in another tab', async () => {
  const preferences = memoryStore()
  const saved = async () => (await loadSettings(preferences)).state.getState()
  const caregiverTab = await loadSettings(preferences)
  await openAppAs('caregiver', preferences, caregiverTab.update)
  expect((await saved()).role).toBe('caregiver')
  await openAppAs('client', preferences, caregiverTab.update)

  await (await loadSettings(preferences)).update({ setupStep: 5 })
  await openAppAs('caregiver', preferences, caregiverTab.update)
  expect(await saved()).toMatchObject({ role: 'client', setupStep: 5 })
})

test.each([
  ['2027-01-08T03:30:20Z', 'Europe/London', "Just now · today at 22:30, Rose's time"],
  ['2027-01-08T02:15:00Z', 'America/Toronto', '75 minutes ago · today at 21:15'],
  ['2027-01-07T01:00:00Z', 'America/New_York', '26 hours ago · yesterday at 20:00'],
])('%s is given in the client’s zone to a caregiver in %s', (instant, zone, words) => {
  const rose = { id: '', name: 'Rose', timeZone: 'America/New_York' }
  const region = { zone, locale: 'en-GB', country: 'GB' }
  expect(describeWhen(new Date(instant), new Date('2027-01-08T03:30:00Z'), rose, region)).toBe(
    words
  )
})

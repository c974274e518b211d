import {
  deviceStatus,
  heldAlertsResponse,
  type AlertDetails,
  type HeldAlert,
} from '@clementine/contract/alerts'
import { tokenPair } from '@clementine/contract/auth'
import { alertList } from '@clementine/contract/caregiver'
import type { SharedCoordinator } from '@clementine/contract/coordinators'
import { randomUUID } from 'node:crypto'
import type { NoticeKind } from '../../src/adapters/gateway/types'
import type { TestServer } from './server'

let made = 0

/** Each has its own number and email, so that tests can share a server. */
export function coordinator(name: string, choices: Partial<SharedCoordinator> = {}) {
  made += 1
  return {
    id: randomUUID(),
    name,
    phone: `+1202555${String(made).padStart(4, '0')}`,
    email: `${name.toLowerCase()}${made}@example.com`,
    alertFalls: true,
    alertCheckins: true,
    alertMissedDoses: true,
    alertSilence: true,
    ...choices,
  } as SharedCoordinator & { email: string }
}

export async function addClient(
  server: TestServer,
  coordinators: SharedCoordinator[],
  preferredName = 'Rose'
) {
  const { clientId, token } = await server.register()
  let revision = 0
  const call = async (method: string, path: string, body?: unknown) => {
    const response = await server.request(method, path, { token, body })
    await server.settle()
    return response
  }
  const sync = (all: SharedCoordinator[], timeZone = 'America/New_York') =>
    call('PUT', '/device/coordinators', { preferredName, timeZone, coordinators: all })
  await sync(coordinators)
  return {
    clientId,
    token,
    call,
    sync,
    post: (details: AlertDetails, id: string = randomUUID(), ageMs = 0) =>
      call('POST', '/alerts', { id, ageMs, details }),
    async hold(held: HeldAlert[], allClear: string[] = [], at = ++revision) {
      const { body } = await call('PUT', '/device/held-alerts', { revision: at, held, allClear })
      return heldAlertsResponse.parse(body)
    },
    status: async () => deviceStatus.parse((await call('GET', '/device/status')).body),
  }
}

export async function mailedCode(server: TestServer, email: string) {
  await server.request('POST', '/auth/code', { body: { email } })
  await server.settle()
  return server.mailer.codeFor(email)!
}

export async function signIn(server: TestServer, email: string) {
  const code = await mailedCode(server, email)
  const tokens = tokenPair.parse(
    (await server.request('POST', '/auth/login', { body: { email, code } })).body
  )
  const call = (method: string, path: string, body?: unknown) =>
    server.request(method, path, { token: tokens.accessToken, body })
  return {
    ...tokens,
    call,
    alerts: async (query = 'status=open') =>
      alertList.parse((await call('GET', `/alerts?${query}`)).body),
    turnOnPush: (token: string = randomUUID()) =>
      call('PUT', '/auth/push', { service: 'fcm', token }),
  }
}

export function textsTo(server: TestServer, { phone }: { phone: string }, kind?: NoticeKind) {
  return server.gateway
    .texts(kind)
    .filter(({ address }) => address === phone)
    .map(({ text }) => text)
}

export function pushesTo(server: TestServer, { id }: { id: string }) {
  return server.gateway.pushes().filter(({ coordinatorId }) => coordinatorId === id)
}

export function linkIn(text: string) {
  return new URL(/http\S+$/.exec(text)![0]).pathname
}

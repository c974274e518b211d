import { errorResponse } from '@clementine/contract/errors'
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose'
import { afterAll, describe, expect, test } from 'vitest'
import { MINUTE } from '../src/time'
import { addClient, coordinator, linkIn, signIn, textsTo } from './helpers/people'
import { startTestServer } from './helpers/server'

const server = await startTestServer()
afterAll(server.close)

const [ana, ben, eve] = [coordinator('Anastasia'), coordinator('Benedict'), coordinator('Eve')]
const rose = await addClient(server, [ana, ben], 'Rosalind')
const tom = await addClient(server, [eve], 'Tom')
const expired = await signIn(server, ana.email)
await server.pass(11 * MINUTE)
await rose.call('PUT', '/device/checkin-trends', {
  points: [{ date: '2027-01-02', pain: 8, mood: 2 }],
})
await rose.post({ kind: 'checkin', reasons: ['pain'] }, 'shared-id')
await rose.hold([{ id: 'held-id', kind: 'silence', delayMs: 60 * MINUTE }])
const [linked, revoked, unlinked] = [
  await signIn(server, ana.email),
  await signIn(server, ben.email),
  await signIn(server, eve.email),
]
const [bensAlert] = (await revoked.alerts()).alerts
await rose.call('DELETE', `/device/coordinators/${ben.id}/link`)

const claims = decodeJwt(linked.accessToken)
const callers = {
  'no token': undefined,
  'an expired token': expired.accessToken,
  'an unsigned token': new UnsecuredJWT(claims).encode(),
  'a forged token': await new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .sign(new Uint8Array(32)),
  'an unlinked caregiver': unlinked.accessToken,
  'a revoked link': revoked.accessToken,
  'another device': tom.token,
}

// Each request aims at Rosalind's records wherever the route lets it name any. The statuses are for
// a missing or bad token, for a caregiver with no link to her, and for another device.
type Row = [
  route: string,
  statuses: [number, number, number],
  aim?: { id?: string; query?: string; body?: object },
]
const table: Row[] = [
  ['GET /device/status', [401, 401, 200]],
  ['PUT /device/coordinators/:id/link', [401, 401, 404], { id: ben.id }],
  ['DELETE /device/coordinators/:id/link', [401, 401, 404], { id: ana.id }],
  [
    'PUT /device/coordinators',
    [401, 401, 200],
    {
      body: {
        preferredName: 'Tom',
        timeZone: 'UTC',
        coordinators: [{ ...eve, id: ana.id, clientId: rose.clientId }],
      },
    },
  ],
  [
    'POST /alerts',
    [401, 401, 201],
    { body: { id: 'shared-id', clientId: rose.clientId, ageMs: 0, details: { kind: 'silence' } } },
  ],
  [
    'PUT /device/held-alerts',
    [401, 401, 200],
    { body: { revision: 99, held: [], allClear: ['shared-id', 'held-id'] } },
  ],
  ['PUT /device/checkin-trends', [401, 401, 204], { body: { points: [] } }],
  ['DELETE /device/checkin-trends', [401, 401, 204]],
  ['DELETE /clients/:id/alerts', [401, 401, 403], { id: rose.clientId }],
  ['GET /clients', [401, 200, 401]],
  ['GET /alerts', [401, 200, 401], { query: '?status=open' }],
  ['GET /alerts', [401, 200, 401], { query: `?status=closed&after=${bensAlert.id}` }],
  ['GET /alerts', [401, 403, 401], { query: `?clientId=${rose.clientId}` }],
  ['POST /alerts/:id/ack', [401, 403, 401], { id: bensAlert.id }],
  ['GET /clients/:id/checkin-trends', [401, 403, 401], { id: rose.clientId }],
  ['DELETE /clients/:id/link', [401, 403, 401], { id: rose.clientId }],
  ['GET /auth/session', [401, 200, 401]],
  ['PUT /auth/push', [401, 204, 401], { body: { service: 'apns', token: 'abc' } }],
  ['DELETE /auth/push', [401, 204, 401]],
  ['POST /auth/code', [204, 204, 204], { body: { email: '' } }],
  ['POST /auth/login', [401, 401, 401], { body: { email: ana.email, code: '000000' } }],
  [
    'POST /auth/refresh',
    [401, 401, 401],
    { body: { refreshToken: linked.accessToken.slice(0, 43) } },
  ],
  ['POST /auth/logout', [204, 204, 204], { body: { refreshToken: 'unknown' } }],
  ['GET /a/:token', [404, 404, 404], { id: bensAlert.id }],
  ['POST /a/:token', [404, 404, 404], { id: bensAlert.id }],
  ['GET /health', [200, 200, 200]],
  ['POST /devices', [201, 201, 201]],
  ['POST /drugs/search', [400, 400, 400], { body: {} }],
  ['GET /assistant/options', [401, 401, 200]],
  ['GET /mail/providers', [401, 401, 200]],
  ['GET /mail/callback', [400, 400, 400]],
  ...[
    ...['chat', 'facts'].map((name) => `assistant/${name}`),
    ...[
      'sign-in',
      'token',
      'refresh',
      'revoke',
      'unread',
      'read',
      'mark-read',
      'send',
      'send-status',
    ].map((name) => `mail/${name}`),
  ].map((path): Row => [`POST /${path}`, [401, 401, 400], { body: {} }]),
]

const secrets = [
  'Rosalind',
  'Anastasia',
  ana.phone,
  ben.phone,
  ana.email,
  rose.clientId,
  rose.token,
  'high pain',
  '2027-01-02',
]

async function rosalindsRows() {
  const rows = Object.values(await server.dump())
    .flat()
    .map((row) => JSON.stringify(row))
  return rows.filter((row) => row.includes(rose.clientId)).sort()
}

test('the table has every route', () => {
  type Layer = { route?: { path: string; methods: object }; handle: { stack?: Layer[] } }
  const routesOf = ({ route, handle }: Layer): string[] =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : (handle.stack?.flatMap(routesOf) ?? [])
  const served = (server.current().app.router.stack as unknown as Layer[]).flatMap(routesOf)
  expect(new Set(table.map(([route]) => route))).toEqual(new Set(served))
})

test.each(Object.keys(callers) as (keyof typeof callers)[])(
  '%s learns and changes nothing',
  async (caller) => {
    const column = caller.endsWith('token') ? 0 : caller === 'another device' ? 2 : 1
    const before = await rosalindsRows()
    for (const [route, statuses, { id = '', query = '', body } = {}] of table) {
      const [method, path] = route.split(' ')
      const own =
        path === '/auth/code' ? { email: `${caller.replaceAll(' ', '.')}@example.com` } : body
      const { status, text } = await server.request(method, path.replace(/:\w+/, id) + query, {
        token: callers[caller],
        body: own,
      })
      expect.soft(status, route + query).toBe(statuses[column])
      expect
        .soft(
          secrets.filter((secret) => text.includes(secret)),
          route
        )
        .toEqual([])
    }
    await server.settle()
    expect(await rosalindsRows()).toEqual(before)
  }
)

test('a linked caregiver does see what the others must not', async () => {
  const paths = ['/clients', '/alerts?status=open', `/clients/${rose.clientId}/checkin-trends`]
  const seen = (await Promise.all(paths.map((path) => linked.call('GET', path))))
    .map(({ text }) => text)
    .join()
  expect(secrets.filter((secret) => seen.includes(secret))).toEqual([
    'Rosalind',
    rose.clientId,
    'high pain',
    '2027-01-02',
  ])
})

describe('a bad body gets a clear refusal that does not repeat it', () => {
  test.each([
    ['cut short', '{"name": "Rosalind', 'application/json', 400, 'malformed'],
    ['of the wrong shape', '["Rosalind"]', 'application/json', 400, 'invalid_request'],
    ['not JSON', 'name=Rosalind', 'text/plain', 400, 'invalid_request'],
    ['in an unknown charset', '{}', 'application/json; charset=Rosalind', 415, 'malformed'],
    [
      'oversized',
      JSON.stringify({ name: 'Rosalind'.repeat(20_000) }),
      'application/json',
      413,
      'too_large',
    ],
  ])('%s', async (_, body, type, status, code) => {
    for (const [route] of table.filter(([, , aim]) => aim?.body)) {
      const [method, path] = route.split(' ')
      const token = path.startsWith('/auth') ? linked.accessToken : rose.token
      const response = await fetch(server.url + path, {
        method,
        body,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': type },
      })
      const refusal = errorResponse.parse(await response.json())
      expect.soft([response.status, refusal.code], route).toEqual([status, code])
      expect.soft(refusal.message).not.toMatch(/rosalind/i)
    }
  })

  test('it names the field, and a bad address is refused too', async () => {
    expect((await rose.sync([{ ...ana, phone: '555 0100' }])).body.message).toContain(
      'coordinators.0.phone'
    )
    expect((await rose.sync([ana, ben, eve, coordinator('Dan')])).status).toBe(400)
    for (const path of [
      '/clients/%E0%A4/checkin-trends',
      '/clients/%00/checkin-trends',
      '/alerts?status=all',
    ])
      expect((await linked.call('GET', path)).status, path).toBe(400)
  })
})

test('the logs hold no personal text, id or link', async () => {
  const link = linkIn(textsTo(server, ana)[0])
  await server.request('GET', link)
  await server.settle()
  const logged = server.logs.join()
  expect(logged).toContain('/a/:token')
  expect([...secrets, link].filter((secret) => logged.includes(secret))).toEqual([])
})

import { afterAll, expect, test } from 'vitest'
import { allowanceFor } from '../../src/alerts/allowances'
import type { Allowance } from '../../src/limiter'
import { MINUTE } from '../../src/time'
import { addClient, coordinator, linkIn, textsTo } from '../helpers/people'
import { startTestServer } from '../helpers/server'

const server = await startTestServer({ env: { TRUSTED_PROXIES: '1' } })
afterAll(server.close)
const { limiter, db } = server.current().services

const useUp = (allowance: Allowance, subject: string) =>
  Promise.all(Array.from({ length: allowance.points }, () => limiter.waitFor(allowance, subject)))
const from = (address: string) => ({ 'X-Forwarded-For': address })

test('registration is limited by address, and by network for IPv6', async () => {
  const register = (address: string) =>
    server.request('POST', '/devices', { headers: from(address) })
  for (let host = 1; host <= 100; host++)
    expect((await register(`2001:db8::${host}`)).status).toBe(201)
  const refused = await register('2001:db8::ffff')
  expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } })
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0)
  expect((await register('2001:db8:0:1::1')).status).toBe(201)
})

test('a device over its limit can still retry, fall and call for help, and its held alert waits', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  await rose.post({ kind: 'silence' }, 'first')
  await useUp(allowanceFor('device', 'test'), rose.clientId)
  expect((await rose.post({ kind: 'checkin', reasons: ['pain'] })).status).toBe(429)
  expect((await rose.post({ kind: 'silence' }, 'first')).status).toBe(200)
  expect((await rose.post({ kind: 'help' })).status).toBe(201)

  await rose.hold([
    { id: 'doses', kind: 'missed_doses', delayMs: 0 },
    { id: 'fall', kind: 'fall', delayMs: 0 },
  ])
  expect([
    textsTo(server, ana, 'missed_doses').length,
    textsTo(server, ana, 'fall').length,
  ]).toEqual([0, 1])
  await limiter.forget(db, rose.clientId)
  await server.pass(MINUTE)
  expect(textsTo(server, ana, 'missed_doses')).toHaveLength(1)
})

test('alerts are limited by address, apart from falls and help', async () => {
  const { token } = await addClient(server, [coordinator('Ana')])
  const post = (kind: string) =>
    server.request('POST', '/alerts', {
      token,
      headers: from('192.0.2.7'),
      body: { id: kind, ageMs: 0, details: { kind } },
    })
  await useUp(allowanceFor('address', 'silence'), '192.0.2.7')
  expect([(await post('silence')).status, (await post('fall')).status]).toEqual([429, 201])
})

test('texts to one number are limited across devices, and wait rather than being lost', async () => {
  const [ana, ben] = [coordinator('Ana'), coordinator('Ben')]
  const rose = await addClient(server, [ana, ben])
  await useUp(allowanceFor('phone', 'test'), ana.phone)
  await rose.post({ kind: 'silence' })
  await rose.post({ kind: 'fall' })
  expect(textsTo(server, ana)).toEqual([expect.stringMatching(/^URGENT/)])
  expect(textsTo(server, ben)).toHaveLength(2)
  await limiter.forget(db, ana.phone)
  await server.pass(MINUTE)
  expect(textsTo(server, ana, 'silence')).toHaveLength(1)
})

test('a stranger cannot use up the allowance of a number that has answered this client', async () => {
  const ana = coordinator('Ana')
  const [rose, stranger] = [
    await addClient(server, [ana]),
    await addClient(server, [ana], 'Stranger'),
  ]
  await rose.post({ kind: 'test', coordinatorId: ana.id })
  await server.request('POST', linkIn(textsTo(server, ana)[0]))
  await useUp(allowanceFor('phone', 'help'), ana.phone)
  await stranger.post({ kind: 'help' })
  await rose.post({ kind: 'help' })
  expect(textsTo(server, ana, 'help')).toEqual([expect.stringContaining('Rose')])
})

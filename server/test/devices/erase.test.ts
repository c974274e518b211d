import { afterAll, expect, test } from 'vitest'
import { DAY, HOUR, MINUTE } from '../../src/time'
import { addClient, coordinator, mailedCode, pushesTo, signIn, textsTo } from '../helpers/people'
import { startTestServer } from '../helpers/server'

const server = await startTestServer()
afterAll(server.close)

test('Delete everything leaves no row or job once the last message has gone', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  await (await signIn(server, ana.email)).turnOnPush()
  await mailedCode(server, ana.email)
  await rose.call('PUT', '/device/checkin-trends', {
    points: [{ date: '2027-01-07', pain: 1, mood: 4 }],
  })
  await rose.hold([{ id: 'quiet', kind: 'silence', delayMs: HOUR }])
  server.gateway.failing = true
  await rose.post({ kind: 'fall' })

  const erase = () => rose.call('DELETE', `/clients/${rose.clientId}/alerts`)
  expect((await erase()).status).toBe(204)
  expect((await erase()).body.code).toBe('unknown_device')
  expect(new Set(await server.pendingJobs())).toEqual(new Set(['send_farewell']))
  expect(JSON.stringify(await server.dump())).not.toContain(rose.clientId)

  server.gateway.failing = false
  await server.pass(MINUTE)
  expect(textsTo(server, ana)).toEqual([expect.stringContaining('monitoring has ended for Rose')])
  expect(pushesTo(server, ana)).toMatchObject([{ kind: 'monitoring_ended' }])
  const { rate_limits: counters, ...rest } = await server.dump()
  expect(rest).toEqual({})
  expect(JSON.stringify(counters)).not.toMatch(/by device|example\.com|1202555|127\.0/)
})

test('a caregiver who has another client stays signed in', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  await addClient(server, [ana], 'Tom')
  const caregiver = await signIn(server, ana.email)
  await rose.call('DELETE', `/clients/${rose.clientId}/alerts`)
  expect((await caregiver.call('GET', '/clients')).body.clients).toMatchObject([{ name: 'Tom' }])
})

test('a number that cannot be reached for a day is let go', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  server.gateway.failing = true
  await rose.call('DELETE', `/clients/${rose.clientId}/alerts`)
  await server.pass(DAY)
  expect(JSON.stringify(await server.dump())).not.toContain(ana.phone)
  expect(await server.pendingJobs()).toEqual([])
})

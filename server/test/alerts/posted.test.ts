import { incident } from '@clementine/contract/alerts'
import { afterAll, afterEach, describe, expect, test } from 'vitest'
import { DAY, HOUR, MINUTE, SECOND } from '../../src/time'
import { addClient, coordinator, linkIn, pushesTo, signIn, textsTo } from '../helpers/people'
import { startTestServer } from '../helpers/server'

const server = await startTestServer()
afterAll(server.close)
afterEach(() => void (server.gateway.failing = false))

describe('posting', () => {
  test('a late alert gives the original time, in the client’s zone', async () => {
    const ana = coordinator('Ana')
    const rose = await addClient(server, [ana])
    await server.setTime(new Date('2027-01-08T12:00:00Z'))
    await rose.post({ kind: 'fall' }, 'late', 9 * HOUR)
    expect(textsTo(server, ana)[0]).toMatch(
      /^URGENT: Rose may have fallen at 10:00 PM EST on Jan 7.*late notice/
    )
  })

  test('goes to those who take its kind, and help goes to everyone', async () => {
    const [ana, ben] = [
      coordinator('Ana'),
      coordinator('Ben', { alertCheckins: false, alertFalls: false }),
    ]
    const rose = await addClient(server, [ana, ben])
    const { status, body } = await rose.post({ kind: 'checkin', reasons: ['pain', 'mood'] })
    expect(status).toBe(201)
    expect(incident.parse(body).alerts).toMatchObject([
      { coordinatorId: ana.id, status: 'queued', push: null },
    ])
    expect(textsTo(server, ana)).toEqual([
      expect.stringContaining('Rose reported high pain and low mood'),
    ])
    expect(textsTo(server, ben)).toEqual([])

    await rose.post({ kind: 'help' })
    expect(textsTo(server, ben)).toEqual([expect.stringContaining('Rose asked for help')])
    expect((await rose.status()).incidents).toMatchObject([
      { kind: 'help', status: 'sent' },
      { status: 'sent' },
    ])
  })

  test('a test alert goes to one coordinator, by text and push', async () => {
    const [ana, ben] = [coordinator('Ana'), coordinator('Ben')]
    const rose = await addClient(server, [ana, ben])
    await (await signIn(server, ben.email)).turnOnPush('bens-phone')
    await rose.post({ kind: 'test', coordinatorId: ben.id })
    expect(textsTo(server, ana)).toEqual([])
    expect(textsTo(server, ben)).toEqual([expect.stringContaining('Nothing is wrong')])
    expect(pushesTo(server, ben)).toMatchObject([
      { address: { service: 'fcm', token: 'bens-phone' } },
    ])
    expect((await rose.status()).incidents[0].alerts).toMatchObject([{ sms: 'sent', push: 'sent' }])
  })

  test('one id posted many times at once is sent once, and another device may use it too', async () => {
    const [ana, ben] = [coordinator('Ana'), coordinator('Ben')]
    const [rose, tom] = [
      await addClient(server, [ana]),
      await addClient(server, [{ ...ben, id: ana.id }]),
    ]
    const answers = await Promise.all(
      [rose, rose, rose, rose, tom].map((client) => client.post({ kind: 'silence' }, 'same'))
    )
    expect(answers.map(({ body }) => body.id)).toEqual(Array(5).fill('same'))
    expect([textsTo(server, ana).length, textsTo(server, ben).length]).toEqual([1, 1])
  })

  test('an alert that comes before its coordinator is refused, and goes once they are synced', async () => {
    const ana = coordinator('Ana')
    const rose = await addClient(server, [])
    expect(await rose.post({ kind: 'help' }, 'early')).toMatchObject({
      status: 409,
      body: { code: 'no_coordinator' },
    })
    await rose.sync([ana])
    await rose.post({ kind: 'help' }, 'early')
    expect(textsTo(server, ana)).toHaveLength(1)
  })

  test('a wrong clock, an unknown zone or a strange name never costs an alert', async () => {
    const ana = coordinator('Ana')
    const rose = await addClient(server, [], 'Ro\0se')
    await rose.sync([{ ...ana, name: 'A\0na\ud800' }], 'Mars/Olympus')
    await rose.post({ kind: 'help' }, 'ahead', -5 * HOUR)
    await rose.post({ kind: 'help' }, 'behind', 1e18)
    expect(textsTo(server, ana)).toEqual(Array(2).fill(expect.stringContaining(' UTC')))
  })
})

describe('repeats', () => {
  test('a fall repeats every 3 minutes, 5 times, and a check-in does not', async () => {
    const ana = coordinator('Ana')
    const rose = await addClient(server, [ana])
    await rose.post({ kind: 'fall' })
    await rose.post({ kind: 'checkin', reasons: ['pain'] })
    await server.pass(2 * MINUTE)
    const counts = [textsTo(server, ana, 'fall').length]
    for (const minutes of [1, 3, 3, 3, 3, 3, 60]) {
      await server.pass(minutes * MINUTE)
      counts.push(textsTo(server, ana, 'fall').length)
    }
    expect(counts).toEqual([1, 2, 3, 4, 5, 6, 6, 6])
    expect(textsTo(server, ana, 'fall')[5]).toContain('reminder 5 of 5')
    expect(textsTo(server, ana, 'checkin')).toHaveLength(1)
  })

  test('a coordinator added meanwhile is told at the next repeat, across a restart', async () => {
    const [ana, ben] = [coordinator('Ana'), coordinator('Ben')]
    const rose = await addClient(server, [ana])
    await rose.post({ kind: 'help' })
    await rose.sync([ben])
    await server.restart()
    await server.pass(3 * MINUTE)
    expect([textsTo(server, ana).length, textsTo(server, ben).length]).toEqual([1, 1])
  })
})

describe('the link in a text', () => {
  test('opening it changes nothing; its button stops the repeats and tells the client who', async () => {
    const [ana, ben] = [coordinator('Ana'), coordinator('Ben')]
    const rose = await addClient(server, [{ ...ana, name: '<b>Ana</b>' }, ben])
    await rose.post({ kind: 'help' })
    const [anas, bens] = [ana, ben].map((person) => linkIn(textsTo(server, person)[0]))

    expect((await server.request('GET', anas)).text).toContain('Acknowledge</button>')
    expect((await rose.status()).incidents).toMatchObject([{ status: 'sent', seenBy: null }])

    expect((await server.request('POST', anas)).status).toBe(303)
    await server.request('POST', bens)
    await server.pass(3 * MINUTE)
    expect((await rose.status()).incidents).toMatchObject([
      { status: 'acknowledged', seenBy: '<b>Ana</b>' },
    ])
    expect((await server.request('GET', bens)).text).toContain(
      '&lt;b&gt;Ana&lt;/b&gt; has acknowledged'
    )
    expect(textsTo(server, ben)).toHaveLength(1)
  })

  test('it is dead when altered, when the number was corrected, and after a week', async () => {
    const [mistyped, ben] = [coordinator('Ana'), coordinator('Ben')]
    const rose = await addClient(server, [mistyped, ben])
    await rose.post({ kind: 'silence' })
    const [strangers, bens] = [mistyped, ben].map((person) => linkIn(textsTo(server, person)[0]))
    await rose.sync([{ ...mistyped, phone: '+12025559999' }, ben])
    for (const link of [strangers, bens.slice(0, -1), bens.slice(0, -13) + 'A'.repeat(13)])
      expect(await server.request('POST', link)).toMatchObject({
        status: 404,
        text: expect.not.stringContaining('Rose'),
      })
    await server.pass(7 * DAY)
    expect((await server.request('POST', bens)).status).toBe(404)
  })
})

describe('a failing gateway', () => {
  test('is retried under one id, shows as failed, and sends no burst when it recovers', async () => {
    const ana = coordinator('Ana')
    const rose = await addClient(server, [ana])
    server.gateway.failing = true
    await rose.post({ kind: 'fall' })
    expect((await rose.status()).incidents).toMatchObject([
      { status: 'queued', alerts: [{ sms: 'retrying' }] },
    ])
    for (const minutes of [3, 3]) await server.pass(minutes * MINUTE)
    expect((await rose.status()).incidents).toMatchObject([
      { status: 'failed', alerts: [{ sms: 'failed' }] },
    ])

    server.gateway.failing = false
    await server.pass(30 * SECOND)
    const tries = server.gateway.calls.filter(({ address }) => address === ana.phone)
    expect(tries.length).toBeGreaterThan(3)
    expect(new Set(tries.map(({ id, text }) => id + text)).size).toBe(1)
    expect((await rose.status()).incidents).toMatchObject([{ status: 'sent' }])
  })

  test('never lets an alarm arrive after its all-clear', async () => {
    const ana = coordinator('Ana')
    const rose = await addClient(server, [ana])
    server.gateway.failing = true
    await rose.post({ kind: 'help' }, 'cry')
    await rose.hold([], ['cry'])
    server.gateway.failing = false
    await server.pass(3 * MINUTE)
    expect(textsTo(server, ana)).toEqual([expect.stringMatching(/^All clear/)])
  })
})

test('alerts are kept for 90 days', async () => {
  const rose = await addClient(server, [coordinator('Ana')])
  await rose.post({ kind: 'silence' }, 'kept-a-while')
  await server.pass(89 * DAY)
  expect((await server.dump()).incidents).toContainEqual(
    expect.objectContaining({ id: 'kept-a-while' })
  )
  await server.pass(2 * DAY)
  const { incidents, alerts, deliveries } = await server.dump()
  expect([incidents, alerts, deliveries]).toEqual([undefined, undefined, undefined])
})

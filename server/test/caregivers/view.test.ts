import { afterAll, expect, test } from 'vitest'
import { DAY, MINUTE } from '../../src/time'
import { addClient, coordinator, pushesTo, signIn, textsTo } from '../helpers/people'
import { startTestServer } from '../helpers/server'

const server = await startTestServer()
afterAll(server.close)

test('trends are shown only while shared, without the note, for 30 days', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  const read = async () =>
    (
      await (
        await signIn(server, ana.email)
      ).call('GET', `/clients/${rose.clientId}/checkin-trends`)
    ).body
  const point = (daysAgo: number) => ({
    date: new Date(+server.now() - daysAgo * DAY).toISOString().slice(0, 10),
    pain: 8,
    mood: 2,
  })
  const [today, old, tooOld] = [point(0), point(29), point(31)]
  expect(await read()).toEqual({ shared: false, points: [] })

  await rose.call('PUT', '/device/checkin-trends', {
    points: [{ ...today, note: 'private' }, old, tooOld],
  })
  expect(await read()).toEqual({ shared: true, points: [old, today] })
  await server.pass(2 * DAY)
  expect((await server.dump()).trend_points).toHaveLength(1)

  await rose.call('DELETE', '/device/checkin-trends')
  expect(await read()).toEqual({ shared: false, points: [] })
  expect((await server.dump()).trend_points).toBeUndefined()
})

test('clients and open alerts come most urgent first', async () => {
  const ana = coordinator('Ana')
  const [, bea, cal] = await Promise.all(
    ['Abe', 'Bea', 'Cal'].map((name) => addClient(server, [ana], name))
  )
  await cal.post({ kind: 'fall' }, 'fall')
  await bea.post({ kind: 'checkin', reasons: ['mood'] })
  const caregiver = await signIn(server, ana.email)
  const names = async () =>
    (await caregiver.call('GET', '/clients')).body.clients.map(({ name }: { name: string }) => name)
  expect(await names()).toEqual(['Cal', 'Bea', 'Abe'])
  expect((await caregiver.alerts()).alerts.map(({ kind }) => kind)).toEqual(['fall', 'checkin'])
  await cal.hold([], ['fall'])
  expect(await names()).toEqual(['Bea', 'Abe', 'Cal'])
})

test('the first to acknowledge does so for everyone, and each sees who', async () => {
  const [ana, ben] = [coordinator('Ana'), coordinator('Ben')]
  const rose = await addClient(server, [ana, ben])
  await rose.post({ kind: 'help' })
  const [anas, bens] = [await signIn(server, ana.email), await signIn(server, ben.email)]
  const [[forAna], [forBen]] = [(await anas.alerts()).alerts, (await bens.alerts()).alerts]
  expect((await bens.call('POST', `/alerts/${forAna.id}/ack`)).status).toBe(403)

  expect((await anas.call('POST', `/alerts/${forAna.id}/ack`)).body.acknowledged).toMatchObject({
    by: 'Ana',
    byYou: true,
  })
  expect((await bens.call('POST', `/alerts/${forBen.id}/ack`)).body.acknowledged).toMatchObject({
    by: 'Ana',
    byYou: false,
  })
  expect((await bens.alerts()).alerts).toEqual([])
  expect((await bens.alerts('status=closed')).alerts).toMatchObject([{ status: 'acknowledged' }])
  await server.pass(3 * MINUTE)
  expect(textsTo(server, ben)).toHaveLength(1)
  expect((await rose.status()).incidents).toMatchObject([{ seenBy: 'Ana' }])
})

test('a caregiver sees only the kinds they take, and once if two coordinators share a mailbox', async () => {
  const ana = coordinator('Ana', { alertCheckins: false })
  const rose = await addClient(server, [
    ana,
    coordinator('Al', { email: ana.email, alertCheckins: false }),
    coordinator('Ben'),
  ])
  await rose.post({ kind: 'checkin', reasons: ['pain'] })
  await rose.post({ kind: 'silence' })
  const caregiver = await signIn(server, ana.email)
  expect((await caregiver.alerts()).alerts).toMatchObject([{ kind: 'silence' }])
  expect((await caregiver.call('GET', '/clients')).body.clients).toHaveLength(1)
})

test('pages of alerts made at one instant skip and repeat none', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  await rose.hold(
    Array.from({ length: 53 }, (_, n) => ({
      id: `n${n}`,
      kind: n % 2 ? 'fall' : 'silence',
      delayMs: 0,
    }))
  )
  const caregiver = await signIn(server, ana.email)
  const first = await caregiver.alerts()
  const second = await caregiver.alerts(`after=${first.next}`)
  expect([first.alerts.length, second.alerts.length, second.next]).toEqual([50, 3, null])
  expect(new Set([...first.alerts, ...second.alerts].map(({ id }) => id)).size).toBe(53)
})

test.each(['client', 'caregiver'])(
  'a link that the %s ended stays ended until the client allows it',
  async (side) => {
    const ana = coordinator('Ana')
    const rose = await addClient(server, [ana])
    const link = `/device/coordinators/${ana.id}/link`
    const caregiver = await signIn(server, ana.email)
    await caregiver.turnOnPush()
    expect((await rose.status()).coordinators).toEqual([
      { id: ana.id, linkedAccountId: expect.any(String), linkEnded: false },
    ])

    await (side === 'client'
      ? rose.call('DELETE', link)
      : caregiver.call('DELETE', `/clients/${rose.clientId}/link`))
    await rose.sync([ana])
    await rose.post({ kind: 'silence' })
    expect((await (await signIn(server, ana.email)).alerts()).alerts).toEqual([])
    expect((await rose.status()).coordinators).toEqual([
      { id: ana.id, linkedAccountId: null, linkEnded: true },
    ])
    expect([textsTo(server, ana).length, pushesTo(server, ana).length]).toEqual([1, 0])

    await rose.call('PUT', link)
    expect((await caregiver.alerts()).alerts).toHaveLength(1)
  }
)

test('a changed email is forgotten, along with its sign-in', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  const caregiver = await signIn(server, ana.email)
  await rose.sync([{ ...ana, email: null }])
  expect((await caregiver.call('GET', '/clients')).status).toBe(401)
  expect(JSON.stringify(await server.dump())).not.toContain(ana.email)
})

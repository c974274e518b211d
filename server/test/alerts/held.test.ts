import fc from 'fast-check'
import { afterAll, expect, test } from 'vitest'
import { HOUR, MINUTE, SECOND } from '../../src/time'
import { addClient, coordinator, textsTo } from '../helpers/people'
import { startTestServer } from '../helpers/server'

const server = await startTestServer()
afterAll(server.close)

const doses = (delayMs: number) => ({
  id: 'doses',
  kind: 'missed_doses' as const,
  delayMs,
  oneRound: true,
})
const fall = { id: 'fall', kind: 'fall' as const, delayMs: 45 * SECOND }

async function household() {
  const ana = coordinator('Ana')
  return { ana, rose: await addClient(server, [ana]), texts: () => textsTo(server, ana) }
}

test('it goes when due, says only what is known, and is not sent again by the phone', async () => {
  const { rose, texts } = await household()
  await rose.hold([doses(HOUR), { id: 'quiet', kind: 'silence', delayMs: 3 * HOUR }])
  await server.pass(58 * MINUTE)
  expect(texts()).toEqual([])
  await server.restart()
  await server.pass(2 * MINUTE)
  expect(texts()).toEqual([
    expect.stringMatching(/3 doses not confirmed.*all due at one time.*phone may be off/),
  ])

  const posted = await rose.post({ kind: 'missed_doses', count: 3, oneRound: true }, 'doses')
  expect(posted).toMatchObject({ status: 200, body: { fromHold: true, status: 'sent' } })
  await server.pass(2 * HOUR)
  expect(texts().slice(1)).toEqual([expect.stringContaining('not heard from Rose')])
})

test('it can be moved either way, and one left out is dropped', async () => {
  const { rose, texts } = await household()
  await rose.hold([doses(HOUR), { id: 'quiet', kind: 'silence', delayMs: HOUR }])
  await rose.hold([doses(5 * HOUR)])
  await server.pass(2 * HOUR)
  expect(texts()).toEqual([])
  await rose.hold([doses(-1)])
  expect(texts()).toHaveLength(1)
})

test('a fall is not withdrawn by being left out', async () => {
  const { rose, texts } = await household()
  await rose.hold([fall])
  await rose.hold([])
  await server.pass(MINUTE)
  expect(texts()).toEqual([
    expect.stringMatching(/A possible fall .* lost contact with Rose's phone/),
  ])
})

test('a filing that its withdrawal overtook changes nothing', async () => {
  const { rose, texts } = await household()
  await rose.hold([], ['fall'], 8)
  expect(await rose.hold([fall], [], 7)).toMatchObject({ applied: false, revision: 8 })
  await server.pass(MINUTE)
  expect(texts()).toEqual([])
})

test('a move that comes after it has gone is ignored and reported', async () => {
  const { rose, texts } = await household()
  await rose.hold([doses(MINUTE)])
  await server.pass(MINUTE)
  expect((await rose.hold([doses(HOUR)])).incidents).toMatchObject([
    { id: 'doses', fromHold: true },
  ])
  await server.pass(HOUR)
  expect(texts()).toHaveLength(1)
})

test('a withdrawal in time tells nobody; a late one sends one all-clear and stops the repeats', async () => {
  const { rose, texts } = await household()
  await rose.hold([fall, { ...fall, id: 'stumble' }])
  await rose.hold([], ['stumble'])
  await server.pass(MINUTE)
  await rose.hold([], ['fall'])
  expect((await rose.hold([], ['fall'])).incidents).toMatchObject([{ id: 'fall', cleared: true }])
  await server.pass(10 * MINUTE)
  expect(texts()).toEqual([
    expect.stringMatching(/^URGENT/),
    expect.stringMatching(/^All clear.*I'm OK/),
  ])
})

test('a held fall that has gone and then turns out to be help reaches those who take no falls', async () => {
  const { ana, rose, texts } = await household()
  const ben = coordinator('Ben', { alertFalls: false })
  await rose.sync([ana, ben])
  await rose.hold([fall])
  await server.pass(MINUTE)
  await rose.post({ kind: 'help' }, 'fall')
  expect(texts()).toHaveLength(1)
  expect(textsTo(server, ben)).toEqual([expect.stringContaining('Rose asked for help')])
  await server.pass(3 * MINUTE)
  expect(texts()[1]).toMatch(/Rose asked for help.*reminder 1/)
})

test('it follows the choices of the moment it is due, and needs a coordinator to be filed', async () => {
  const { ana, rose, texts } = await household()
  await rose.hold([doses(HOUR), { ...fall, delayMs: 2 * HOUR }])
  await rose.sync([{ ...ana, alertMissedDoses: false }])
  await server.pass(HOUR)
  await rose.sync([])
  const refused = await rose.call('PUT', '/device/held-alerts', {
    revision: 9,
    held: [fall],
    allClear: [],
  })
  expect(refused.body.code).toBe('no_coordinator')
  await rose.sync([ana])
  await server.pass(HOUR)
  expect(texts()).toEqual([])
})

test('however falling due, moving and posting race, one text goes', async () => {
  const { rose, texts } = await household()
  let run = 0
  const steps = ['due', 'move', 'post', 'post', 'due now'] as const
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([...steps], { minLength: 2 }), async (order) => {
      const id = `race-${++run}`
      const held = (delayMs: number) => rose.hold([{ id, kind: 'silence', delayMs }])
      const act = {
        due: () => server.pass(MINUTE),
        move: () => held(2 * MINUTE),
        post: () => rose.post({ kind: 'silence' }, id),
        'due now': () => held(0),
      }
      await held(MINUTE)
      await Promise.all(order.map((step) => act[step]()))
      await server.pass(HOUR)
      expect(texts()).toHaveLength(run)
      await server.current().services.limiter.forget(server.current().services.db, rose.clientId)
    }),
    { seed: 4, numRuns: 12, endOnFailure: true }
  )
})

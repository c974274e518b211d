import { afterAll, describe, expect, test } from 'vitest'
import { DAY, MINUTE } from '../../src/time'
import { addClient, coordinator, mailedCode, pushesTo, signIn } from '../helpers/people'
import { startTestServer } from '../helpers/server'

const server = await startTestServer()
afterAll(server.close)

const post = (path: string, body: object) => server.request('POST', `/auth/${path}`, { body })
const login = async (email: string, code: string) => (await post('login', { email, code })).status
const other = (code: string) => (code === '000000' ? '111111' : '000000')

async function knownCoordinator() {
  const ana = coordinator('Ana')
  return { ...ana, rose: await addClient(server, [ana]) }
}

describe('a code', () => {
  test('works once, however it is typed, and is stored only as a hash', async () => {
    const { email } = await knownCoordinator()
    await post('code', { email: ` ${email.toUpperCase()} ` })
    await server.settle()
    const code = server.mailer.codeFor(email)!
    expect(JSON.stringify((await server.dump()).sign_in_codes)).not.toContain(code)
    const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`
    expect((await Promise.all([login(email, typed), login(email, code)])).sort()).toEqual([
      200, 401,
    ])
  })

  test('lasts 10 minutes', async () => {
    const { email } = await knownCoordinator()
    for (const [minutes, status] of [
      [9, 200],
      [10, 401],
    ]) {
      const code = await mailedCode(server, email)
      await server.pass(minutes * MINUTE)
      expect(await login(email, code)).toBe(status)
    }
  })

  test('is spent by five wrong guesses, and new codes do not reset the day’s cap', async () => {
    const { email } = await knownCoordinator()
    const guess = (code: string, times: number) =>
      Promise.all(Array.from({ length: times }, () => login(email, other(code))))
    const code = await mailedCode(server, email)
    await guess(code, 5)
    expect(await login(email, code)).toBe(401)
    await guess(await mailedCode(server, email), 24)
    expect(await login(email, await mailedCode(server, email))).toBe(429)
  })

  test('an unknown address gets the same answers, the cap on sends included, and no mail', async () => {
    const answers = async (email: string) => {
      const seen = []
      for (let send = 0; send < 6; send++) seen.push(await post('code', { email }))
      await server.settle()
      seen.push(await post('login', { email, code: other(server.mailer.codeFor(email) ?? '') }))
      return seen.map(({ status, text }) => ({ status, text }))
    }
    const known = await answers((await knownCoordinator()).email)
    expect(known.map(({ status }) => status)).toEqual([204, 204, 204, 204, 204, 429, 401])
    expect(await answers('nobody@example.com')).toEqual(known)
    expect(server.mailer.codeFor('nobody@example.com')).toBeUndefined()
    expect(JSON.stringify(await server.dump())).not.toContain('nobody@')
  })

  test('is mailed again if the mail server fails, whose error is not logged or stored', async () => {
    const { email } = await knownCoordinator()
    server.mailer.failing = true
    expect(await mailedCode(server, email)).toBeUndefined()
    expect(JSON.stringify(await server.dump())).not.toContain('refused')
    server.mailer.failing = false
    await server.pass(MINUTE)
    expect(await login(email, server.mailer.codeFor(email)!)).toBe(200)
    expect(server.logs.join()).toContain('job failed')
    expect(server.logs.join()).not.toContain(email)
  })
})

describe('a session', () => {
  test('rotates its refresh token, and a replay ends it', async () => {
    const { email } = await knownCoordinator()
    const { refreshToken } = await signIn(server, email)
    const { body: next } = await post('refresh', { refreshToken })
    const session = () => server.request('GET', '/auth/session', { token: next.accessToken })
    expect((await session()).body).toMatchObject({ email, pushOn: false })
    expect(JSON.stringify(await server.dump())).not.toContain(next.refreshToken)

    expect((await post('refresh', { refreshToken })).status).toBe(401)
    expect((await session()).status).toBe(401)
    expect((await post('refresh', next)).status).toBe(401)
  })

  test('ends after 90 days, however often it is refreshed', async () => {
    const first = await signIn(server, (await knownCoordinator()).email)
    await server.pass(89 * DAY)
    const { status, body: next } = await post('refresh', first)
    await server.pass(DAY)
    expect([status, (await post('refresh', next)).status]).toEqual([200, 401])
  })

  test('signing out ends its tokens and its push at once, and no other session’s', async () => {
    const ana = await knownCoordinator()
    const [phone, tablet] = [await signIn(server, ana.email), await signIn(server, ana.email)]
    await Promise.all([phone.turnOnPush('phone'), tablet.turnOnPush('tablet')])
    expect((await post('logout', phone)).status).toBe(204)
    expect([
      (await phone.call('GET', '/clients')).status,
      (await post('refresh', phone)).status,
    ]).toEqual([401, 401])
    await ana.rose.post({ kind: 'silence' })
    await tablet.call('DELETE', '/auth/push')
    await ana.rose.post({ kind: 'silence' })
    expect(pushesTo(server, ana)).toMatchObject([{ address: { token: 'tablet' } }])
  })

  test('a phone that changes hands stops getting its last user’s pushes', async () => {
    const [ana, ben] = [await knownCoordinator(), await knownCoordinator()]
    for (const { email } of [ana, ben]) await (await signIn(server, email)).turnOnPush('duty-phone')
    await ana.rose.post({ kind: 'silence' })
    expect(pushesTo(server, ana)).toEqual([])
  })
})

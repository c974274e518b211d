import fc from 'fast-check'
import { simpleParser } from 'mailparser'
import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest'
import { createMailAdapters } from '../../src/adapters/mail'
import { composeReply } from '../../src/mail/compose'
import { mailSettings } from '../../src/mail/settings'
import { HOUR, MINUTE } from '../../src/time'
import { mailDevice, RETURN_URL, type MailDevice } from '../helpers/mail'
import { ADDRESS, startLocalProvider, type LocalProvider } from '../helpers/mail-provider'
import { startTestServer, type TestServer } from '../helpers/server'

let provider: LocalProvider
let server: TestServer
let device: MailDevice

// The real OAuth and SMTP adapters. IMAP is tested against Dovecot.
beforeAll(async () => {
  provider = await startLocalProvider()
  server = await startTestServer({
    env: { MAIL_PROVIDERS: JSON.stringify([settings()]) },
    adapters: (config) => ({
      mail: createMailAdapters(config.mail, config.publicUrl).map((real) => ({
        ...real,
        mailbox: { ...real.mailbox, fileReply: () => Promise.reject(new Error('No IMAP')) },
      })),
    }),
  })
  device = await mailDevice(server)
})
beforeEach(() => {
  Object.assign(provider.script, { smtp: 'accept', oauthDown: false })
  provider.received.length = 0
})
afterAll(() => Promise.all([server.close(), provider.close()]))

const settings = () => ({ ...provider.settings, imap: provider.settings.smtp })
const call = async (path: string, body: object) => (await device.post(path, body)).body
const to = {
  name: 'Ana',
  address: 'ana@ruiz.example',
  subject: 'Lunch',
  inReplyTo: null,
  references: [],
}
const draft = () => ({ id: randomUUID(), messageId: '1-1', to, text: 'Yes.', senderName: 'Rose' })
const reply = async () => ({ ...draft(), token: await device.connect() })

describe('signing in', () => {
  test('uses state and PKCE, and a ticket works once, for its own device and verifier', async () => {
    const signIn = await device.signIn()
    expect(Object.fromEntries(new URL(signIn.urls[0]).searchParams)).toMatchObject({
      code_challenge_method: 'S256',
      access_type: 'offline',
      redirect_uri: `${server.url}/mail/callback`,
    })
    expect((await (await mailDevice(server)).post('token', signIn)).status).toBe(400)
    expect((await device.post('token', { ...signIn, verifier: 'x'.repeat(50) })).status).toBe(400)
    await server.restart()
    const both = await Promise.all([device.post('token', signIn), device.post('token', signIn)])
    expect(both.map(({ status }) => status).sort()).toEqual([200, 400])
  })

  test('a ticket runs out, and a state is no ticket', async () => {
    const signIn = await device.signIn()
    const ticket = new URL(signIn.urls[0]).searchParams.get('state')
    expect((await call('token', { ...signIn, ticket })).code).toBe('mail_sign_in_failed')
    await server.pass(3 * MINUTE)
    expect((await call('token', signIn)).code).toBe('mail_sign_in_failed')
  })

  test('returns only to a listed address', async () => {
    const start = (returnUrl: string) =>
      device.post('sign-in', { provider: 'test', returnUrl, challenge: 'a'.repeat(64) })
    for (const address of [
      `${RETURN_URL}/`,
      `${RETURN_URL}?x=`,
      'https://other.example/email/connected',
    ])
      expect((await start(address)).status).toBe(400)
    const state = new URL((await start(RETURN_URL)).body.url).searchParams.get('state')
    const denied = await server.request('GET', `/mail/callback?state=${state}&error=access_denied`)
    expect(denied.headers.get('Location')).toBe(`${RETURN_URL}?error=denied`)
    expect((await server.request('GET', '/mail/callback?state=made-up&code=1')).status).toBe(400)
  })

  test('an old token is refreshed, and an outage is not taken for a lost sign-in', async () => {
    const token = await device.connect()
    await server.pass(HOUR)
    expect((await call('unread', { token })).code).toBe('mail_token_stale')
    provider.script.oauthDown = true
    expect((await call('refresh', { token })).code).toBe('mail_unreachable')
    provider.script.oauthDown = false
    expect(await call('refresh', await call('refresh', { token }))).toHaveProperty('token')
    expect((await call('refresh', { token })).code).toBe('mail_reconnect')
    expect((await call('unread', { token: 'made-up' })).code).toBe('mail_reconnect')
  })
})

describe('sending', () => {
  test('one id goes once, asked together or after a restart', async () => {
    const body = await reply()
    await Promise.all([call('send', body), call('send', body), call('send', body)])
    await server.restart()
    expect(await call('send', body)).toEqual({ status: 'sent' })
    expect(provider.received).toHaveLength(1)
  })

  test('is not tried again when the provider hangs up after taking the message', async () => {
    const body = await reply()
    provider.script.smtp = 'hang-up'
    expect(await call('send', body)).toEqual({ status: 'unknown' })
    provider.script.smtp = 'accept'
    expect(await call('send', body)).toEqual({ status: 'unknown' })
    expect(provider.received).toHaveLength(1)
  })

  test('may be tried again after a refusal', async () => {
    const body = await reply()
    provider.script.smtp = 'reject'
    expect((await call('send', body)).code).toBe('mail_rejected')
    provider.script.smtp = 'busy'
    expect((await call('send', body)).code).toBe('mail_unreachable')
    provider.script.smtp = 'accept'
    provider.accessTokens.clear()
    expect((await call('send', body)).code).toBe('mail_token_stale')
    expect(await call('send-status', body)).toEqual({ status: 'unsent' })
    expect(await call('send', { ...body, ...(await call('refresh', body)) })).toEqual({
      status: 'sent',
    })
    expect(provider.received).toHaveLength(1)
  })

  test('a line break in a subject or name adds no header or recipient', async () => {
    const piece = fc.constantFrom(
      '\r\n',
      '\n',
      '\r',
      '\u2028',
      '"',
      ',',
      'é',
      'Bcc: x@y.example',
      '<x@y.example>'
    )
    const words = fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join(''))
    const build = async (body: ReturnType<typeof draft>) =>
      simpleParser(await composeReply(body, ADDRESS, new Date()))
    const usual = [...(await build(draft())).headers.keys()]
    await fc.assert(
      fc.asyncProperty(words, words, words, async (subject, name, senderName) => {
        const mail = await build({ ...draft(), senderName, to: { ...to, subject, name } })
        expect(mail.headerLines.map(({ key }) => key)).toEqual(usual)
        expect(mail).toMatchObject({ to: { value: [{ address: to.address }] }, text: 'Yes.\n' })
      }),
      { seed: 8, numRuns: 60 }
    )
    const body = await reply()
    for (const change of [
      { address: 'a@b.example,c@d.example' },
      { inReplyTo: '<a>\r\nBcc: c@d.example' },
    ])
      expect((await call('send', { ...body, to: { ...to, ...change } })).code).toBe(
        'invalid_request'
      )
  })
})

test('settings require TLS beyond this machine', () => {
  const parse = (change: object) =>
    mailSettings.safeParse({ MAIL_PROVIDERS: JSON.stringify([{ ...settings(), ...change }]) })
  expect(parse({ imap: { host: 'imap.example', port: 143, security: 'none' } }).success).toBe(false)
  expect(parse({ tokenUrl: 'http://login.example/token' }).success).toBe(false)
  expect(
    parse({ smtp: { host: 'smtp.example', port: 587 } }).data?.providers[0].smtp.security
  ).toBe('starttls')
  expect(mailSettings.safeParse({ MAIL_PROVIDERS: '[{' }).success).toBe(false)
  expect(mailSettings.parse({})).toEqual({ providers: [] })
})

import { randomBytes } from 'node:crypto'
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'
import { readMessage } from '../../src/mail/reading'
import { compose } from '../helpers/mail'
import { ADDRESS } from '../helpers/mail-provider'
import { startMailStack, type MailStack } from './stack'

let stack: MailStack
let token: string

beforeAll(async () => void (stack = await startMailStack()))
beforeEach(async () => void (token = await stack.device.connect()))
afterAll(() => stack?.close())

const call = async (path: string, body = {}) =>
  (await stack.device.post(path, { token, ...body })).body

async function deliver(source: Buffer | string): Promise<string> {
  stack.dovecot.deliver(source)
  return (await call('unread')).messages[0].id
}

test('signs in, lists, reads and sends a threaded reply, and keeps none of it', async () => {
  const { device, provider, dovecot, server } = stack
  const signIn = await device.signIn()
  const connection = (await device.post('token', signIn)).body
  expect(connection).toMatchObject({ provider: 'test', address: ADDRESS })
  token = connection.token

  const id = await deliver(
    await compose({
      text: 'Shall we say noon?',
      messageId: '<two@ruiz.example>',
      references: '<one@mailbox.example>',
    })
  )
  expect((await call('unread')).messages[0]).toMatchObject({ sender: 'Ana Ruiz', subject: 'Lunch' })
  expect((await call('read', { id })).reading.body).toBe('Shall we say noon?')

  const reply = await device.replyTo(token, id)
  expect(await call('send', reply)).toEqual({ status: 'sent' })
  expect(await call('send', reply)).toEqual({ status: 'sent' })
  expect(provider.received).toMatchObject([
    {
      to: ['ana@ruiz.example'],
      mail: {
        subject: 'Re: Lunch',
        text: 'Noon is lovely.\n',
        inReplyTo: '<two@ruiz.example>',
        references: ['<one@mailbox.example>', '<two@ruiz.example>'],
      },
    },
  ])
  expect(dovecot.files().at(-1)).toMatch(/:2,RS$/)
  expect(dovecot.files('.Sent')).toHaveLength(1)

  const kept = JSON.stringify([await server.dump(), server.logs, signIn.urls])
  for (const secret of [...provider.issued, token, ADDRESS, 'ruiz.example', 'Lunch', 'lovely'])
    expect(kept).not.toContain(secret)
})

test('pages newest first, searches by sender, and marks read only when told', async () => {
  for (let n = 1; n <= 25; n++)
    stack.dovecot.deliver(await compose({ from: 'Zoë <zoe@choir.example>', subject: `Week ${n}` }))
  const subjects = (page: { messages: { subject: string }[] }) =>
    page.messages.map(({ subject }) => subject)

  const first = await call('unread', { from: 'Zoë' })
  const second = await call('unread', { from: 'Zoë', before: first.next })
  expect([...subjects(first), ...subjects(second)]).toEqual(
    Array.from({ length: 25 }, (_, n) => `Week ${25 - n}`)
  )
  expect(second.next).toBeNull()

  const { id } = first.messages[0]
  await call('read', { id })
  expect((await call('unread', { from: 'choir' })).total).toBe(25)
  await call('mark-read', { id })
  expect((await call('unread', { from: 'choir' })).total).toBe(24)
  expect(await call('unread', { from: 'x" OR ALL "' })).toEqual({
    total: 0,
    messages: [],
    next: null,
  })
})

const heavy = { filename: 'Été à Nîmes.pdf', content: randomBytes(3_000_000) }
const calendar =
  'BEGIN:VCALENDAR\r\nMETHOD:REQUEST\r\nBEGIN:VEVENT\r\nSUMMARY:Tea\r\nDTSTART:20270110T150000\r\nEND:VEVENT\r\nEND:VCALENDAR'
const forward = async (message: object) => ({
  contentType: 'message/rfc822',
  content: await compose(message),
})

test.each<[string, () => Promise<object>]>([
  [
    'text and HTML',
    async () => ({
      text: 'Voilà, the album.',
      html: '<p>Voilà, the album.</p>',
      attachments: [heavy],
    }),
  ],
  ['only an attachment', async () => ({ attachments: [heavy] })],
  [
    'an invitation',
    async () => ({ html: '<b>Do come</b>', icalEvent: calendar, attachments: [heavy] }),
  ],
  [
    'a plain forward',
    async () => ({
      text: 'See below.',
      attachments: [await forward({ text: 'Inner words.' }), heavy],
    }),
  ],
  [
    'only a forward',
    async () => ({ attachments: [await forward({ text: 'Inner words.', attachments: [heavy] })] }),
  ],
  [
    'nested forwards',
    async () => ({
      text: 'Outer.',
      attachments: [
        await forward({
          text: 'Middle.',
          attachments: [await forward({ text: 'Inner.', attachments: [heavy] })],
        }),
      ],
    }),
  ],
])(
  'a large message with %s reads as it would whole, without its attachment',
  async (_, message) => {
    const source = await compose(await message())
    const { reading } = await call('read', { id: await deliver(source) })
    expect(reading).toEqual((await readMessage(source)).reading)
    expect(reading.attached).toBe('Attached is a PDF document called Été à Nîmes.')
    await call('unread')
    expect(Math.max(...stack.dovecot.bytesSent())).toSatisfy(
      (most: number) => most > 0 && most < source.length / 10
    )
  }
)

test('Windows-1252 is decoded in the list and in the reading', async () => {
  const source = 'From: Ren\xe9e <renee@example.org>\r\nSubject: Caf\xe9\r\n\r\nIt\x92s \x805.\r\n'
  const id = await deliver(Buffer.from(source, 'latin1'))
  expect((await call('unread')).messages[0]).toMatchObject({ sender: 'Renée', subject: 'Café' })
  expect((await call('read', { id })).reading.body).toBe('It’s €5.')
})

test('a message that has gone, or is from before a renumbering, is not mistaken for another', async () => {
  const [validity, uid] = (await deliver(await compose({ text: 'Here.' }))).split('-')
  expect((await call('read', { id: `${validity}-99999` })).code).toBe('mail_gone')
  expect((await call('read', { id: `7-${uid}` })).code).toBe('mail_gone')
})

test('an expired token is refreshed, and a revoked one needs a new sign-in', async () => {
  stack.provider.accessTokens.clear()
  expect((await call('unread')).code).toBe('mail_token_stale')
  token = (await call('refresh')).token
  expect(await call('unread')).toHaveProperty('total')

  await call('revoke')
  expect((await call('unread')).code).toBe('mail_token_stale')
  expect((await call('refresh')).code).toBe('mail_reconnect')
})

test('a mailbox that should offer TLS and does not is never signed in to', async () => {
  token = await stack.device.connect('strict')
  expect((await call('unread')).code).toBe('mail_unreachable')
})

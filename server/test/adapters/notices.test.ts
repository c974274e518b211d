import { simpleParser, type ParsedMail } from 'mailparser'
import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'
import { SMTPServer } from 'smtp-server'
import { Webhook } from 'standardwebhooks'
import { describe, expect, onTestFinished, test } from 'vitest'
import { createWebhookGateway } from '../../src/adapters/gateway/webhook'
import { createSmtpMailer } from '../../src/adapters/mailer/smtp'

describe('the webhook gateway', () => {
  const secret = `whsec_${Buffer.alloc(24, 7).toString('base64')}`

  async function sendThrough(answer: RequestListener, timeoutMs = 30_000) {
    const server = createServer(answer).listen(0, '127.0.0.1')
    onTestFinished(() => server.close().closeAllConnections())
    await once(server, 'listening')
    const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`
    return createWebhookGateway({ url, secret }, timeoutMs).send(
      'c1',
      'help',
      'Zoë asked for help',
      { id: 'd1', channel: 'sms', address: '+12025550143' }
    )
  }

  test('signs what it sends, under the delivery’s id', async () => {
    let received: unknown
    const result = await sendThrough(async (request, response) => {
      const headers = request.headers as Record<string, string>
      received = [headers['webhook-id'], new Webhook(secret).verify(await text(request), headers)]
      response.writeHead(202).end('queued')
    })
    expect(result).toBe('sent')
    expect(received).toEqual([
      'd1',
      {
        channel: 'sms',
        address: '+12025550143',
        kind: 'help',
        text: 'Zoë asked for help',
        coordinatorId: 'c1',
      },
    ])
  })

  test.each([302, 400, 429, 503])('takes %i as failed', async (status) => {
    const result = await sendThrough((request, response) =>
      response.writeHead(request.url === '/send' ? status : 200, { Location: '/login' }).end()
    )
    expect(result).toBe('failed')
  })

  test('gives up on a gateway that never answers', async () => {
    await expect(sendThrough(() => undefined, 50)).rejects.toThrow(/aborted/)
  })
})

describe('the SMTP mailer', () => {
  async function mailThrough(login: string, query = '') {
    const received: ParsedMail[] = []
    const smtp = new SMTPServer({
      allowInsecureAuth: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onAuth: ({ username, password }, _, done) =>
        password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
      onData: (stream, _, done) =>
        void simpleParser(stream).then((mail) => done(void received.push(mail))),
    })
    const listener = smtp.listen(0, '127.0.0.1')
    onTestFinished(() => void smtp.close())
    await once(listener, 'listening')
    const url = `smtp://${login}@127.0.0.1:${(listener.address() as AddressInfo).port}${query}`
    await createSmtpMailer({ url, from: 'Clementine <care@example.org>' }).send({
      to: 'ana@example.com',
      subject: 'Your code',
      text: 'It is 123456',
    })
    return received
  }

  test('signs in and sends', async () => {
    expect(await mailThrough('care:p%40ss')).toMatchObject([
      {
        subject: 'Your code',
        text: expect.stringContaining('123456'),
        to: { text: 'ana@example.com' },
        from: { value: [{ address: 'care@example.org' }] },
      },
    ])
  })

  test('fails when it is refused, and when required TLS is not on offer', async () => {
    await expect(mailThrough('care:wrong')).rejects.toMatchObject({ code: 'EAUTH' })
    await expect(
      mailThrough('care:p%40ss', '?requireTLS=true&ignoreTLS=false')
    ).rejects.toMatchObject({ code: 'ETLS' })
  })
})

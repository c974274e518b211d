import { createHash, randomUUID } from 'node:crypto'
import type { SendMailOptions } from 'nodemailer'
import MailComposer from 'nodemailer/lib/mail-composer'
import type { TestServer } from './server'

export type MailDevice = Awaited<ReturnType<typeof mailDevice>>

export const RETURN_URL = 'clementine://email/connected'

/** A registered device, which makes the calls that the app makes. */
export async function mailDevice(server: TestServer) {
  const { token } = await server.register()
  const post = (path: string, body: object) =>
    server.request('POST', `/mail/${path}`, { token, body })

  /** Goes through the provider's page as a browser would, as far as the return to the app. */
  async function signIn(provider = 'test') {
    const verifier = randomUUID() + randomUUID()
    const challenge = createHash('sha256').update(verifier).digest('hex')
    const { url } = (await post('sign-in', { provider, returnUrl: RETURN_URL, challenge })).body
    const page = await fetch(url, { redirect: 'manual' })
    const callback =
      page.headers.get('Location') ?? server.url + /href="(\/mail.*?)"/.exec(await page.text())![1]
    const back = (await fetch(callback, { redirect: 'manual' })).headers.get('Location')!
    return {
      verifier,
      ticket: new URL(back).searchParams.get('ticket'),
      urls: [url, callback, back],
    }
  }

  return {
    post,
    signIn,
    connect: async (provider?: string): Promise<string> =>
      (await post('token', await signIn(provider))).body.token,
    async replyTo(mailToken: string, messageId: string, text = 'Noon is lovely.') {
      const { replyTo } = (await post('read', { token: mailToken, id: messageId })).body
      return {
        token: mailToken,
        id: randomUUID(),
        messageId,
        to: replyTo,
        text,
        senderName: 'Rose Alder',
      }
    },
  }
}

export function compose(message: SendMailOptions) {
  const usual = {
    from: 'Ana Ruiz <ana@ruiz.example>',
    to: 'rose@mailbox.example',
    subject: 'Lunch',
  }
  return new MailComposer({ ...usual, newline: 'windows', ...message }).compile().build()
}

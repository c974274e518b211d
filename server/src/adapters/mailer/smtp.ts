import { createTransport } from 'nodemailer'
import { SECOND } from '../../time'
import { isLoopback } from '../loopback'
import type { Mailer } from './types'

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  // nodemailer reads its options from the address's query, where the operator's own come last and win.
  const address = new URL(url)
  address.search = new URLSearchParams({
    [isLoopback(address.hostname) ? 'ignoreTLS' : 'requireTLS']: 'true',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    ...Object.fromEntries(address.searchParams),
  }).toString()
  const transport = createTransport(address.href)
  return { send: async (letter) => void (await transport.sendMail({ from, ...letter })) }
}

const TIMEOUT_MS = String(8 * SECOND)

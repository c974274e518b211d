import { createTransport } from 'nodemailer'
import { MailFailure, type Login } from '../../mail/types'
import type { ServerSettings } from '../../mail/settings'

export async function sendBySmtp(
  { host, port, security }: ServerSettings,
  { address, accessToken }: Login,
  to: string,
  raw: Buffer
): Promise<void> {
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: { type: 'OAuth2', user: address, accessToken },
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 6 * TIMEOUT_MS,
  })
  // A dropped connection looks the same before the message and after it. Signing in first tells
  // an outage, which is safe to try again, from a message that may have gone.
  await transport.verify().catch((error: SmtpError) => {
    throw explain(error, 'unreachable')
  })
  await transport.sendMail({ envelope: { from: address, to }, raw }).catch((error: SmtpError) => {
    throw explain(error, 'uncertain')
  })
}

const TIMEOUT_MS = 10_000

type SmtpError = { code?: string; responseCode?: number }

function explain(
  { code, responseCode }: SmtpError,
  unanswered: MailFailure['reason']
): MailFailure {
  if (responseCode && responseCode < 500) return new MailFailure('unreachable', code)
  if (code === 'EAUTH') return new MailFailure('refused', code)
  if (code === 'EENVELOPE' || code === 'EMESSAGE') return new MailFailure('rejected', code)
  return new MailFailure(unanswered, code)
}

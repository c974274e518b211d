import { BackendError } from '@/lib/ports/transport'
import type { MailErrorCode } from '@clementine/contract/mail'

export class MailAccessError extends Error {
  constructor(readonly reason: 'not-connected' | 'reconnect') {
    super(reason)
  }
}

export function isRefusal(error: unknown, code: MailErrorCode): boolean {
  return error instanceof BackendError && error.code === code
}

export function describeMailTrouble(error: unknown): string {
  if (error instanceof MailAccessError) return ACCESS[error.reason]
  if (!(error instanceof BackendError)) return "I couldn't open your email. Please try again."
  if (error.kind === 'offline') return "I can't reach the internet right now."
  return (
    REFUSALS[error.code as MailErrorCode] ??
    "Your email service isn't answering. Please try again in a little while."
  )
}

const ACCESS = {
  'not-connected': "Your email isn't connected yet. You can connect it on the Email screen.",
  reconnect: 'Your email sign-in has expired. Please reconnect on the Email screen.',
}

const REFUSALS: Partial<Record<MailErrorCode, string>> = {
  mail_gone: 'That email is no longer in your inbox.',
  mail_rejected: "Your email service wouldn't take this reply. The address may be wrong.",
  mail_sign_in_failed: "The sign-in didn't finish. Please try again.",
}

import type { MailErrorCode } from '@clementine/contract/mail'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { HttpError } from '../http/errors'
import { MailFailure } from './types'

export function mailError(code: MailErrorCode): HttpError {
  const [status, message] = REFUSALS[code]
  return new HttpError(status, code, message)
}

/** Logs a provider's failure and answers for it. What a refused sign-in means depends on the route. */
export function explainFailures(log: Logger, refused: MailErrorCode): ErrorRequestHandler {
  const codes: Record<MailFailure['reason'], MailErrorCode> = {
    refused,
    gone: 'mail_gone',
    rejected: 'mail_rejected',
    unreachable: 'mail_unreachable',
    uncertain: 'mail_unreachable',
  }
  return (error: unknown, _request, _response, next) => {
    if (!(error instanceof MailFailure)) return next(error)
    const level = error.reason === 'refused' && refused === 'mail_token_stale' ? 'debug' : 'warn'
    log[level]({ reason: error.reason, detail: error.detail }, 'mail provider failed')
    next(mailError(codes[error.reason]))
  }
}

const REFUSALS: Record<MailErrorCode, [status: number, message: string]> = {
  mail_token_stale: [401, 'The mail token needs refreshing.'],
  mail_reconnect: [401, 'The email sign-in has expired. Please reconnect.'],
  mail_sign_in_failed: [400, 'The sign-in did not finish. Please try again.'],
  mail_unreachable: [502, 'The email service is not answering.'],
  mail_gone: [404, 'That email is no longer in the inbox.'],
  mail_rejected: [422, 'The email service would not take this reply.'],
}

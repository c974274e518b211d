import type { ErrorRequestHandler, RequestHandler } from 'express'
import type { Logger } from 'pino'

/** A refusal. `code` is for programs; the message is shown to people. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {}
  ) {
    super(message)
  }
}

export const BODY_LIMIT_KB = 100

export const notFound: RequestHandler = () => {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.')
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (err: unknown, _request, response, _next) => {
    const refusal = asRefusal(err)
    if (!refusal) log.error({ err }, 'request failed')
    if (response.headersSent) return void response.destroy()
    const { status, code, message, headers } = refusal ?? UNEXPECTED
    response.status(status).set(headers).json({ code, message })
  }
}

const UNEXPECTED = new HttpError(500, 'server_error', 'Something went wrong. Please try again.')

// The messages of Express's own refusals quote the request, so they are replaced.
function asRefusal(error: unknown): HttpError | null {
  if (error instanceof HttpError) return error
  if (error instanceof URIError) return new HttpError(400, 'malformed', 'The address is malformed.')
  if (!(error instanceof Error && 'expose' in error && error.expose && 'status' in error))
    return null
  return error.status === 413
    ? new HttpError(413, 'too_large', `The request is larger than ${BODY_LIMIT_KB} kB.`)
    : new HttpError(Number(error.status), 'malformed', 'The request is not well-formed JSON.')
}

import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs the route's pattern and not the address, which may hold an id, a link's token or a code. */
export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const started = performance.now()
    response.on('close', () => {
      const route: string | undefined = request.route?.path
      const ms = Math.round(performance.now() - started)
      log.info({ method: request.method, route, status: response.statusCode, ms }, 'request')
    })
    next()
  }
}

import cors from 'cors'
import { sql } from 'drizzle-orm'
import express, { type Express } from 'express'
import helmet from 'helmet'
import { ackPageRoutes } from './alerts/ack-page'
import { alertRoutes } from './alerts/routes'
import { assistantRoutes } from './assistant/routes'
import { authRoutes } from './auth/routes'
import { caregiverRoutes } from './caregivers/routes'
import { deviceRoutes } from './devices/routes'
import { drugRoutes } from './drugs/routes'
import { answerErrors, BODY_LIMIT_KB, HttpError, notFound } from './http/errors'
import { logRequests } from './http/request-log'
import { webAppRoutes } from './http/web-app'
import { mailRoutes } from './mail/routes'
import type { Services } from './services'

export function createApp(services: Services): Express {
  const { config, db, log } = services
  const app = express().set('trust proxy', config.trustedProxies)

  app.use(
    logRequests(log),
    helmet({
      // On a home network with no TLS, upgrading would break the acknowledge button.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
    cors({ origin: config.webOrigins, maxAge: 7200 }),
    (_request, response, next) => {
      response.set('Cache-Control', 'no-store')
      next()
    },
    express.json({ limit: `${BODY_LIMIT_KB}kb` })
  )

  app.get('/health', async (_request, response) => {
    await db.execute(sql`select 1`).catch(() => {
      throw new HttpError(503, 'unavailable', 'The server cannot reach its database.')
    })
    response.json({ status: 'ok' })
  })

  app.use(
    deviceRoutes(services),
    alertRoutes(services),
    ackPageRoutes(services),
    authRoutes(services),
    caregiverRoutes(services),
    assistantRoutes(services),
    drugRoutes(services),
    mailRoutes(services)
  )
  if (config.webAppDir) app.use(webAppRoutes(config.webAppDir))

  return app.use(notFound, answerErrors(log))
}

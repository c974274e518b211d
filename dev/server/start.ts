import express from 'express'
import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { Logger } from 'pino'
import type { Adapters } from '../../server/src/adapters/types'
import { loadConfig, type Config, type Environment } from '../../server/src/config'
import { openServer, type OpenServer } from '../../server/src/server'
import type { Clock } from '../../server/src/time'
import { createStandIns, type StandIns } from './stand-ins'

export type DevServerOptions = {
  host?: string
  port: number
  env: Environment
  clock: Clock
  log: Logger
  /** Adapters to use instead of their stand-ins. */
  adapters?(config: Config): Partial<Adapters>
}

export type DevServer = {
  url: string
  standIns: StandIns
  current(): OpenServer
  /** A new server on the same database, address and stand-ins. */
  restart(): Promise<void>
  close(): Promise<void>
}

/** The real server, handed stand-ins for all that is outside it. */
export async function startDevServer({
  host,
  port,
  env,
  clock,
  log,
  ...options
}: DevServerOptions): Promise<DevServer> {
  const front = express().disable('x-powered-by')
  const listener = front.listen({ port, host })
  await once(listener, 'listening')
  const url = `http://${host ?? 'localhost'}:${(listener.address() as AddressInfo).port}`

  const config = loadConfig({
    WEB_PUSH_PUBLIC_KEY,
    ...env,
    ...STAND_IN_SETTINGS,
    PUBLIC_URL: env.PUBLIC_URL || url,
  })
  const standIns = await createStandIns({ config, clock })
  const adapters: Adapters = {
    gateway: standIns.gateway.adapter,
    mailer: standIns.mailer.adapter,
    assistant: standIns.assistant.adapter,
    mail: standIns.mail.adapter,
    ...options.adapters?.(config),
  }
  const open = (): Promise<OpenServer> => openServer({ config, adapters, clock, log })

  let opening = open()
  for (const { routes } of Object.values(standIns)) if (routes) front.use(routes)
  front.use(async (request, response) => void (await opening).app(request, response))
  let server = await opening

  return {
    url,
    standIns,
    current: () => server,
    async restart() {
      opening = server.close().then(open)
      server = await opening
    },
    async close() {
      listener.close().closeAllConnections()
      await server.close()
      await Promise.all(Object.values(standIns).map((standIn) => standIn.close?.()))
    },
  }
}

// Lets a browser subscribe. Nobody has its private half: pushes go only to the desk.
const WEB_PUSH_PUBLIC_KEY =
  'BM9QyojPFxhediZvcN_fReseUkAyMAZ1t9NPNDtpFvxizf2e5CQArgDU0kslkGS0xfsQEd1b2xZ8eEdgvenjs9Y'

const STAND_IN_SETTINGS = {
  SERVER_SECRET: 'for development only, and no secret at all',
  GATEWAY_URL: 'http://gateway.invalid',
  GATEWAY_SECRET: `whsec_${'A'.repeat(32)}`,
  SMTP_URL: 'smtp://mail.invalid',
  SMTP_FROM: 'clementine@mail.invalid',
}

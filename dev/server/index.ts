import dotenv from 'dotenv'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { ConfigError } from '../../server/src/config'
import { createLogger, describeError } from '../../server/src/log'
import { systemClock } from '../../server/src/time'
import { createDesk } from './desk'
import { ensureDevDatabase, PostgresUnreachableError } from './postgres'
import { startDevServer } from './start'

const [API_PORT, DESK_PORT, APP_PORT] = [4000, 4001, 8081]

dotenv.config({ path: new URL('../../server/.env', import.meta.url), quiet: true })

try {
  await serve()
} catch (error) {
  console.error(explain(error))
  process.exit(1)
}

async function serve(): Promise<void> {
  const lanHosts = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
  const appUrls = ['localhost', '127.0.0.1', ...lanHosts].map(
    (host) => `http://${host}:${APP_PORT}`
  )

  const server = await startDevServer({
    port: API_PORT,
    env: { ...process.env, DATABASE_URL: await ensureDevDatabase(), WEB_ORIGINS: appUrls.join() },
    clock: systemClock,
    log: createLogger(process.env.LOG_LEVEL || 'warn'),
  })
  await once(createDesk(server.standIns, appUrls[0]).listen(DESK_PORT, '127.0.0.1'), 'listening')

  const fromPhone = lanHosts.length ? ` (from a phone: http://${lanHosts[0]}:${API_PORT})` : ''
  console.log(`App:            ${appUrls[0]}
Caregiver view: ${appUrls[0]}/caregiver
Dev desk:       http://127.0.0.1:${DESK_PORT} (texts, pushes and sign-in codes)
API:            ${server.url}${fromPhone}`)

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
  await server.close()
  process.exit(0)
}

function explain(error: unknown): unknown {
  if (error instanceof PostgresUnreachableError || error instanceof ConfigError)
    return error.message
  if (describeError(error).code !== 'EADDRINUSE') return error
  return `Port ${API_PORT} or ${DESK_PORT} is in use. Is Clementine already running?`
}

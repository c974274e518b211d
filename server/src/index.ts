import dotenv from 'dotenv'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { promisify } from 'node:util'
import { realAdapters } from './adapters'
import { ConfigError, loadConfig } from './config'
import { createLogger, describeError } from './log'
import { openServer } from './server'
import { SECOND, systemClock } from './time'

const GRACE_MS = 15 * SECOND

dotenv.config({ quiet: true })

try {
  await serve()
} catch (error) {
  console.error(explain(error))
  process.exit(1)
}

async function serve(): Promise<void> {
  const config = loadConfig(process.env)
  const log = createLogger(config.logLevel)
  const server = await openServer({
    config,
    log,
    adapters: realAdapters(config),
    clock: systemClock,
  })
  const listener = createServer(server.app).listen(config.port, config.host)
  await once(listener, 'listening')
  log.info({ address: listener.address() }, 'listening')

  // Node would print the error's message, which may quote what someone wrote.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed')
    process.exit(1)
  })

  // A process that takes alerts and cannot send them must not go on looking healthy.
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')])
  const asked = await Promise.race([
    signalled.then(() => true),
    server.workerEnded.then(() => false),
  ])
  if (asked) log.info('stopping')
  else log.fatal('the job worker ended')

  setTimeout(() => listener.closeAllConnections(), GRACE_MS)
  await promisify(listener.close).call(listener)
  await server.close()
  process.exit(asked ? 0 : 1)
}

function explain(error: unknown): string {
  if (error instanceof ConfigError) return error.message
  const reason = (error instanceof Error && error.message) || describeError(error).code
  return `The server cannot start (${reason}). Check DATABASE_URL and PORT.`
}

import type { Logger } from 'pino'
import type { Adapters } from './adapters/types'
import type { Config } from './config'
import type { Database } from './db/connection'
import type { Limiter } from './limiter'
import type { Clock } from './time'

/** All that routes and jobs work with. */
export type Services = {
  config: Config
  adapters: Adapters
  clock: Clock
  log: Logger
  db: Database
  limiter: Limiter
}

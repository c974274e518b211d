import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import pg from 'pg'
import type { Logger } from 'pino'
import { SECOND } from '../time'

export type Database = NodePgDatabase & { $client: pg.Pool }

/** The database, or a transaction in it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>

export function connectDatabase(
  settings: { url: string; poolSize: number },
  log: Logger
): Database {
  const pool = new pg.Pool({
    connectionString: settings.url,
    max: settings.poolSize,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // A host that vanishes mid-transaction would otherwise keep a client's row locked for hours.
    idle_in_transaction_session_timeout: 20 * SECOND,
  })
  // Unheard, either event would end the process. The pool replaces the connection by itself.
  const onError = (err: Error): void => log.warn({ err }, 'database connection lost')
  pool.on('error', onError).on('connect', (connection) => connection.on('error', onError))
  return drizzle(pool, OPTIONS)
}

/** Unlike Drizzle's own, it hands over the same object for a connection, which `prepared` relies on. */
export async function transaction<T>(db: Database, work: (tx: Queries) => Promise<T>): Promise<T> {
  const connection = await db.$client.connect()
  const tx = byConnection.get(connection) ?? drizzle(connection, OPTIONS)
  byConnection.set(connection, tx)
  return tx.transaction(() => work(tx)).finally(() => connection.release())
}

const OPTIONS = { casing: 'snake_case' } as const
const byConnection = new WeakMap<pg.PoolClient, Queries>()

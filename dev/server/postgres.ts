import { randomBytes } from 'node:crypto'
import { userInfo } from 'node:os'
import pg from 'pg'
import { describeError } from '../../server/src/log'

export class PostgresUnreachableError extends Error {}

/** DATABASE_URL, or `clementine_dev` on the local server. It is created if it does not exist. */
export async function ensureDevDatabase(): Promise<string> {
  const url = process.env.DATABASE_URL || databaseUrl('clementine_dev')
  try {
    await runSql(url, 'select 1')
  } catch (error) {
    if (describeError(error).cause?.code !== NO_SUCH_DATABASE) throw error
    const name = pg.escapeIdentifier(new pg.Client(url).database ?? '')
    await runSql(databaseUrl('postgres'), `create database ${name}`)
  }
  return url
}

export type ThrowawayDatabase = { url: string; drop(): Promise<void> }

/** An empty database on the same server, for a test or a benchmark. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `clementine_test_${randomBytes(6).toString('hex')}`
  await runSql(databaseUrl('postgres'), `create database ${name}`)
  return {
    url: databaseUrl(name),
    drop: () => runSql(databaseUrl('postgres'), `drop database ${name} with (force)`),
  }
}

export async function runSql(url: string, statements: string): Promise<void> {
  const connection = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 })
  await connection.connect().catch((cause: Error) => {
    const reason = cause.message || describeError(cause).code
    throw new PostgresUnreachableError(
      `PostgreSQL could not be reached at ${connection.host}:${connection.port} (${reason}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/clementine_dev.`,
      { cause }
    )
  })
  await connection.query(statements).finally(() => connection.end())
}

const NO_SUCH_DATABASE = '3D000'

// With no host in the address, pg takes PGHOST, PGPORT and PGPASSWORD, or else localhost.
function databaseUrl(name: string): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username)
  const base = process.env.DATABASE_URL || `postgres:///?user=${user}`
  return base.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)
}

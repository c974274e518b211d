import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'
import { isRead, keepReads, type Query } from './kept-reads'
import { migrations } from './migrations'

export interface SqlDriver {
  /** One statement. */
  query: Query
  /** Any number of statements, without results. */
  exec(sql: string): Promise<void>
}

/** What a query function takes: the database, or a transaction on it. */
export type Queries = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>

export type Database = Queries & {
  /** All or nothing. Inside, use only `tx`: the database itself waits until this ends. */
  atomically<T>(work: (tx: Queries) => Promise<T>): Promise<T>
  /** Fires after a commit that changed rows, with the names of their tables. */
  onChange(listener: (tables: ReadonlySet<string>) => void): () => void
  /** Empties the write-ahead log, where deleted text would otherwise linger. */
  scrub(): Promise<void>
}

export class NewerDatabaseError extends Error {}

export async function connect(driver: SqlDriver): Promise<Database> {
  await driver.exec(SETTINGS)
  await migrate(driver)

  const { kept, direct } = keepReads((sql, params) => driver.query(sql, params))
  const listeners = new Set<(tables: ReadonlySet<string>) => void>()
  let tail: Promise<unknown> = Promise.resolve()

  // One connection has no isolation, so statements and whole transactions take turns.
  function inTurn<T>(work: (changed: Set<string>) => Promise<T>): Promise<T> {
    const changed = new Set<string>()
    const result = tail.then(() => work(changed))
    tail = result.catch(() => undefined)
    void result.then(
      () => changed.size > 0 && listeners.forEach((listener) => listener(changed)),
      () => undefined
    )
    return result
  }

  // Having the turn is isolation enough, so SQLite's transaction waits for the first write.
  function atomically<T>(work: (tx: Queries) => Promise<T>): Promise<T> {
    return inTurn((changed) =>
      transact(driver, async (begin) => {
        let writing = false
        const query: Query = async (sql, params) => {
          writing ||= !isRead(sql)
          if (!writing) return kept(sql, params)
          await begin()
          return direct(sql, params)
        }
        return work(drizzle((sql, params, method) => execute(query, changed, sql, params, method)))
      })
    )
  }

  const queries = drizzle((sql, params, method) =>
    inTurn((changed) => execute(kept, changed, sql, params, method))
  )
  return Object.assign(queries, {
    atomically,
    onChange(listener: (tables: ReadonlySet<string>) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    scrub: () => inTurn(() => driver.exec('PRAGMA wal_checkpoint(TRUNCATE)')),
  })
}

// The cache may grow to 64 MB. With the usual 2, a restore writes each index page many times over.
const SETTINGS = `PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;
  PRAGMA cache_size = -65536; PRAGMA temp_store = MEMORY`

const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/i

async function execute(
  query: Query,
  changed: Set<string>,
  sql: string,
  params: unknown[],
  method: string
): Promise<{ rows: unknown[] }> {
  const { rows, changes } = await query(sql, params)
  const table = WRITTEN_TABLE.exec(sql)?.[1]
  // With RETURNING, SQLite counts changes only after the last row has been read.
  const wrote = /\sreturning\s/i.test(sql) ? rows.length > 0 : changes > 0
  if (table && wrote) changed.add(table)
  return { rows: method === 'get' ? rows[0] : rows }
}

async function migrate(driver: SqlDriver): Promise<void> {
  const version = Number((await driver.query('PRAGMA user_version', [])).rows[0][0])
  if (version > migrations.length) throw new NewerDatabaseError()
  if (version === migrations.length) return
  await transact(driver, async (begin) => {
    await begin()
    await driver.exec(
      [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`].join(';\n')
    )
  })
}

/** `work` calls `begin` before each write. */
async function transact<T>(
  driver: SqlDriver,
  work: (begin: () => Promise<void>) => Promise<T>
): Promise<T> {
  let begun: Promise<void> | undefined
  let ended = false
  async function begin(): Promise<void> {
    if (!ended) await (begun ??= driver.exec('BEGIN IMMEDIATE'))
    if (ended) throw new Error('The transaction has ended')
  }
  try {
    const result = await work(begin).finally(() => (ended = true))
    await begun?.then(() => driver.exec('COMMIT'))
    return result
  } catch (error) {
    // A full disk rolls back by itself, and that second failure would hide the first.
    await begun?.then(() => driver.exec('ROLLBACK')).catch(() => undefined)
    throw error
  }
}

import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { runMigrations } from 'graphile-worker'
import { fileURLToPath } from 'node:url'
import type { Database } from './connection'

/** Processes that start together take turns. */
export async function migrateDatabase(db: Database): Promise<void> {
  const turn = await db.$client.connect()
  try {
    await turn.query(`select pg_advisory_lock(hashtext('clementine migrations'))`)
    await runMigrations({ pgPool: db.$client })
    await migrate(db, { migrationsFolder: FOLDER })
  } finally {
    // Closing the connection gives up its lock.
    turn.release(true)
  }
}

const FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url))

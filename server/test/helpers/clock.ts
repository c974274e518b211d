import { sql } from 'drizzle-orm'
import { runSql } from '../../../dev/server/postgres'
import type { Database } from '../../src/db/connection'

/**
 * A running clock that can jump. Jobs fall due by PostgreSQL's `now()`, so the test's database gets
 * one of its own, ahead of the built-in on the search path, that jumps too.
 */
export async function createMovableClock(databaseUrl: string, start: Date) {
  let offsetMs = start.getTime() - Date.now()
  await runSql(
    databaseUrl,
    `create schema test_clock;
     create table test_clock.shift as select ${offsetMs}::float8 as ms;
     create function test_clock.now() returns timestamptz stable language sql as
       $$ select pg_catalog.now() + ms * interval '1 millisecond' from test_clock.shift $$;
     do $$ begin
       execute format('alter database %I set search_path = public, test_clock, pg_catalog', current_database());
       execute format('alter database %I set synchronous_commit = off', current_database());
     end $$`
  )
  return {
    now: () => new Date(Date.now() + offsetMs),
    async set(db: Database, time: Date) {
      offsetMs = time.getTime() - Date.now()
      await db.execute(sql`update test_clock.shift set ms = ${offsetMs}`)
    },
  }
}

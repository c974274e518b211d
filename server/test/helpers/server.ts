import type { DeviceCredential } from '@clementine/contract/devices'
import { sql } from 'drizzle-orm'
import { setTimeout as sleep } from 'node:timers/promises'
import { createThrowawayDatabase } from '../../../dev/server/postgres'
import { startDevServer, type DevServerOptions } from '../../../dev/server/start'
import { enqueue } from '../../src/jobs/queue'
import { createLogger } from '../../src/log'
import { createMovableClock } from './clock'

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

export type TestServerOptions = Partial<Pick<DevServerOptions, 'env' | 'adapters'>> & { now?: Date }

type Call = { token?: string; body?: unknown; headers?: Record<string, string> }

/** The whole server on a database of its own, with stand-ins outside it and a clock that can jump. */
export async function startTestServer({
  now = new Date('2027-01-07T12:00:00Z'),
  env,
  adapters,
}: TestServerOptions = {}) {
  const database = await createThrowawayDatabase()
  const clock = await createMovableClock(database.url, now)
  const logs: string[] = []
  const server = await startDevServer({
    host: '127.0.0.1',
    port: 0,
    env: { DATABASE_URL: database.url, DATABASE_POOL_SIZE: '4', ...env },
    adapters,
    clock,
    log: createLogger('debug', { write: (line) => void logs.push(line) }),
  }).catch(async (error) => {
    await database.drop()
    throw error
  })
  const db = () => server.current().services.db
  await clock.set(db(), now)

  async function request(method: string, path: string, { token, body, headers }: Call = {}) {
    const response = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        Accept: 'application/json',
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    })
    const text = await response.text()
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json')
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    }
  }

  async function jobs(condition = sql`true`) {
    const { rows } = await db().execute<{ task: string }>(
      sql`select task_identifier as task from graphile_worker.jobs where ${condition}`
    )
    return rows.map(({ task }) => task)
  }

  /** Waits until every job that is due has run. */
  async function settle() {
    const busy = sql`locked_at is not null or (run_at <= now() and attempts < max_attempts)`
    while ((await jobs(busy)).length > 0) await sleep(10)
  }

  /** Jumps the clock, and waits for the jobs that fall due. */
  async function setTime(time: Date) {
    await clock.set(db(), time)
    // This also wakes the worker, which would otherwise wait for its next poll.
    await enqueue(db(), { task: 'clean_up', payload: {} })
    await settle()
  }

  return {
    ...server.standIns,
    url: server.url,
    current: server.current,
    restart: server.restart,
    now: clock.now,
    /** Every line logged, at every level. */
    logs,
    request,
    settle,
    setTime,
    pass: (ms: number) => setTime(new Date(clock.now().getTime() + ms)),
    register: async (): Promise<DeviceCredential> => (await request('POST', '/devices')).body,
    /** The tasks of the jobs that are waiting or running, but for the server's own clean-up. */
    pendingJobs: () => jobs(sql`task_identifier <> 'clean_up'`),
    /** The rows of every table that has any, the job queue's included, by table. */
    async dump() {
      const { rows: tables } = await db().execute<{ name: string; path: string }>(sql`
        select tablename as name, format('%I.%I', schemaname, tablename) as path from pg_tables
        where schemaname = 'public' or tablename like '%\\_jobs'`)
      const found: Record<string, Record<string, unknown>[]> = {}
      for (const { name, path } of tables) {
        const { rows } = await db().execute(sql`select * from ${sql.raw(path)}`)
        if (rows.length > 0) found[name] = rows
      }
      return found
    },
    close: () => server.close().finally(database.drop),
  }
}

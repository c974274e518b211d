import { sql } from 'drizzle-orm'
import { afterAll, expect, test, vi } from 'vitest'
import { runSql } from '../../../dev/server/postgres'
import { freeAbandonedJobs } from '../../src/jobs/worker'
import { MINUTE } from '../../src/time'
import { addClient, coordinator, textsTo } from '../helpers/people'
import { startTestServer } from '../helpers/server'

const server = await startTestServer()
afterAll(server.close)
const { services } = server.current()

test('a job that a dead process had taken is freed and run', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  await rose.hold([{ id: 'quiet', kind: 'silence', delayMs: MINUTE }])
  await services.db.execute(sql`
    update graphile_worker._private_jobs
    set locked_by = 'pool-dead', locked_at = now() - interval '31 seconds', attempts = 1`)
  await freeAbandonedJobs(services)
  await server.pass(MINUTE)
  expect(textsTo(server, ana)).toHaveLength(1)
})

test('alerts still go after the database drops every connection', async () => {
  const ana = coordinator('Ana')
  const rose = await addClient(server, [ana])
  await runSql(
    services.config.database.url,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`
  )
  await vi.waitFor(
    async () => expect((await rose.post({ kind: 'help' }, 'cry')).body.id).toBe('cry'),
    30_000
  )
  expect(textsTo(server, ana)).toHaveLength(1)
})

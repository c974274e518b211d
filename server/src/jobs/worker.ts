import { sql } from 'drizzle-orm'
import { Logger, run, type Task } from 'graphile-worker'
import { describeError } from '../log'
import type { Services } from '../services'
import { SECOND } from '../time'
import { tasks } from './tasks'

export type Worker = { ended: Promise<void>; stop(): Promise<void> }

export async function startWorker(services: Services): Promise<Worker> {
  const { db, log } = services
  const runner = await run({
    pgPool: db.$client,
    taskList: Object.fromEntries(
      Object.entries(tasks).map(([name, task]) => [name, asTask(services, name, task)])
    ),
    crontab: '*/15 * * * * clean_up ?max=1&priority=2',
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'error' : 'debug'](message)
    ),
    preset: {
      worker: {
        // Jobs mostly wait for the gateway, and hold no connection while they do.
        concurrentJobs: 32,
        localQueue: { size: 32 },
        pollInterval: 500,
        completeJobBatchDelay: 10,
        failJobBatchDelay: 10,
      },
    },
  })

  const watch = setInterval(() => {
    freeAbandonedJobs(services).catch((err: unknown) => log.error({ err }, 'could not free jobs'))
  }, 5 * SECOND)
  let running = true
  const ended = runner.promise.finally(() => {
    running = false
    clearInterval(watch)
  })

  return {
    ended,
    async stop() {
      if (running) await runner.stop()
      await ended
    },
  }
}

/**
 * graphile-worker leaves a dead process's jobs locked for four hours. No job of ours takes 30
 * seconds, so a lock that old is freed. If its process was only slow, the job runs twice, which each
 * is written to allow.
 */
export async function freeAbandonedJobs({ db, log }: Services): Promise<void> {
  const { rowCount } = await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < now() - interval '30 seconds'
    having count(*) > 0`)
  if (rowCount) log.warn('freed the jobs of a process that stopped answering')
}

// graphile-worker logs and stores a failure's message, so it is given one that quotes nobody.
function asTask(
  services: Services,
  name: string,
  task: (services: Services, payload: never) => Promise<void>
): Task {
  return (payload) =>
    task(services, payload as never).catch((err: unknown) => {
      services.log.error({ err, task: name }, 'job failed')
      throw new Error(describeError(err).type)
    })
}

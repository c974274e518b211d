import { count, sql } from 'drizzle-orm'
import type { Queries } from '../db/connection'
import { prepared } from '../db/prepared'

export type Payloads = {
  /** `tries` counts the calls that the gateway has had. */
  deliver: { id: string; tries: number }
  send_farewell: { id: string; tries: number }
  release_held: { clientId: string }
  repeat_alert: { clientId: string; incidentId: string; round: number }
  mail_code: { email: string }
  clean_up: object
}

export type Job = {
  [Task in keyof Payloads]: { task: Task; payload: Payloads[Task] }
}[keyof Payloads] & {
  /** A delay and not a time, so that it does not matter if the database's clock differs from ours. */
  delayMs?: number
  /** Replaces the waiting job that has the same key. */
  key?: string
  /** Goes ahead of any backlog. */
  urgent?: boolean
  maxAttempts?: number
}

/** In a transaction, the jobs exist if and only if it commits. A job may run twice. */
export async function enqueue(tx: Queries, ...jobs: Job[]): Promise<void> {
  if (jobs.length === 0) return
  await addJobs(tx).execute({ jobs: JSON.stringify(jobs) })
}

export async function cancelJob(tx: Queries, key: string): Promise<void> {
  await tx.execute(sql`select graphile_worker.remove_job(${key})`)
}

/** Every job about a client has such a key, so that all of them can be found. */
export function clientJobKey(clientId: string, name: string): string {
  return `${clientId}/${name}`
}

export async function cancelClientJobs(tx: Queries, clientId: string): Promise<void> {
  await tx.execute(sql`
    select graphile_worker.remove_job(key) from graphile_worker.jobs
    where starts_with(key, ${clientJobKey(clientId, '')})`)
}

export function codeJobKey(email: string): string {
  return `code/${email}`
}

const addJobs = prepared('add jobs', (tx) =>
  tx.select({ added: count() }).from(sql`graphile_worker.add_jobs(array(
    select (task, payload, null, now() + "delayMs" * interval '1 millisecond', "maxAttempts", key,
      case when urgent then 0 else 1 end, null)::graphile_worker.job_spec
    from json_to_recordset(${sql.placeholder('jobs')})
      as job(task text, payload json, "delayMs" float8, "maxAttempts" int, key text, urgent boolean)
  ))`)
)

import type { Express } from 'express'
import { createApp } from './app'
import { connectDatabase } from './db/connection'
import { migrateDatabase } from './db/migrate'
import { startWorker } from './jobs/worker'
import { createLimiter } from './limiter'
import type { Services } from './services'

export type OpenServer = {
  app: Express
  services: Services
  /** Settles when jobs are no longer being run, whether or not `close` was called. */
  workerEnded: Promise<void>
  close(): Promise<void>
}

/** Migrates the database and starts running jobs. The caller listens. */
export async function openServer(given: Omit<Services, 'db' | 'limiter'>): Promise<OpenServer> {
  const db = connectDatabase(given.config.database, given.log)
  const services = { ...given, db, limiter: createLimiter(db.$client, given.config.secret) }
  try {
    const app = createApp(services)
    await migrateDatabase(db)
    const worker = await startWorker(services)
    return {
      app,
      services,
      workerEnded: worker.ended,
      close: () => worker.stop().finally(() => db.$client.end()),
    }
  } catch (error) {
    await db.$client.end()
    throw error
  }
}

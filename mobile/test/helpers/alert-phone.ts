import { backendAdapters } from '@/adapters/api'
import type { SqlDriver } from '@/db/connection'
import { insertProfile } from '@/db/profiles'
import { saveCoordinator } from '@/lib/care/alerts/coordinators'
import { listStandings } from '@/lib/care/alerts/standing'
import type { Care } from '@/lib/care/context'
import { createHeartbeat, type Heartbeat } from '@/lib/heartbeat'
import type { Device } from '@/lib/ports/device'
import type { Announcement } from '@/lib/replies/types'
import { alertRoutines } from '@/lib/routines/alerts'
import type { CoordinatorDetails } from '@/lib/rules/alerts/coordinator-form'
import { isAlarming } from '@/lib/rules/alerts/incident'
import { newProfile } from '@/lib/rules/profile'
import axios from 'axios'
import { randomUUID } from 'node:crypto'
import { vi } from 'vitest'
import { createAlertServer } from './alert-server'
import { createTestCare, memoryStore } from './care'
import { openSqlite } from './sqlite'

export const ANA: CoordinatorDetails = {
  name: 'Ana',
  phone: '+12025550143',
  email: 'ana@example.com',
  alertFalls: true,
  alertCheckins: true,
  alertMissedDoses: true,
  alertSilence: false,
}

export type Phone = Awaited<ReturnType<typeof startPhone>>

/** The real routines and transport against the in-memory server, from 07:00 in New York on fake timers. */
export async function startPhone(coordinators: Partial<CoordinatorDetails>[] = [{}]) {
  const disk = await openSqlite()
  vi.useRealTimers()
  vi.useFakeTimers({
    now: new Date('2027-01-07T07:00:00-05:00'),
    toFake: ['Date', 'setTimeout', 'clearTimeout'],
  })
  const server = createAlertServer()
  axios.defaults.adapter = server.adapter
  const secrets = memoryStore()
  const awaitingNetwork = new Set<() => void>()
  let running: { heartbeat?: Heartbeat } | null = null

  const device: Device = {
    now: () => new Date(Date.now() + phone.clockErrorMs),
    newId: randomUUID,
    region: () => ({ zone: 'America/New_York', locale: 'en-US', country: 'US' }),
    isForeground: () => true,
    onForeground: () => () => {},
    onOnline(listener) {
      awaitingNetwork.add(listener)
      return () => void awaitingNetwork.delete(listener)
    },
  }

  async function launch(prepare?: (care: Care) => Promise<void>) {
    phone.kill()
    await disk.exec('ROLLBACK').catch(() => 'it was not killed in a transaction')
    const run: typeof running = (running = {})
    // A killed app stops wherever it is, and never writes again.
    const driver: SqlDriver = {
      query: (sql, params) => (running === run ? disk.query(sql, params) : new Promise(() => {})),
      exec: (sql) => (running === run ? disk.exec(sql) : new Promise(() => {})),
    }
    const api = backendAdapters('http://server.test', secrets).connectBackend(() => {})
    phone.care = (await createTestCare({ driver, api, adapters: { device } })).care
    await prepare?.(phone.care)
    const voice = {
      announce: (line: Announcement) => void phone.announced.push(line),
      withdraw() {},
    }
    run.heartbeat = createHeartbeat(phone.care, voice, alertRoutines)
    run.heartbeat.start()
    await phone.pass(0)
  }

  const phone = {
    server,
    care: undefined as unknown as Care,
    clockErrorMs: 0,
    announced: [] as Announcement[],
    /** What has been said since this was last asked. */
    said: () =>
      phone.announced
        .splice(0)
        .map(({ say }) => say)
        .join(' '),
    isOpen: () => running !== null,
    open: () => launch(),
    kill() {
      void running?.heartbeat?.stop()
      running = null
    },
    /** Every timer on the way has its turn. */
    pass: async (ms: number) => void (await vi.advanceTimersByTimeAsync(ms)),
    /** As if suspended until then. */
    async sleep(ms: number) {
      await phone.pass(0)
      vi.setSystemTime(Date.now() + ms)
      void running?.heartbeat?.beat()
      await phone.pass(0)
    },
    async reconnect() {
      server.fault = 'none'
      awaitingNetwork.forEach((listener) => listener())
      await phone.pass(0)
    },
    isAlarming: async () => (await listStandings(phone.care, isAlarming)).length > 0,
  }

  await launch(async (care) => {
    await insertProfile(care.db, {
      ...newProfile(care.newId(), care.now()),
      preferredName: 'Rose',
      setupFinishedAt: care.now(),
    })
    for (const details of coordinators) await saveCoordinator(care, { ...ANA, ...details })
  })
  return phone
}

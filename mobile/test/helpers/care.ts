import { connect, type SqlDriver } from '@/db/connection'
import { insertProfile } from '@/db/profiles'
import type { Profile } from '@/db/schema/core'
import type { Care } from '@/lib/care/context'
import { loadSettings } from '@/lib/care/settings'
import type { Adapters, Api } from '@/lib/ports'
import type { Device, KeyValueStore, Permissions } from '@/lib/ports/device'
import { newProfile } from '@/lib/rules/profile'
import { randomUUID } from 'node:crypto'
import { openSqlite } from './sqlite'

type Options = {
  now?: string
  zone?: string
  /** Null for a device that has not been set up. */
  profile?: Partial<Profile> | null
  /** Hand an earlier one in to restart the app on the same records. */
  driver?: SqlDriver
  adapters?: Partial<Adapters>
  api?: Partial<Api>
}

/** A Care on real SQLite. Change `world` to move the clock or the zone. */
export async function createTestCare(options: Options = {}) {
  const world = {
    now: new Date(options.now ?? '2027-01-07T12:00:00Z'),
    region: { zone: options.zone ?? 'America/New_York', locale: 'en-US', country: 'US' },
    advance(ms: number) {
      world.now = new Date(world.now.getTime() + ms)
    },
  }
  const device: Device = {
    now: () => world.now,
    newId: () => randomUUID(),
    region: () => world.region,
    isForeground: () => true,
    onForeground: () => () => {},
    onOnline: () => () => {},
  }
  const permissions: Permissions = {
    check: async () => 'granted',
    request: async () => 'granted',
    openSettings: null,
  }
  const adapters = {
    device,
    permissions,
    preferences: memoryStore(),
    secrets: memoryStore(),
    ...options.adapters,
  } as Adapters
  const driver = options.driver ?? (await openSqlite())
  const care: Care = {
    db: await connect(driver),
    adapters,
    api: (options.api ?? {}) as Api,
    settings: await loadSettings(adapters.preferences),
    now: adapters.device.now,
    newId: adapters.device.newId,
    region: adapters.device.region,
  }
  if (options.profile !== null && !options.driver) {
    await insertProfile(care.db, {
      ...newProfile(care.newId(), world.now),
      name: 'Rose Alder',
      preferredName: 'Rose',
      setupFinishedAt: world.now,
      ...options.profile,
    })
  }
  return { care, world, driver }
}

export function memoryStore(): KeyValueStore {
  const values = new Map<string, string>()
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  }
}

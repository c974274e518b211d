import type { Database } from '@/db/connection'
import type { Adapters, Api } from '@/lib/ports'
import type { Region } from '@/lib/rules/format'
import type { Settings } from './settings'

/** All that an action needs. Actions are plain functions that take this first. */
export type Care = {
  db: Database
  adapters: Adapters
  api: Api
  settings: Settings
  now(): Date
  newId(): string
  region(): Region
}

/** State that lives in memory beside one Care, such as work in flight. A wipe starts it afresh. */
export function perCare<T>(create: (care: Care) => T): (care: Care) => T {
  const made = new WeakMap<Care, T>()
  return (care) => {
    if (!made.has(care)) made.set(care, create(care))
    return made.get(care) as T
  }
}

import type { Queries } from '@/db/connection'
import {
  deleteDoseEvents,
  insertDoseEvents,
  listRecentDoseEvents,
  updateDoseEvents,
} from '@/db/dose-events'
import { listMedicines, updateMedicine } from '@/db/medicines'
import { findProfile } from '@/db/profiles'
import { after } from '@/lib/rules/local-time'
import { catchUp } from '@/lib/rules/medicines/catch-up'
import { COMPLIANCE_MS } from '@/lib/rules/medicines/dose-status'
import type { Revision } from '@/lib/rules/medicines/revise'
import type { Regimen } from '@/lib/rules/medicines/schedule'
import { perCare, type Care } from '../context'

/** The regimen, brought up to date with the clock. While nothing changes it costs no query. */
export async function readRegimen(care: Care): Promise<Regimen> {
  const cache = cacheOf(care)
  if (cache.held && isCurrent(care, cache.held)) return cache.held
  // Several routines and screens ask after each write, and one read serves them all.
  return (cache.reading ??= readInto(care, cache))
}

/** The same, inside a transaction that goes on to change it. */
export async function settleRegimen(care: Care, tx: Queries): Promise<Stored> {
  const now = care.now()
  const stored = await readStored(tx, now)
  const due = catchUp(stored, stored.setupFinishedAt, now, care.region().zone)
  if (!due) return stored
  await writeRevision(care, tx, { ...due, removed: [] })
  for (const { id } of due.extended) await updateMedicine(tx, id, { generatedThrough: due.through })
  return readStored(tx, now)
}

export async function writeRevision(care: Care, tx: Queries, revision: Revision): Promise<void> {
  await deleteDoseEvents(tx, revision.removed)
  await updateDoseEvents(tx, revision.changed)
  await insertDoseEvents(
    tx,
    revision.added.map((dose) => ({ id: care.newId(), ...dose }))
  )
}

type Stored = Regimen & { setupFinishedAt: Date | null; readAt: Date }

type Cache = { held: Stored | null; reading: Promise<Stored> | null }

const SOURCES = ['medicines', 'dose_events', 'profiles']

const cacheOf = perCare((care) => {
  const cache: Cache = { held: null, reading: null }
  care.db.onChange((tables) => {
    if (SOURCES.some((name) => tables.has(name))) cache.held = null
  })
  return cache
})

// Transactions take turns, so a later write clears what was read only after it has been kept.
async function readInto(care: Care, cache: Cache): Promise<Stored> {
  try {
    return (cache.held = await care.db.atomically((tx) => settleRegimen(care, tx)))
  } finally {
    cache.reading = null
  }
}

// A clock that has been put back needs older doses than were read.
function isCurrent(care: Care, held: Stored): boolean {
  const now = care.now()
  return held.readAt <= now && !catchUp(held, held.setupFinishedAt, now, care.region().zone)
}

async function readStored(tx: Queries, now: Date): Promise<Stored> {
  return {
    medicines: await listMedicines(tx),
    doses: await listRecentDoseEvents(tx, after(now, -COMPLIANCE_MS)),
    setupFinishedAt: (await findProfile(tx))?.setupFinishedAt ?? null,
    readAt: now,
  }
}

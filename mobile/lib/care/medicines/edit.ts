import { deleteMedicine, insertMedicine, updateMedicine } from '@/db/medicines'
import type { Medicine } from '@/db/schema/medicines'
import { toLocal } from '@/lib/rules/local-time'
import type { MedicineDetails } from '@/lib/rules/medicines/medicine-form'
import { dayLimitOf, reviseDoses } from '@/lib/rules/medicines/revise'
import { pillsLeft } from '@/lib/rules/medicines/supply'
import { storedThrough } from '@/lib/rules/medicines/too-soon'
import type { Care } from '../context'
import { settleRegimen, writeRevision } from './regimen'

/** Returns its id. */
export function addMedicine(care: Care, details: MedicineDetails): Promise<string> {
  return care.db.atomically(async (tx) => {
    const id = care.newId()
    await insertMedicine(tx, {
      ...details,
      id,
      active: true,
      refillWarned: false,
      savedAt: care.now(),
      generatedThrough: null,
      dayLimit: null,
    })
    await settleRegimen(care, tx)
    return id
  })
}

/** `shown` is the medicine as the form opened on it. */
export function editMedicine(care: Care, shown: Medicine, details: MedicineDetails): Promise<void> {
  const { pillCount, ...rest } = details
  // A dose confirmed while the form was open has lowered the count since.
  const recounted = pillCount !== pillsLeft(shown)
  return changeMedicine(care, shown.id, recounted ? { ...details, refillWarned: false } : rest)
}

export function setMedicineActive(care: Care, id: string, active: boolean): Promise<void> {
  return changeMedicine(care, id, { active })
}

/** Its history goes with it. */
export async function removeMedicine(care: Care, id: string): Promise<void> {
  await deleteMedicine(care.db, id)
  await care.db.scrub()
}

function changeMedicine(care: Care, id: string, change: Partial<Medicine>): Promise<void> {
  return care.db.atomically(async (tx) => {
    const { medicines, doses } = await settleRegimen(care, tx)
    const before = medicines.find((medicine) => medicine.id === id)
    if (!before) throw new Error('That medicine has been deleted')
    const now = care.now()
    const { zone } = care.region()
    const saved = { ...change, savedAt: now, dayLimit: dayLimitOf(before, toLocal(now, zone).date) }
    const generatedThrough = storedThrough({ ...before, ...saved }, doses, zone)
    await updateMedicine(tx, id, { ...saved, generatedThrough })
    const edit = { before, after: { ...before, ...saved, generatedThrough } }
    await writeRevision(care, tx, reviseDoses(edit, doses, now, zone))
  })
}

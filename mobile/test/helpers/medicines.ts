import type { Care } from '@/lib/care/context'
import { addMedicine } from '@/lib/care/medicines/edit'
import { readRegimen } from '@/lib/care/medicines/regimen'
import type { MedicineDetails } from '@/lib/rules/medicines/medicine-form'

/** Metformin every day at 08:00, unless changed. */
export function medicineDetails(change: Partial<MedicineDetails> = {}): MedicineDetails {
  return {
    name: 'Metformin',
    rxcui: null,
    dose: '500 mg',
    times: ['08:00'],
    startDate: '2020-01-01',
    endDate: null,
    notes: null,
    nickname: null,
    schedule: { kind: 'daily' },
    pillCount: null,
    pillsPerDose: 1,
    ...change,
  }
}

export async function addTestMedicine(care: Care, change: Partial<MedicineDetails> = {}) {
  const id = await addMedicine(care, medicineDetails(change))
  return (await readRegimen(care)).medicines.find((medicine) => medicine.id === id)!
}

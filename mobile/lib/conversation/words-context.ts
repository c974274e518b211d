import { listMedicineNames } from '@/db/medicines'
import type { Care } from '@/lib/care/context'
import type { WordsContext } from '@/lib/intents/types'
import { toLocal } from '@/lib/rules/local-time'
import { quietly } from './quietly'

export function wordsContext(care: Care, medicines: string[]): WordsContext {
  const { zone, country } = care.region()
  return { now: toLocal(care.now(), zone), country, medicines }
}

export async function knownMedicines(care: Care): Promise<string[]> {
  return (await quietly(() => listMedicineNames(care.db))) ?? []
}

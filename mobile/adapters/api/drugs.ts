import type { DrugNameSource } from '@/lib/ports/drugs'
import type { Transport } from '@/lib/ports/transport'

export function createDrugNameSource(_transport: Transport): DrugNameSource {
  return {}
}

import { BackendError } from '@/lib/ports/transport'
import { DRUG_QUERY_LIMIT, type DrugName } from '@clementine/contract/drugs'
import type { Care } from '../context'

/** Suggestions only: without the server there are none, and what was typed is used as it is. */
export async function suggestNames(
  care: Care,
  typed: string,
  signal?: AbortSignal
): Promise<DrugName[]> {
  const text = typed.trim().slice(0, DRUG_QUERY_LIMIT)
  try {
    return text.length < 2 ? [] : await care.api.drugs.search(text, signal)
  } catch (error) {
    if (error instanceof BackendError) return []
    throw error
  }
}

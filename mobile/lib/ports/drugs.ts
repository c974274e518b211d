import type { DrugName } from '@clementine/contract/drugs'

export interface DrugNameSource {
  /** The best few names, best first. Rejects with a BackendError when the server is out of reach. */
  search(text: string, signal?: AbortSignal): Promise<DrugName[]>
}

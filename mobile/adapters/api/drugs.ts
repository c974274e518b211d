import type { DrugNameSource } from '@/lib/ports/drugs'
import type { Transport } from '@/lib/ports/transport'
import { DRUG_QUERY_LIMIT, drugSearchResponse } from '@clementine/contract/drugs'

export function createDrugNameSource(transport: Transport): DrugNameSource {
  return {
    async search(text, signal) {
      const { drugs } = await transport.json({
        sends: 'drug-lookup',
        method: 'POST',
        path: '/drugs/search',
        body: { text: text.slice(0, DRUG_QUERY_LIMIT) },
        response: drugSearchResponse,
        auth: 'none',
        signal,
      })
      return drugs
    },
  }
}

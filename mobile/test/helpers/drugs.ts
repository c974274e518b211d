import type { DrugNameSource } from '@/lib/ports/drugs'
import { BackendError } from '@/lib/ports/transport'

/** A few names. Set `offline` to make it fail as the real one does. */
export function fakeDrugNameSource() {
  const source = {
    offline: false as boolean,
    async search(text: string) {
      if (source.offline) throw new BackendError('offline')
      return NAMES.filter(({ name }) => name.toLowerCase().startsWith(text.trim().toLowerCase()))
    },
  }
  return source satisfies DrugNameSource
}

const NAMES = [
  { name: 'Metformin', rxcui: '6809', generic: null },
  { name: 'Metoprolol', rxcui: '6918', generic: null },
  { name: 'Lisinopril', rxcui: '29046', generic: null },
  { name: 'Paracetamol', rxcui: '161', generic: 'acetaminophen' },
]

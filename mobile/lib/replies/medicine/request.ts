import type { Medicine } from '@/db/schema/medicines'
import type { Care } from '@/lib/care/context'
import type { IntentOf } from '@/lib/intents/types'
import type { Region } from '@/lib/rules/format'
import type { LocalDate } from '@/lib/rules/local-time'
import type { Regimen } from '@/lib/rules/medicines/schedule'

export type MedicineRequest = Pick<IntentOf<'medicine'>, 'date' | 'partOfDay'> & {
  care: Care
  now: Date
  today: LocalDate
  region: Region
  doses: Regimen['doses']
  /** Those that were named, or all of them. */
  medicines: Medicine[]
  named: false | 'exactly' | 'by sound'
}

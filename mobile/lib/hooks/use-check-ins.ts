import { checkIns, type CheckIn } from '@/db/schema/check-ins'
import { recentCheckIns } from '@/lib/care/check-ins'
import type { LocalDate } from '@/lib/rules/local-time'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRecords } from './use-records'

export function useCheckIns(today: LocalDate): UseQueryResult<CheckIn[]> {
  return useRecords(['check-ins', today], [checkIns], (care) => recentCheckIns(care, today))
}

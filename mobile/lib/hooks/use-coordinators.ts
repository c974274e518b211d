import { listCoordinators } from '@/db/coordinators'
import { coordinators, type Coordinator } from '@/db/schema/alerts'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRecords } from './use-records'

export function useCoordinators(): UseQueryResult<Coordinator[]> {
  return useRecords(['coordinators'], [coordinators], ({ db }) => listCoordinators(db))
}

import { doseEvents, medicines } from '@/db/schema/medicines'
import { readRegimen } from '@/lib/care/medicines/regimen'
import type { Regimen } from '@/lib/rules/medicines/schedule'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRecords } from './use-records'

export function useRegimen(): UseQueryResult<Regimen> {
  return useRecords(['regimen'], [medicines, doseEvents], readRegimen)
}

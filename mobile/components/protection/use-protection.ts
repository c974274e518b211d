import { coordinators } from '@/db/schema/alerts'
import { checkProtection, type Finding } from '@/lib/care/protection'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useCallback } from 'react'

/** The quiet check. It is under the permissions' key, so that granting one renews it. */
export function useFindings(): UseQueryResult<Finding[]> {
  return useRecords(['permission', 'protection', useNow()], [coordinators], (care) =>
    checkProtection(care, 'quiet')
  )
}

export function useCheckNow(): () => Promise<void> {
  const care = useCare()
  const client = useQueryClient()
  return useCallback(async () => {
    await checkProtection(care, 'asked')
    await client.invalidateQueries({ queryKey: ['permission'] })
  }, [care, client])
}

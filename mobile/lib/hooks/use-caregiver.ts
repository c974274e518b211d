import { fetchOverview, type Overview } from '@/lib/caregiver/requests'
import { openAppAs } from '@/lib/caregiver/role'
import type { CaregiverSession } from '@/lib/caregiver/session'
import type { DeviceSettings } from '@/lib/care/settings'
import { SECOND } from '@/lib/rules/local-time'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { createContext, type Context } from 'react'
import { useProvided, useRuntime, useUpdateSettings } from './use-runtime'

export const CaregiverContext: Context<CaregiverSession | null> =
  createContext<CaregiverSession | null>(null)

export function useCaregiverSession(): CaregiverSession {
  return useProvided(CaregiverContext)
}

/** Linked clients and open alerts, asked for again every few seconds while the view is in front. */
export function useOverview(): UseQueryResult<Overview> {
  const session = useCaregiverSession()
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => fetchOverview(session),
    refetchInterval: 4 * SECOND,
  })
}

export function useOpenAppAs(): (role: DeviceSettings['role']) => Promise<void> {
  const { preferences } = useRuntime().adapters
  const update = useUpdateSettings()
  return (role) => openAppAs(role, preferences, update)
}

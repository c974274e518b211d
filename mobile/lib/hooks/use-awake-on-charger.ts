import { useQuery } from '@tanstack/react-query'
import { useEffect, useSyncExternalStore } from 'react'
import { useRuntime } from './use-runtime'

/** A phone cannot listen once its screen sleeps. */
export function useAwakeOnCharger(): void {
  const { power, device } = useRuntime().adapters
  const foreground = useSyncExternalStore(device.onForeground, device.isForeground)
  const { data: charging } = useQuery({
    queryKey: ['charging'],
    queryFn: async () => (await power.battery())?.charging ?? false,
    refetchInterval: 10_000,
  })
  useEffect(
    () => (charging && foreground ? power.keepAwake('charger') : undefined),
    [charging, foreground, power]
  )
}

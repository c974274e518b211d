import type { PermissionName, PermissionState } from '@/lib/ports/device'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCare, useConversation } from './use-services'

export type Permission = {
  /** Undefined until it has been read. */
  state: PermissionState | undefined
  /** Asks, or opens the system's settings once it can no longer ask. */
  turnOn(): Promise<void>
}

export function usePermission(name: PermissionName): Permission {
  const { permissions } = useCare().adapters
  const conversation = useConversation()
  const client = useQueryClient()
  const { data: state } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => permissions.check(name),
  })
  return {
    state,
    async turnOn() {
      if (state === 'blocked' && permissions.openSettings) await permissions.openSettings()
      else await permissions.request(name)
      await client.invalidateQueries({ queryKey: ['permission'] })
      conversation.refresh()
    },
  }
}

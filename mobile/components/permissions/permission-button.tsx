import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { usePermission } from '@/lib/hooks/use-permission'
import { useRuntime } from '@/lib/hooks/use-runtime'
import type { PermissionName } from '@/lib/ports/device'
import type { ReactNode } from 'react'

type PermissionButtonProps = { name: PermissionName; label: string; 'aria-label'?: string }

/** Draws nothing unless the permission is off and can be turned on. */
export function PermissionButton({ name, ...labels }: PermissionButtonProps): ReactNode {
  const { state, turnOn } = usePermission(name)
  const { openSettings } = useRuntime().adapters.permissions
  if (state !== 'unasked' && state !== 'blocked') return null
  return (
    <>
      {state === 'blocked' && !openSettings && (
        <Text variant="small">
          Your browser has blocked this. First allow it from the icon beside the page&apos;s
          address.
        </Text>
      )}
      <Button variant="outline" size="small" onPress={turnOn} {...labels} />
    </>
  )
}

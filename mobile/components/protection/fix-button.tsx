import { PermissionButton } from '@/components/permissions/permission-button'
import { Button } from '@/components/ui/button'
import type { Safeguard } from '@/lib/care/protection'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { safeguards } from './safeguards'
import { useCheckNow } from './use-protection'

export function FixButton({ safeguard }: { safeguard: Safeguard }): ReactNode {
  const checkNow = useCheckNow()
  const place = PLACES[safeguard]
  if (safeguard === 'notifications')
    return <PermissionButton name="notifications" label="Turn on notifications" />
  if (!place)
    return (
      <Button
        variant="outline"
        size="small"
        label="Check again"
        aria-label={`Check again: ${safeguards[safeguard].title}`}
        onPress={checkNow}
      />
    )
  return (
    <Button
      variant="outline"
      size="small"
      label={`Open ${place}`}
      onPress={() => router.navigate(`/${place.toLowerCase()}`)}
    />
  )
}

const PLACES: Partial<Record<Safeguard, string>> = {
  microphone: 'Permissions',
  coordinator: 'Coordinators',
}

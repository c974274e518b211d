import { Button } from '@/components/ui/button'
import type { Safeguard } from '@/lib/care/protection'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useCheckNow } from './use-protection'

export function FixButton({ safeguard }: { safeguard: Safeguard }): ReactNode {
  const checkNow = useCheckNow()
  const place = PLACES[safeguard]
  if (!place)
    return (
      <Button
        variant="outline"
        size="small"
        label="Check again"
        aria-label={`Check again: ${safeguard}`}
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
  notifications: 'Permissions',
  coordinator: 'Coordinators',
}

import { Text } from '@/components/ui/text'
import { useCare } from '@/lib/hooks/use-services'
import { emergencyNumber } from '@/lib/rules/alerts/phone-number'
import type { ReactNode } from 'react'

export function NotMonitored(): ReactNode {
  const number = emergencyNumber(useCare().region().country)
  return (
    <Text variant="small" color="muted-foreground">
      Clementine is not a monitored emergency service. In an emergency, call {number}.
    </Text>
  )
}

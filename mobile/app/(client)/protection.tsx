import { ProtectionList } from '@/components/protection/protection-list'
import { Screen } from '@/components/ui/screen'
import type { ReactNode } from 'react'

export default function ProtectionScreen(): ReactNode {
  return (
    <Screen title="Am I protected?" subtitle="Clementine is not a monitored emergency service.">
      <ProtectionList />
    </Screen>
  )
}

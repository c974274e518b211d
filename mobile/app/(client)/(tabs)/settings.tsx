import { Screen } from '@/components/ui/screen'
import type { ReactNode } from 'react'

export default function SettingsScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Settings">
      {null}
    </Screen>
  )
}

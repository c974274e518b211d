import { Screen } from '@/components/ui/screen'
import type { ReactNode } from 'react'

export default function TodayScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Today">
      {null}
    </Screen>
  )
}

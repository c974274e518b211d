import { Credits } from '@/components/settings/credits'
import { Screen } from '@/components/ui/screen'
import type { ReactNode } from 'react'

export default function AboutScreen(): ReactNode {
  return (
    <Screen
      title="About"
      subtitle="Clementine is not a medical device or a monitored emergency service.">
      <Credits />
    </Screen>
  )
}

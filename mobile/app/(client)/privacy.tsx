import { DisclosureList } from '@/components/privacy/disclosure-list'
import { Screen } from '@/components/ui/screen'
import type { ReactNode } from 'react'

export default function PrivacyScreen(): ReactNode {
  return (
    <Screen title="What leaves this device" subtitle="This is the whole list.">
      <DisclosureList />
    </Screen>
  )
}

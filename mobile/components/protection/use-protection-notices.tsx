import { Banner } from '@/components/ui/banner'
import type { Finding, Safeguard } from '@/lib/care/protection'
import { usePermission } from '@/lib/hooks/use-permission'
import type { ReactElement } from 'react'
import { FixButton } from './fix-button'
import { safeguards } from './safeguards'
import { useFindings } from './use-protection'

export function useProtectionNotices(): ReactElement[] {
  const { state = 'granted' } = usePermission('notifications')
  const { data = [] } = useFindings()
  const failures = data.filter(({ safeguard, fix }) => fix && FROM_THE_CHECK.includes(safeguard))
  if (state !== 'granted') failures.push(NOTIFICATIONS_OFF)
  return failures.map(({ safeguard, found, fix }) => (
    <Banner
      bare
      key={safeguard}
      tone="warning"
      icon={safeguards[safeguard].icon}
      title={found.replace(/\.$/, '')}
      detail={fix ?? ''}>
      <FixButton safeguard={safeguard} />
    </Banner>
  ))
}

// The talk panel names trouble with the microphone and the voice, with their own fixes.
const FROM_THE_CHECK: Safeguard[] = ['battery', 'coordinator', 'server']

// Known at once, while the whole check waits for the network and the recogniser.
const NOTIFICATIONS_OFF: Finding = {
  safeguard: 'notifications',
  found: 'Notifications are off',
  fix: 'Reminders will only show inside the app.',
}

import { Banner } from '@/components/ui/banner'
import type { ReactNode } from 'react'
import { FixButton } from './fix-button'
import { useFindings } from './use-protection'

export function ProtectionNotices(): ReactNode {
  // The talk panel and the medicine notices name these two, with their own fixes.
  const findings = useFindings().data?.filter(
    ({ safeguard }) => safeguard !== 'microphone' && safeguard !== 'notifications'
  )
  return findings?.map(({ safeguard, found, fix }) =>
    fix === null ? null : (
      <Banner key={safeguard} tone="warning" title={found} detail={fix}>
        <FixButton safeguard={safeguard} />
      </Banner>
    )
  )
}

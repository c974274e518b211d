import { Banner } from '@/components/ui/banner'
import type { Standing } from '@/lib/care/alerts/standing'
import { useNow } from '@/lib/hooks/use-now'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise, formatMoment } from '@/lib/rules/format'
import { isUrgent } from '@clementine/contract/alerts'
import type { ReactNode } from 'react'
import { PROGRESS_TONES } from './progress-tones'

type StandingBannerProps = { standing: Standing; children?: ReactNode }

export function StandingBanner({ standing, children }: StandingBannerProps): ReactNode {
  const { incident, progress, title, detail } = standing
  const when = capitalise(formatMoment(incident.happenedAt, useNow(), useCare().region()))
  const done = progress === 'sent' && !isUrgent(incident.kind)
  return (
    <Banner
      tone={done ? 'success' : PROGRESS_TONES[progress]}
      title={title}
      detail={`${when}. ${detail}`}>
      {children}
    </Banner>
  )
}

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { comeBack } from '@/lib/care/alerts/away'
import { useNow } from '@/lib/hooks/use-now'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import { awayUntil } from '@/lib/rules/alerts/away'
import { formatDay } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import Luggage from 'lucide-react-native/icons/luggage'
import type { ReactNode } from 'react'

/** Draws nothing unless the client is away. */
export function AwayNotice(): ReactNode {
  const care = useCare()
  const now = useNow()
  const until = awayUntil(useProfile(), toLocal(now, care.region().zone).date)
  if (!until) return null
  return (
    <Banner
      tone="warning"
      icon={Luggage}
      title={`You're away until ${formatDay(until, now, care.region())}`}
      detail="Until then, nobody is told about missed doses or silence.">
      <Button variant="outline" size="small" label="I'm back" onPress={() => comeBack(care)} />
    </Banner>
  )
}

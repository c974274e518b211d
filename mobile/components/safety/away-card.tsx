import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { MomentField } from '@/components/ui/moment-field'
import { goAway } from '@/lib/care/alerts/away'
import { useNow } from '@/lib/hooks/use-now'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import { awayProblem, awayUntil } from '@/lib/rules/alerts/away'
import { toLocal } from '@/lib/rules/local-time'
import Luggage from 'lucide-react-native/icons/luggage'
import { useState, type ReactNode } from 'react'
import { AwayNotice } from './away-notice'

export function AwayCard(): ReactNode {
  const care = useCare()
  const today = toLocal(useNow(), care.region().zone).date
  const away = awayUntil(useProfile(), today) !== null
  const [until, setUntil] = useState('')
  const [tried, setTried] = useState(false)
  const problem = awayProblem(until, today)

  // Behind a button, because a half-typed date must not turn alerts off.
  async function pause(): Promise<void> {
    setTried(problem !== null)
    if (!problem) await goAway(care, until)
  }

  return (
    <Card
      title="I'm away"
      icon={Luggage}
      description="Pauses alerts about missed doses and silence. Reminders, Help and fall alerts still work.">
      {away ? (
        <AwayNotice />
      ) : (
        <>
          <MomentField
            mode="date"
            label="Back on"
            value={until}
            onChange={setUntil}
            error={(tried && problem) || undefined}
          />
          <Button variant="outline" label="Pause these alerts" onPress={pause} />
        </>
      )}
    </Card>
  )
}

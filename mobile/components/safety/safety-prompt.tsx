import { Prompt } from '@/components/ui/prompt'
import { setDismissed } from '@/lib/care/alerts/help'
import { useCare } from '@/lib/hooks/use-services'
import { useStandings } from '@/lib/hooks/use-standings'
import { isAlarming, isAskedFor, mayNeedAlarm } from '@/lib/rules/alerts/incident'
import { isUrgent } from '@clementine/contract/alerts'
import { useEffect, type ReactNode } from 'react'
import { AlertProgress } from './alert-progress'
import { Countdown } from './countdown'

/** Covers any screen during a fall or a call for help. */
export function SafetyPrompt(): ReactNode {
  const care = useCare()
  const { alarm, power } = care.adapters
  const urgent = useStandings().filter(({ incident }) => isUrgent(incident.kind))
  const open = urgent.filter(({ incident }) => !incident.dismissed)
  const counting = urgent.find(({ progress }) => progress === 'counting')
  const shown = urgent.find(({ incident }) => isAlarming(incident)) ?? open.at(0)

  // A sleeping phone stops retrying, and cannot say who is responding.
  const waiting =
    urgent.some(({ incident }) => mayNeedAlarm(incident)) || shown?.progress === 'sent'
  useEffect(() => (waiting ? power.keepAwake('alert') : undefined), [power, waiting])
  useEffect(() => void alarm.prepare(), [alarm])

  if (counting) {
    const title = isAskedFor(counting.incident) ? 'Getting help' : 'Are you OK?'
    return (
      <Prompt key={counting.incident.id} rank="safety" label={title}>
        <Countdown title={title} standing={counting} />
      </Prompt>
    )
  }
  if (!shown) return null
  const ids = open.map(({ incident }) => incident.id)
  return (
    <Prompt rank="safety" label="Your alert">
      <AlertProgress standing={shown} onClose={() => setDismissed(care, ids, true)} />
    </Prompt>
  )
}

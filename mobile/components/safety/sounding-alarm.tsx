import { Button } from '@/components/ui/button'
import { stopAlarm } from '@/lib/care/alerts/help'
import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useCare } from '@/lib/hooks/use-services'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useEffect, type ReactNode } from 'react'

/** The alarm sounds for as long as its stop button is there. */
export function SoundingAlarm(): ReactNode {
  const care = useCare()
  const { alarm } = care.adapters
  const speaking = useConversationState('phase') === 'speaking'
  useEffect(() => alarm.sound(), [alarm])
  useEffect(() => alarm.soften(speaking), [alarm, speaking])
  return (
    <Button
      variant="destructive"
      size="answer"
      icon={BellOff}
      label="Stop the alarm"
      onPress={() => stopAlarm(care)}
    />
  )
}

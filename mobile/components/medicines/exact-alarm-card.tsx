import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { useRuntime } from '@/lib/hooks/use-runtime'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import type { ReactNode } from 'react'

/** It shows no On or Off, because the state of this permission cannot be read. */
export function ExactAlarmCard(): ReactNode {
  const { scheduler, permissions } = useRuntime().adapters
  if (!scheduler.openExactAlarmSettings) return null
  return (
    <Card
      title="Reminders on time"
      icon={AlarmClock}
      description="Android can hold a reminder back by an hour. To prevent that, allow alarms and reminders, and set my battery use to Unrestricted.">
      <Button
        variant="outline"
        size="small"
        label="Allow alarms and reminders"
        onPress={scheduler.openExactAlarmSettings}
      />
      <Button
        variant="outline"
        size="small"
        label="Change battery use"
        onPress={() => permissions.openSettings?.()}
      />
    </Card>
  )
}

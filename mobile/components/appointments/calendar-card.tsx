import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { updateProfile } from '@/db/profiles'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState, type ReactNode } from 'react'

export function CalendarCard(): ReactNode {
  const { db, adapters } = useCare()
  const { calendar, permissions } = adapters
  const { calendarCopy } = useProfile()
  const [refused, setRefused] = useState(false)

  async function change(wanted: boolean): Promise<void> {
    const allowed = wanted && Boolean(await calendar?.requestAccess())
    setRefused(wanted && !allowed)
    await updateProfile(db, { calendarCopy: allowed })
  }

  return (
    <Card title="Calendar" icon={CalendarDays}>
      {calendar ? (
        <SwitchRow
          label="Copy appointments to this phone's calendar"
          hint="That calendar may be shared with an online account. Your notes are not copied."
          value={calendarCopy}
          onChange={change}
        />
      ) : (
        <Text color="muted-foreground">
          Copying appointments to your calendar is not available in a browser. The phone app can do
          it.
        </Text>
      )}
      {refused && (
        <Banner
          tone="warning"
          title="I can't write to a calendar"
          detail="Allow calendar access, and check that this phone has a calendar.">
          {permissions.openSettings && (
            <Button variant="outline" label="Open settings" onPress={permissions.openSettings} />
          )}
        </Banner>
      )}
    </Card>
  )
}

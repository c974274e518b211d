import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconLine } from '@/components/ui/icon-line'
import { Text } from '@/components/ui/text'
import type { Appointment, Reminder } from '@/db/schema/core'
import { useCare } from '@/lib/hooks/use-services'
import { leadWords } from '@/lib/rules/appointment'
import { capitalise, formatMoment } from '@/lib/rules/format'
import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Check from 'lucide-react-native/icons/check'
import MapPin from 'lucide-react-native/icons/map-pin'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** Without `reminders` it is a past appointment, which is only read. */
export function AppointmentCard({
  appointment,
  reminders,
}: {
  appointment: Appointment
  reminders?: Reminder[]
}): ReactNode {
  const care = useCare()
  const { id, title, startAt, location, notes } = appointment
  const when = (instant: Date): string =>
    capitalise(formatMoment(instant, care.now(), care.region()))
  return (
    <Card role="group" aria-label={title} title={title} className="gap-3">
      <Text variant="strong" color="primary">
        {when(startAt)}
      </Text>
      {location ? (
        <IconLine as={MapPin} color="muted-foreground" size={24}>
          <Text>{location}</Text>
        </IconLine>
      ) : null}
      {notes ? <Text>{notes}</Text> : null}
      {reminders?.length === 0 && (
        <Banner
          tone="warning"
          icon={BellOff}
          title="No reminders"
          detail="It was saved 30 minutes or less before it starts."
        />
      )}
      {reminders && reminders.length > 0 && (
        <View role="list" aria-label="Reminders" className="gap-2 border-t border-border pt-3">
          {reminders.map((reminder) => (
            <IconLine
              role="listitem"
              key={reminder.id}
              as={reminder.status === 'fired' ? Check : Bell}
              color="muted-foreground"
              size={24}>
              <Text variant="label">
                {leadWords[reminder.offsetMin]} before
                {reminder.status === 'fired' ? ', done' : ''}
              </Text>
              <Text variant="small" color="muted-foreground">
                {when(reminder.fireAt)}
              </Text>
            </IconLine>
          ))}
        </View>
      )}
      {reminders && (
        <Button
          variant="outline"
          size="small"
          icon={Pencil}
          label="Edit"
          aria-label={`Edit ${title}`}
          onPress={() => router.push(`/appointments/${id}`)}
        />
      )}
    </Card>
  )
}

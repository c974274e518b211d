import { AppointmentCard } from '@/components/appointments/appointment-card'
import { AppointmentForm } from '@/components/appointments/appointment-form'
import { EmptyState } from '@/components/ui/empty-state'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { findAppointment } from '@/db/appointments'
import { appointments } from '@/db/schema/core'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function AppointmentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const now = useNow()
  const query = useRecords(['appointment', id], [appointments], ({ db }) => findAppointment(db, id))
  const { data } = query
  // Keyed by its time, so that a move by voice is not saved over by the open form.
  if (data && data.startAt > now)
    return <AppointmentForm key={data.startAt.getTime()} appointment={data} />
  return (
    <Screen
      title="Appointment"
      subtitle={data ? 'This one has passed, so it cannot be changed.' : undefined}>
      <Loaded query={query}>
        {(appointment) =>
          appointment ? (
            <AppointmentCard appointment={appointment} />
          ) : (
            <EmptyState title="It is no longer here" detail="This appointment has been deleted." />
          )
        }
      </Loaded>
    </Screen>
  )
}

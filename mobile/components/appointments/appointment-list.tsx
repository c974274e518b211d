import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Loaded } from '@/components/ui/loaded'
import { listAppointments, listPastAppointments } from '@/db/appointments'
import { listRemindersOfAppointmentsFrom } from '@/db/reminders'
import { appointments, reminders } from '@/db/schema/core'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise, formatMoment } from '@/lib/rules/format'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { AppointmentCard } from './appointment-card'

export function AppointmentList(): ReactNode {
  const now = useNow()
  const region = useCare().region()
  const [comingLimit, setComingLimit] = useState(PAGE)
  const [pastLimit, setPastLimit] = useState(PAGE)
  const query = useRecords(
    ['appointments', now, pastLimit],
    [appointments, reminders],
    async ({ db }) => ({
      coming: await listAppointments(db, now),
      planned: await listRemindersOfAppointmentsFrom(db, now),
      past: await listPastAppointments(db, now, pastLimit + 1),
    })
  )
  return (
    <Loaded query={query}>
      {({ coming, planned, past }) => (
        <>
          {coming.length === 0 && (
            <EmptyState
              title="No appointments coming up"
              detail="Add one below, or say “Add a dentist appointment on Friday at two”."
            />
          )}
          {coming.slice(0, comingLimit).map((appointment) => (
            <AppointmentCard
              key={appointment.id}
              appointment={appointment}
              reminders={planned.filter(({ appointmentId }) => appointmentId === appointment.id)}
            />
          ))}
          {coming.length > comingLimit && (
            <Button
              variant="outline"
              label="Show later ones"
              onPress={() => setComingLimit(comingLimit + PAGE)}
            />
          )}
          {past.length > 0 && (
            <ListGroup title="Past">
              {past.slice(0, pastLimit).map(({ id, title, startAt }) => (
                <ListRow
                  key={id}
                  title={title}
                  detail={capitalise(formatMoment(startAt, now, region))}
                  onPress={() => router.push(`/appointments/${id}`)}
                />
              ))}
            </ListGroup>
          )}
          {past.length > pastLimit && (
            <Button
              variant="outline"
              label="Show earlier ones"
              onPress={() => setPastLimit(pastLimit + PAGE)}
            />
          )}
        </>
      )}
    </Loaded>
  )
}

const PAGE = 8

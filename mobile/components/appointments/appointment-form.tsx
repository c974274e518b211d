import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { MomentField } from '@/components/ui/moment-field'
import { Screen } from '@/components/ui/screen'
import { TextField } from '@/components/ui/text-field'
import { useField } from '@/components/ui/use-field'
import type { Appointment } from '@/db/schema/core'
import { removeAppointment, saveAppointment } from '@/lib/care/appointments'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { describeReminders } from '@/lib/replies/appointment/words'
import {
  appointmentFields,
  appointmentForm,
  type AppointmentDetails,
} from '@/lib/rules/appointment'
import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import { useRef, useState, type ReactNode } from 'react'
import { useForm } from 'react-hook-form'

export function AppointmentForm({ appointment }: { appointment?: Appointment }): ReactNode {
  const care = useCare()
  const conversation = useConversation()
  const [id] = useState(() => appointment?.id ?? care.newId())
  const [deleting, setDeleting] = useState(false)
  const done = useRef(false)
  const { zone } = care.region()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(appointmentForm(care.now, zone)),
    defaultValues: appointmentFields(appointment, zone),
  })

  function finish(say: string): void {
    done.current = true
    conversation.announce({ key: care.newId(), rank: 'other', route: 'appointment', say })
    router.dismissTo('/appointments')
  }

  async function save(details: AppointmentDetails): Promise<void> {
    const reminders = await saveAppointment(care, { ...details, id })
    if (reminders) finish(`Saved. ${describeReminders(reminders)}`)
    else setError('time', { message: 'This appointment has already started.' })
  }

  async function remove(): Promise<void> {
    finish(
      (await removeAppointment(care, id))
        ? 'Deleted, with its reminders.'
        : 'It has already started, so I kept it.'
    )
  }

  return (
    <Screen
      title={appointment ? 'Edit appointment' : 'New appointment'}
      footer={<Button label="Save appointment" onPress={() => handleSubmit(save)()} />}>
      <Card>
        <TextField
          label="Title"
          hint="Such as Dentist, or Lunch with Ana."
          {...useField(control, 'title')}
        />
        <MomentField mode="date" label="Date" {...useField(control, 'date')} />
        <MomentField mode="time" label="Time" {...useField(control, 'time')} />
        <TextField label="Location" hint="Optional." {...useField(control, 'location')} />
        <TextField label="Notes" hint="Optional." multiline {...useField(control, 'notes')} />
      </Card>
      {appointment && (
        <Button
          variant="caution"
          icon={Trash}
          label="Delete appointment"
          onPress={() => setDeleting(true)}
        />
      )}
      <Dialog
        open={deleting}
        title="Delete this appointment?"
        detail="Its reminders will be removed too."
        closeLabel="Keep it"
        onClose={() => setDeleting(false)}
        confirm={{ label: 'Delete', destructive: true, onPress: remove }}
      />
      <LeaveGuard dirty={formState.isDirty} isSaved={() => done.current} />
    </Screen>
  )
}

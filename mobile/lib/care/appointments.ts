import { deleteAppointment, findAppointment, putAppointment } from '@/db/appointments'
import { cancelReminders, insertReminders } from '@/db/reminders'
import type { Appointment, Reminder } from '@/db/schema/core'
import { planReminders } from '@/lib/rules/appointment'
import type { Care } from './context'

/** Adds or changes one, and gives the reminders still to come. Null if it is, or would be, past. */
export function saveAppointment(
  care: Care,
  appointment: Appointment
): Promise<Reminder['offsetMin'][] | null> {
  return care.db.atomically(async (tx) => {
    const now = care.now()
    const before = await findAppointment(tx, appointment.id)
    if (appointment.startAt <= now || (before && before.startAt <= now)) return null
    await putAppointment(tx, appointment)

    const planned = planReminders(appointment.startAt, now, care.region().zone)
    if (before?.startAt.getTime() !== appointment.startAt.getTime()) {
      await cancelReminders(tx, appointment.id)
      await insertReminders(
        tx,
        planned.map((reminder) => {
          const id = care.newId()
          return {
            ...reminder,
            id,
            appointmentId: appointment.id,
            notificationId: `appointment-${id}`,
            status: 'scheduled',
          }
        })
      )
    }
    return planned.map(({ offsetMin }) => offsetMin)
  })
}

/** Its reminders go with it. False if it is past, and so read-only. */
export function removeAppointment(care: Care, id: string): Promise<boolean> {
  return care.db.atomically(async (tx) => {
    const appointment = await findAppointment(tx, id)
    if (appointment && appointment.startAt <= care.now()) return false
    await deleteAppointment(tx, id)
    return true
  })
}

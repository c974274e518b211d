import { listAppointments } from '@/db/appointments'
import type { Appointment } from '@/db/schema/core'
import { addDays, toInstant, type LocalDate } from '@/lib/rules/local-time'
import type { Care } from './context'

export function appointmentsOn(care: Care, date: LocalDate): Promise<Appointment[]> {
  const [start, end] = [date, addDays(date, 1)].map((day) =>
    toInstant(day, '00:00', care.region().zone)
  )
  return listAppointments(care.db, start, end)
}

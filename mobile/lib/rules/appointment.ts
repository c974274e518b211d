import type { Appointment, Reminder } from '@/db/schema/core'
import { z } from 'zod'
import { addDays, after, MINUTE, toInstant, toLocal } from './local-time'
import { optionalLine, optionalText, requiredLine } from './typed-text'

export type AppointmentDetails = Omit<Appointment, 'id'>
export type AppointmentFields = Record<'title' | 'date' | 'time' | 'location' | 'notes', string>

export const TITLE_LIMIT = 120
export const NO_REMINDERS = 'It starts within 30 minutes, so there are no reminders.'

export const leadWords: Record<Reminder['offsetMin'], string> = {
  1440: '1 day',
  120: '2 hours',
  30: '30 minutes',
}

export function planReminders(
  startAt: Date,
  now: Date,
  zone: string
): Pick<Reminder, 'offsetMin' | 'fireAt'>[] {
  const { date, time } = toLocal(startAt, zone)
  const all = [
    // The same clock time on the day before, even across a clock change.
    { offsetMin: 1440, fireAt: toInstant(addDays(date, -1), time, zone) },
    { offsetMin: 120, fireAt: after(startAt, -120 * MINUTE) },
    { offsetMin: 30, fireAt: after(startAt, -30 * MINUTE) },
  ] as const
  return all.filter(({ fireAt }) => fireAt > now)
}

export function appointmentForm(
  now: () => Date,
  zone: string
): z.ZodType<AppointmentDetails, AppointmentFields> {
  return z
    .object({
      title: requiredLine('Please say what the appointment is for.', TITLE_LIMIT),
      date: z.iso
        .date('Please choose the day.')
        .refine((date) => date >= toLocal(now(), zone).date, 'That day has already passed.'),
      time: z.iso.time({ precision: -1, error: 'Please choose the time.' }),
      location: optionalLine(200),
      notes: optionalText(2000),
    })
    .transform(({ date, time, ...details }, context) => {
      const startAt = toInstant(date, time, zone)
      if (startAt <= now())
        context.addIssue({
          code: 'custom',
          path: ['time'],
          message: 'That time has already passed.',
        })
      return { ...details, startAt }
    })
}

export function appointmentFields(
  appointment: Appointment | undefined,
  zone: string
): AppointmentFields {
  return {
    title: appointment?.title ?? '',
    ...(appointment ? toLocal(appointment.startAt, zone) : { date: '', time: '' }),
    location: appointment?.location ?? '',
    notes: appointment?.notes ?? '',
  }
}

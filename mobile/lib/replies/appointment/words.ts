import type { Appointment, Reminder } from '@/db/schema/core'
import type { Care } from '@/lib/care/context'
import { leadWords, NO_REMINDERS } from '@/lib/rules/appointment'
import { formatDate, formatDay, formatList, formatTime } from '@/lib/rules/format'
import { addDays, toLocal } from '@/lib/rules/local-time'

export function describeAppointment(care: Care, { title, startAt, location }: Appointment): string {
  return `${title}, ${describeStart(care, startAt)}${location ? `, at ${location}` : ''}`
}

/** "Tomorrow" gets its weekday too, so that a misheard day is noticed. */
export function describeStart(care: Care, startAt: Date): string {
  const region = care.region()
  const { date, time } = toLocal(startAt, region.zone)
  const today = toLocal(care.now(), region.zone).date
  const day = formatDay(date, care.now(), region)
  const clock = formatTime(time, region)
  if (date === today) return `${day} at ${clock}`
  if (date === addDays(today, 1))
    return `${day}, ${formatDate(date, region, { weekday: 'long' })}, at ${clock}`
  return `on ${day} at ${clock}`
}

export function describeReminders(offsets: Reminder['offsetMin'][]): string {
  if (offsets.length === 0) return NO_REMINDERS
  return `I'll remind you ${formatList(offsets.map((offset) => leadWords[offset]))} before.`
}

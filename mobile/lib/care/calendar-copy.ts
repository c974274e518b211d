import { listAppointments } from '@/db/appointments'
import { deleteCalendarCopy, listCalendarCopies, putCalendarCopy } from '@/db/calendar-copies'
import { after, HOUR } from '@/lib/rules/local-time'
import type { Care } from './context'

/** Makes the device calendar agree with the appointments, or takes every copy off it. */
export async function matchCalendar(care: Care, wanted: boolean): Promise<void> {
  const { calendar } = care.adapters
  if (!calendar) return
  const copies = new Map(
    (await listCalendarCopies(care.db)).map((copy) => [copy.appointmentId, copy])
  )
  for (const copy of copies.values()) {
    if (wanted && !copy.orphaned) continue
    await calendar.remove(copy.eventId)
    await deleteCalendarCopy(care.db, copy.appointmentId)
  }
  if (!wanted) return
  for (const { id, title, startAt, location } of await listAppointments(care.db, care.now())) {
    // Notes stay behind, because the calendar may sync to a cloud.
    const event = {
      title,
      startDate: startAt,
      endDate: after(startAt, HOUR),
      location: location ?? '',
    }
    const copied = JSON.stringify(event)
    const copy = copies.get(id)
    if (copy?.copied === copied) continue
    const eventId = await calendar.put(event, copy?.eventId ?? null)
    await putCalendarCopy(care.db, { appointmentId: id, eventId, copied })
  }
}

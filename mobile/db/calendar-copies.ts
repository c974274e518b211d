import { eq } from 'drizzle-orm'
import type { Queries } from './connection'
import { appointments, calendarCopies, type CalendarCopy } from './schema/core'

export async function listCalendarCopies(
  db: Queries
): Promise<(CalendarCopy & { orphaned: boolean })[]> {
  const rows = await db
    .select({ copy: calendarCopies, ownerId: appointments.id })
    .from(calendarCopies)
    .leftJoin(appointments, eq(appointments.id, calendarCopies.appointmentId))
  return rows.map(({ copy, ownerId }) => ({ ...copy, orphaned: ownerId === null }))
}

export async function putCalendarCopy(db: Queries, copy: CalendarCopy): Promise<void> {
  await db
    .insert(calendarCopies)
    .values(copy)
    .onConflictDoUpdate({ target: calendarCopies.appointmentId, set: copy })
}

export async function deleteCalendarCopy(db: Queries, appointmentId: string): Promise<void> {
  await db.delete(calendarCopies).where(eq(calendarCopies.appointmentId, appointmentId))
}

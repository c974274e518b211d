import { and, asc, between, eq, gte, inArray, ne } from 'drizzle-orm'
import type { Queries } from './connection'
import { appointments, reminders, type Appointment, type Reminder } from './schema/core'

export type ScheduledReminder = { reminder: Reminder; appointment: Appointment }

/** Soonest first. */
export function listScheduledReminders(db: Queries): Promise<ScheduledReminder[]> {
  return db
    .select({ reminder: reminders, appointment: appointments })
    .from(reminders)
    .innerJoin(appointments, eq(appointments.id, reminders.appointmentId))
    .where(eq(reminders.status, 'scheduled'))
    .orderBy(asc(reminders.fireAt))
}

export async function listRemindersOfAppointmentsFrom(
  db: Queries,
  from: Date
): Promise<Reminder[]> {
  const rows = await db
    .select({ reminder: reminders })
    .from(appointments)
    .innerJoin(reminders, eq(appointments.id, reminders.appointmentId))
    .where(and(gte(appointments.startAt, from), ne(reminders.status, 'cancelled')))
    .orderBy(asc(reminders.fireAt))
  return rows.map((row) => row.reminder)
}

export async function insertReminders(db: Queries, rows: Reminder[]): Promise<void> {
  if (rows.length > 0) await db.insert(reminders).values(rows)
}

export async function cancelReminders(db: Queries, appointmentId: string): Promise<void> {
  await db
    .update(reminders)
    .set({ status: 'cancelled' })
    .where(eq(reminders.appointmentId, appointmentId))
}

export async function markRemindersFired(db: Queries, ids: string[]): Promise<void> {
  await db
    .update(reminders)
    .set({ status: 'fired' })
    .where(and(inArray(reminders.id, ids), eq(reminders.status, 'scheduled')))
}

export async function rescheduleFiredReminders(db: Queries, from: Date, to: Date): Promise<void> {
  await db
    .update(reminders)
    .set({ status: 'scheduled' })
    .where(and(eq(reminders.status, 'fired'), between(reminders.fireAt, from, to)))
}

import { and, asc, desc, eq, gte, lt } from 'drizzle-orm'
import type { Queries } from './connection'
import { appointments, type Appointment } from './schema/core'

/** Soonest first, from `from` up to but not including `to`. */
export function listAppointments(db: Queries, from: Date, to?: Date): Promise<Appointment[]> {
  return db
    .select()
    .from(appointments)
    .where(and(gte(appointments.startAt, from), to && lt(appointments.startAt, to)))
    .orderBy(asc(appointments.startAt))
}

export function listPastAppointments(
  db: Queries,
  now: Date,
  limit: number
): Promise<Appointment[]> {
  return db
    .select()
    .from(appointments)
    .where(lt(appointments.startAt, now))
    .orderBy(desc(appointments.startAt))
    .limit(limit)
}

export async function findAppointment(db: Queries, id: string): Promise<Appointment | null> {
  return (await db.select().from(appointments).where(eq(appointments.id, id)))[0] ?? null
}

export async function putAppointment(db: Queries, appointment: Appointment): Promise<void> {
  await db
    .insert(appointments)
    .values(appointment)
    .onConflictDoUpdate({ target: appointments.id, set: appointment })
}

export async function deleteAppointment(db: Queries, id: string): Promise<void> {
  await db.delete(appointments).where(eq(appointments.id, id))
}

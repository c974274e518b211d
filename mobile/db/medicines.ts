import { eq, sql } from 'drizzle-orm'
import type { Queries } from './connection'
import { medicines, type Medicine } from './schema/medicines'

/** By name. */
export function listMedicines(db: Queries): Promise<Medicine[]> {
  return db
    .select()
    .from(medicines)
    .orderBy(sql`${medicines.name} COLLATE NOCASE`, medicines.times)
}

/** Names and nicknames. */
export async function listMedicineNames(db: Queries): Promise<string[]> {
  const rows = await db
    .select({ name: medicines.name, nickname: medicines.nickname })
    .from(medicines)
  return rows.flatMap(({ name, nickname }) => (nickname ? [name, nickname] : [name]))
}

export async function insertMedicine(db: Queries, medicine: Medicine): Promise<void> {
  await db.insert(medicines).values(medicine)
}

export async function updateMedicine(
  db: Queries,
  id: string,
  change: Partial<Medicine>
): Promise<void> {
  await db.update(medicines).set(change).where(eq(medicines.id, id))
}

/** A negative number of doses puts pills back. */
export async function deductPills(db: Queries, id: string, doses: number): Promise<void> {
  await db
    .update(medicines)
    .set({
      pillCount: sql`round(${medicines.pillCount} - ${doses} * ${medicines.pillsPerDose}, 3)`,
    })
    .where(eq(medicines.id, id))
}

export async function deleteMedicine(db: Queries, id: string): Promise<void> {
  await db.delete(medicines).where(eq(medicines.id, id))
}

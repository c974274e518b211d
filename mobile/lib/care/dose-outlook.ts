import { listDoseEvents } from '@/db/dose-events'
import { addDays, toInstant, toLocal, type LocalDate } from '@/lib/rules/local-time'
import { isAnswered, missedAt } from '@/lib/rules/medicines/dose-status'
import { withMedicines, type Named } from '@/lib/rules/medicines/rounds'
import { projectDoses, type Dose } from '@/lib/rules/medicines/schedule'
import type { Care } from './context'
import { readRegimen } from './medicines/regimen'

/** The key stays the same before and after a dose is stored, and in any zone. */
export type UnconfirmedDose = { key: string; scheduledAt: Date; missedAt: Date }

/**
 * The doses scheduled from `from` to `to`, both included, that are missed or will be if nobody
 * answers. Soonest first.
 */
export async function unconfirmedDoses(
  care: Care,
  from: Date,
  to: Date
): Promise<UnconfirmedDose[]> {
  return (await dosesScheduled(care, from, to))
    .filter((dose) => !isAnswered(dose))
    .map((dose) => ({ key: keyOf(dose), scheduledAt: dose.scheduledAt, missedAt: missedAt(dose) }))
}

/** All the doses of one date, past or future. */
export async function dosesOn(care: Care, date: LocalDate): Promise<Named<Dose>[]> {
  // A dose stored in another zone can lie outside this zone's day.
  const [from, to] = [-1, 2].map((days) =>
    toInstant(addDays(date, days), '00:00', care.region().zone)
  )
  return (await dosesScheduled(care, from, to)).filter((dose) => dose.date === date)
}

async function dosesScheduled(care: Care, from: Date, to: Date): Promise<Named<Dose>[]> {
  const { zone } = care.region()
  const { medicines } = await readRegimen(care)
  if (medicines.length === 0) return []
  const stored = await listDoseEvents(care.db, from, to)
  // A new day's doses may have been stored between the two reads.
  const known = new Set(stored.map(keyOf))
  const projected = projectDoses(medicines, toLocal(from, zone).date, toLocal(to, zone).date, zone)
  const coming = projected.filter(
    (dose) => dose.scheduledAt >= from && dose.scheduledAt <= to && !known.has(keyOf(dose))
  )
  return withMedicines([...stored, ...coming], medicines)
}

function keyOf({ medicineId, date, time }: Dose): string {
  return `${medicineId}/${date}/${time}`
}

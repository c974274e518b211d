import type { DoseEvent, Medicine } from '@/db/schema/medicines'
import { MINUTE } from '../local-time'
import { isDue, isOpen, missedAt, reminderTimes } from './dose-status'
import { newDose, projectDates, type Dose, type Regimen } from './schedule'

export type Named<D extends Dose = DoseEvent> = D & { medicine: Medicine }

/** The doses due at one time. */
export type Round<D extends Dose = DoseEvent> = { at: Date; doses: Named<D>[] }

/** Each dose with its medicine, by time and then in the order of `medicines`. */
export function withMedicines<D extends Dose>(doses: D[], medicines: Medicine[]): Named<D>[] {
  return medicines
    .flatMap((medicine) =>
      doses.filter((dose) => dose.medicineId === medicine.id).map((dose) => ({ ...dose, medicine }))
    )
    .sort((a, b) => +a.scheduledAt - +b.scheduledAt)
}

export function toRounds<D extends Dose>(doses: Named<D>[]): Round<D>[] {
  // A dose taken as needed is recorded to the second.
  return groupBy(doses, ({ scheduledAt }) => +scheduledAt - (+scheduledAt % MINUTE)).map(
    ([at, group]) => ({
      at: new Date(at),
      doses: group,
    })
  )
}

/** The earliest round that waits for an answer. Its key changes whenever a reminder comes due. */
export function promptedRound(regimen: Regimen, now: Date): (Round & { key: string }) | null {
  const waiting = regimen.doses.filter((dose) => dose.status === 'pending' && isDue(dose, now))
  const [round] = toRounds(withMedicines(waiting, regimen.medicines))
  if (!round) return null
  const latest = Math.max(...waiting.map((dose) => Number(dose.promptedAt)))
  return { ...round, key: `dose:${+round.at}:${latest}` }
}

/** The first unanswered round that is still to come, however far off. */
export function nextRound(
  { medicines, doses }: Regimen,
  now: Date,
  zone: string
): Round<Dose> | null {
  const projected = medicines.flatMap((medicine) =>
    projectDates(medicine, 1).map((date) => newDose(medicine, date, medicine.times[0], zone))
  )
  const coming = [...doses, ...projected].filter((dose) => isOpen(dose) && dose.scheduledAt > now)
  return toRounds(withMedicines(coming, medicines))[0] ?? null
}

/** When the clock next changes a dose: a reminder comes due, or it is missed. */
export function nextChangeAt(doses: Dose[], now: Date): Date | undefined {
  return doses
    .filter(isOpen)
    .flatMap((dose) => [...reminderTimes(dose), missedAt(dose)])
    .filter((at) => at > now)
    .sort((a, b) => +a - +b)[0]
}

/** In order of first appearance. Hermes has no Map.groupBy. */
export function groupBy<T, K>(items: T[], keyOf: (item: T) => K): [K, T[]][] {
  const groups = new Map<K, T[]>()
  for (const item of items) {
    const key = keyOf(item)
    groups.set(key, [...(groups.get(key) ?? []), item])
  }
  return [...groups]
}

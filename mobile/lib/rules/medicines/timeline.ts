import type { Appointment } from '@/db/schema/core'
import type { DoseEvent } from '@/db/schema/medicines'
import { after, MINUTE, toInstant, toLocal } from '../local-time'
import { canCorrect, EARLY_MS, isAnswered } from './dose-status'
import { toRounds, withMedicines, type Named, type Round } from './rounds'
import type { Regimen } from './schedule'

export type TimelineEntry = Round | { at: Date; appointment: Appointment }

/** Today's rounds and appointments, and those of yesterday's doses that may still need an answer. */
export function timeline(
  { medicines, doses }: Regimen,
  appointments: Appointment[],
  now: Date,
  zone: string
): { today: TimelineEntry[]; yesterday: Round[] } {
  const today = toLocal(now, zone).date
  const midnight = toInstant(today, '00:00', zone)
  const isNear = (dose: DoseEvent): boolean => Math.abs(+dose.scheduledAt - +now) <= EARLY_MS
  const current = doses.filter((dose) => dose.date === today || isNear(dose))
  const leftOver = doses.filter(
    (dose) =>
      dose.date < today &&
      !isNear(dose) &&
      canCorrect(dose, now) &&
      (dose.status !== 'taken' || Number(dose.respondedAt) >= +midnight)
  )
  return {
    today: [
      ...toRounds(withMedicines(current, medicines)),
      ...appointments.map((appointment) => ({ at: appointment.startAt, appointment })),
    ].sort((a, b) => +a.at - +b.at),
    yesterday: toRounds(withMedicines(leftOver, medicines)),
  }
}

/** The doses of the latest answer, for as long as a slip of the finger is likely to be noticed. */
export function justAnswered({ medicines, doses }: Regimen, now: Date): Named[] {
  const answered = doses.filter(isAnswered)
  const latest = Math.max(
    +after(now, -10 * MINUTE),
    ...answered.map((dose) => Number(dose.respondedAt))
  )
  return withMedicines(
    answered.filter((dose) => Number(dose.respondedAt) === latest),
    medicines
  )
}

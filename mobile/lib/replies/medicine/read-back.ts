import type { Medicine } from '@/db/schema/medicines'
import type { Care } from '@/lib/care/context'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { formatDay, formatList, formatMoment, formatTime } from '@/lib/rules/format'
import { addDays, toLocal } from '@/lib/rules/local-time'
import { nextRound } from '@/lib/rules/medicines/rounds'
import { doseDates, timesOn, type Regimen } from '@/lib/rules/medicines/schedule'
import { spokenDose } from '@/lib/rules/medicines/spoken-dose'
import { describeSchedule } from '@/lib/rules/medicines/wording'

/** A medicine as it was stored, so that a slip in the form is heard at once. */
export async function readBack(care: Care, id: string): Promise<string> {
  const { medicines, doses } = await readRegimen(care)
  const medicine = medicines.find((each) => each.id === id)
  if (!medicine) return ''
  const region = care.region()
  const { name, dose, endDate } = medicine
  const until = endDate ? `, until ${formatDay(endDate, care.now(), region)}` : ''
  const saved = `Saved: ${name}, ${spokenDose(dose)}, ${describeSchedule(medicine, region)}${until}.`
  return `${saved} ${describeNextReminder(care, medicine, doses)}`.trim()
}

export function describeNextReminder(
  care: Care,
  medicine: Medicine,
  doses: Regimen['doses']
): string {
  if (medicine.schedule.kind === 'as-needed') return "I won't remind you about this one."
  if (!medicine.active) return "It is paused, so I won't remind you."
  if (!medicine.generatedThrough) return ''
  const now = care.now()
  const region = care.region()
  const next = nextRound({ medicines: [medicine], doses }, now, region.zone)
  if (!next) return 'No more doses are planned.'

  const local = toLocal(now, region.zone)
  const today = doses.filter((dose) => dose.medicineId === medicine.id && dose.date === local.date)
  const heldBack = timesOn(medicine, local.date)
    .filter((time) => time > local.time && !today.some((dose) => dose.time === time))
    .map((time) => formatTime(time, region))
  const [following] = doseDates(medicine, addDays(local.date, 1), 1)
  const isLeftOut =
    following <= medicine.generatedThrough &&
    !doses.some(
      ({ medicineId, date, time }) =>
        medicineId === medicine.id && date === following && time === medicine.times[0]
    )
  const leftOut = isLeftOut
    ? ` I have left out ${formatDay(following, now, region)} at ${formatTime(medicine.times[0], region)}, which is too soon after the last dose.`
    : ''
  const reminder = `The next reminder is ${formatMoment(next.at, now, region)}.${leftOut}`
  return heldBack.length > 0
    ? `${reminder} There is none at ${formatList(heldBack, 'or')} today, because a change never adds a dose to the day.`
    : reminder
}

import { updateMedicine } from '@/db/medicines'
import type { Care } from '@/lib/care/context'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { reconcileNotifications } from '@/lib/care/notifications'
import { askAboutRound } from '@/lib/replies/medicine/round'
import { toLocal } from '@/lib/rules/local-time'
import { nextChangeAt, promptedRound } from '@/lib/rules/medicines/rounds'
import { describeSupply, runningLow } from '@/lib/rules/medicines/supply'
import type { Due, Routine } from './types'

export const medicineRoutines: Routine[] = [promptForDoses, warnOfRefills, keepNotifications]

async function promptForDoses(care: Care, now: Date): Promise<Due> {
  const regimen = await readRegimen(care)
  const round = promptedRound(regimen, now)
  return {
    prompts: round
      ? [{ ...askAboutRound(care, round), key: round.key, rank: 'dose', route: 'medicine' }]
      : [],
    nextAt: nextChangeAt(regimen.doses, now),
  }
}

async function warnOfRefills(care: Care, now: Date): Promise<Due> {
  const region = care.region()
  const { date, time } = toLocal(now, region.zone)
  if (time < '09:00' || time >= '20:00') return {}
  const regimen = await readRegimen(care)
  if (promptedRound(regimen, now)) return {}
  return {
    prompts: runningLow(regimen, date)
      .filter((medicine) => !medicine.refillWarned)
      .map((medicine) => ({
        key: `refill:${medicine.id}`,
        rank: 'other',
        route: 'medicine',
        say: `${describeSupply(medicine, regimen.doses, now, region)} It's time to ask for a refill.`,
        async afterSpoken(outcome) {
          if (outcome === 'finished')
            await updateMedicine(care.db, medicine.id, { refillWarned: true })
        },
      })),
  }
}

async function keepNotifications(care: Care): Promise<Due> {
  await reconcileNotifications(care)
  return {}
}

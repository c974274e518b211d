import type { Medicine } from '@/db/schema/medicines'
import { formatCount, type Region } from '../format'
import { after, DAY, HOUR } from '../local-time'
import type { Dose } from './schedule'
import { sayWhen } from './wording'

/** What to hear before one more dose is recorded: the last one, and any limit it would pass. */
export function asNeededCaution(
  { id, name, schedule }: Medicine,
  doses: Dose[],
  now: Date,
  region: Region
): { words: string; passesLimit: boolean } {
  const taken = doses
    .filter((dose) => dose.medicineId === id && dose.status === 'taken')
    .map((dose) => dose.respondedAt ?? dose.scheduledAt)
    .sort((a, b) => +b - +a)
  if (schedule.kind !== 'as-needed' || taken.length === 0) return { words: '', passesLimit: false }

  const { minGapHours, dailyMax } = schedule
  const inLastDay = taken.filter((at) => at > after(now, -DAY)).length
  const limits: string[] = []
  if (minGapHours && now < after(taken[0], minGapHours * HOUR))
    limits.push(`Your label says to leave ${formatCount(minGapHours, 'hour')} between doses.`)
  if (dailyMax && inLastDay >= dailyMax) {
    limits.push(
      `Your label says at most ${formatCount(dailyMax, 'dose')} in 24 hours, and you have had ${inLastDay}.`
    )
  }
  const passesLimit = limits.length > 0
  if (passesLimit) limits.push('If you have taken another, please call your pharmacist.')
  const last = `You last took ${name} ${sayWhen(taken[0], now, region)}.`
  return { words: [last, ...limits].join(' '), passesLimit }
}

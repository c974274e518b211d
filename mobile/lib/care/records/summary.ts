import { listDoseEvents } from '@/db/dose-events'
import { listFallEvents } from '@/db/fall-events'
import { readProfile } from '@/db/profiles'
import { capitalise, formatDate, formatTime } from '@/lib/rules/format'
import { after, DAY, toLocal } from '@/lib/rules/local-time'
import { compliance } from '@/lib/rules/medicines/dose-status'
import { describeSchedule } from '@/lib/rules/medicines/wording'
import type { Summary } from '@/lib/rules/records/summary-page'
import { TREND_DAYS } from '@clementine/contract/trends'
import { recentCheckIns } from '../check-ins'
import type { Care } from '../context'
import { readRegimen } from '../medicines/regimen'

export async function readSummary(care: Care): Promise<Summary> {
  const now = care.now()
  const region = care.region()
  const today = toLocal(now, region.zone).date
  const from = after(now, -PERIOD_MS)
  const day = (date: string): string =>
    formatDate(date, region, { day: 'numeric', month: 'short', year: 'numeric' })
  const { name, birthYear } = await readProfile(care.db)
  const { medicines } = await readRegimen(care)
  const doses = await listDoseEvents(care.db, from, after(now, DAY))

  return {
    person: birthYear ? `${name}, born ${birthYear}` : name,
    covers: `The ${TREND_DAYS} days to ${day(today)}`,
    period: { today, days: TREND_DAYS },
    points: (await recentCheckIns(care, today)).map(({ date, pain, mood }) => ({
      date,
      pain,
      mood,
    })),
    medicines: medicines
      .filter(({ endDate }) => !endDate || endDate >= toLocal(from, region.zone).date)
      .map((medicine) => {
        const percent = compliance(doses, medicine.id, now, PERIOD_MS)
        const taken = doses.filter(
          (dose) => dose.medicineId === medicine.id && dose.status === 'taken'
        ).length
        const remarks = [
          medicine.startDate > today && `from ${day(medicine.startDate)}`,
          medicine.endDate && `until ${day(medicine.endDate)}`,
          !medicine.active && 'paused',
        ]
        return {
          name: medicine.name,
          dose: medicine.dose,
          schedule: [capitalise(describeSchedule(medicine, region)), ...remarks]
            .filter(Boolean)
            .join('; '),
          taken:
            medicine.schedule.kind === 'as-needed'
              ? `${taken} taken`
              : percent === null
                ? '—'
                : `${percent}%`,
        }
      }),
    falls: (await listFallEvents(care.db, from)).map(({ detectedAt, outcome }) => {
      const { date, time } = toLocal(detectedAt, region.zone)
      return `${day(date)}, ${formatTime(time, region)}: ${OUTCOMES[outcome ?? 'open']}`
    }),
  }
}

const PERIOD_MS = TREND_DAYS * DAY

const OUTCOMES = {
  cancelled: 'answered “I’m OK”',
  alerted: 'a coordinator was alerted',
  alert_failed: 'the alert could not be sent in time',
  open: 'not yet settled',
}

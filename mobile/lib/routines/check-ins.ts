import { findCheckIn } from '@/db/check-ins'
import { readProfile } from '@/db/profiles'
import { findOpenEmergency } from '@/lib/care/alerts/standing'
import { perCare, type Care } from '@/lib/care/context'
import { shareTrends } from '@/lib/care/trend-sharing'
import { BackendError } from '@/lib/ports/transport'
import { askScores } from '@/lib/replies/checkin/questions'
import { toInstant, toLocal } from '@/lib/rules/local-time'
import type { Due, Routine } from './types'

export const checkInRoutines: Routine[] = [askHowTheyAre, keepTrendsShared]

const ASKED_ON = 'check-in-asked-on'

// Read once a launch: the question stays open all day, but reopening the app does not ask again.
const askedBeforeLaunch = perCare((care) => care.adapters.preferences.get(ASKED_ON))

async function askHowTheyAre(care: Care, now: Date): Promise<Due> {
  const { zone } = care.region()
  const { date } = toLocal(now, zone)
  const { proactive, checkinTime, preferredName, setupFinishedAt } = await readProfile(care.db)
  const dueAt = toInstant(date, checkinTime, zone)
  if (!proactive || !setupFinishedAt || dueAt < setupFinishedAt) return {}
  if (now < dueAt) return { nextAt: dueAt }
  if ((await askedBeforeLaunch(care)) === date || (await findCheckIn(care.db, date))) return {}
  // Not while they may be lying on the floor.
  if ((await findOpenEmergency(care))?.incident.dismissed === false) return {}
  return {
    prompts: [
      {
        ...askScores(care, {}, `${preferredName}, it's time for your check-in. `),
        key: `check-in ${date}`,
        rank: 'checkin',
        route: 'checkin',
        async afterSpoken(outcome) {
          if (outcome === 'finished') await care.adapters.preferences.set(ASKED_ON, date)
        },
      },
    ],
  }
}

async function keepTrendsShared(care: Care): Promise<Due> {
  try {
    await shareTrends(care)
  } catch (error) {
    if (!(error instanceof BackendError)) throw error
  }
  return {}
}

import { after } from '@/lib/rules/local-time'
import { perCare, type Care } from '../context'

export type Pace = { name: string; everyMs: number; about: unknown }

/**
 * Runs `work` once in `everyMs`, and at once after a restart, when the network returns or when
 * `about` changes. Returns when it is next due.
 */
export async function paced(care: Care, pace: Pace, work: () => Promise<void>): Promise<Date> {
  const now = care.now()
  const about = JSON.stringify(pace.about)
  const last = tries(care).get(pace.name)
  if (last?.about === about && last.at <= now && now < after(last.at, pace.everyMs))
    return after(last.at, pace.everyMs)
  tries(care).set(pace.name, { about, at: now })
  await work()
  return after(now, pace.everyMs)
}

const tries = perCare((care) => {
  const latest = new Map<string, { about: string; at: Date }>()
  care.adapters.device.onOnline(() => latest.clear())
  return latest
})

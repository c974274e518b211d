import { listIncidents, updateIncident } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { endCountdowns, raiseDueAlerts } from '@/lib/care/alerts/deadlines'
import { updateServer } from '@/lib/care/alerts/holds'
import { sendQueued } from '@/lib/care/alerts/outbox'
import { listStandings, listStuckHolds } from '@/lib/care/alerts/standing'
import { followAlerts } from '@/lib/care/alerts/status'
import type { Care } from '@/lib/care/context'
import { announceCountdown } from '@/lib/replies/help/countdown'
import { announceAlarm, announceProgress } from '@/lib/replies/help/progress'
import type { Announcement } from '@/lib/replies/types'
import { isAlarming, type Progress } from '@/lib/rules/alerts/incident'
import { inWords } from '@/lib/rules/alerts/wording'
import { after, HOUR, toLocal } from '@/lib/rules/local-time'
import { isUrgent } from '@clementine/contract/alerts'
import type { Due, Routine } from './types'

// Routines never wait for each other, so a slow request cannot hold up a countdown, a fall or help.
export const alertRoutines: Routine[] = [
  wakingFor(endCountdowns),
  wakingFor((care) => sendQueued(care, ['help'])),
  wakingFor((care) => sendQueued(care, ['fall'])),
  keepClientTold,
  wakingFor(updateServer),
  wakingFor(raiseDueAlerts),
  wakingFor((care) => sendQueued(care, ['checkin', 'missed_doses', 'silence', 'test'])),
  wakingFor(followAlerts),
  warnOfStuckHolds,
]

function wakingFor(work: (care: Care) => Promise<Date[]>): Routine {
  return async function tendAlerts(care) {
    return { nextAt: (await work(care)).sort((a, b) => +a - +b)[0] }
  }
}

async function keepClientTold(care: Care, now: Date): Promise<Due> {
  const isNews = (incident: Incident, progress: Progress): boolean =>
    progress !== incident.told && isWorthSaying(incident, progress, isNight(care, now))
  const standings = await listStandings(
    care,
    (incident, progress) =>
      progress === 'counting' || isAlarming(incident) || isNews(incident, progress)
  )
  const counting = standings.find(({ progress }) => progress === 'counting')?.incident
  const alarming = standings.find(({ incident }) => isAlarming(incident))

  const prompts: Announcement[] = []
  if (alarming && !counting) prompts.push(announceAlarm(care, alarming))
  if (counting && counting.dueAt > now) prompts.push(await announceCountdown(care, counting))

  const fresh = standings.filter(({ incident, progress }) => isNews(incident, progress)).reverse()
  for (const { incident, progress } of fresh)
    await updateIncident(care.db, incident.id, { told: progress })
  if (fresh.length === 0) return { prompts }

  // "Your alert is cancelled" would be heard as being about the one that has been raised since.
  const latest = (await listIncidents(care.db)).find(({ kind }) => isUrgent(kind))
  const isOvertaken = ({ id, kind, allClear }: Incident): boolean =>
    isUrgent(kind) && allClear !== null && id !== latest?.id && !latest?.allClear
  const news = fresh.filter(({ incident }) => !isAlarming(incident) && !isOvertaken(incident))
  return { prompts, news: news.map((standing) => announceProgress(care, standing)) }
}

async function warnOfStuckHolds(care: Care, now: Date): Promise<Due> {
  if (isNight(care, now)) return {}
  const near = (await listStuckHolds(care)).filter(({ dueAt }) => dueAt < after(now, 3 * HOUR))
  return {
    prompts: near.map((hold) => ({
      key: `stuck:${hold.id}`,
      rank: 'other',
      route: 'help',
      say: inWords(hold),
    })),
  }
}

function isWorthSaying({ kind }: Incident, progress: Progress, night: boolean): boolean {
  if (progress === 'counting' || progress === 'sending' || progress === 'cancelling') return false
  if (kind === 'missed_doses' || kind === 'silence') return !night && progress !== 'cancelled'
  return true
}

function isNight(care: Care, now: Date): boolean {
  const { time } = toLocal(now, care.region().zone)
  return time >= '22:00' || time < '07:00'
}

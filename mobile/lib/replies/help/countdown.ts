import { listCoordinators } from '@/db/coordinators'
import { findIncident } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { askForHelp, cancelAlert, startCancelWindow } from '@/lib/care/alerts/help'
import { perCare, type Care } from '@/lib/care/context'
import { readAnswer } from '@/lib/intents/answers'
import { ARE_YOU_OK_MS, isAskedFor } from '@/lib/rules/alerts/incident'
import { describeCountdown } from '@/lib/rules/alerts/wording'
import type { Announcement, Expectation, Reply } from '../types'

/** Asks the question if `start` began a countdown. Anything else is announced as it develops. */
export async function replyByStarting(
  care: Care,
  start: (care: Care, id: string) => Promise<Incident>
): Promise<Reply> {
  const id = care.newId()
  askedInReply(care).add(id)
  const incident = await start(care, id)
  return incident.stage === 'countdown' ? countdownQuestion(care, incident) : { say: '' }
}

/** Keeps the question open whatever else is said, silently if a reply has already asked it. */
export async function announceCountdown(care: Care, incident: Incident): Promise<Announcement> {
  const question = askedInReply(care).has(incident.id)
    ? { say: '', expect: expectAnswer(care, incident) }
    : await countdownQuestion(care, incident)
  return { ...question, key: `countdown:${incident.id}`, rank: 'safety', route: 'help' }
}

export async function replyToCancel(care: Care, id: string): Promise<Reply> {
  await cancelAlert(care, id)
  // Whether it was stopped in time is only known once the server has answered.
  return { say: 'All right.' }
}

const askedInReply = perCare(() => new Set<string>())

async function countdownQuestion(care: Care, incident: Incident): Promise<Reply> {
  const plan = describeCountdown(incident, await listCoordinators(care.db))
  const expect = expectAnswer(care, incident)
  if (!isAskedFor(incident)) return { say: `Are you OK? ${plan}`, expect }
  return { say: plan, expect, afterSpoken: () => startCancelWindow(care, incident.id) }
}

function expectAnswer(care: Care, incident: Incident): Expectation {
  const kind = isAskedFor(incident) ? 'cancel' : 'fall'
  const expect: Expectation = {
    kind,
    waitMs: ARE_YOU_OK_MS,
    again:
      kind === 'fall' ? "Please say I'm OK, or say help." : "Say cancel if you don't need help.",
    async answer({ text }) {
      const answer = readAnswer(text, kind)
      if (answer === null) return null
      return answer === 'help'
        ? replyByStarting(care, askForHelp)
        : replyToCancel(care, incident.id)
    },
    async onSilence() {
      const counting = (await findIncident(care.db, incident.id))?.stage === 'countdown'
      return counting ? { say: '', expect } : null
    },
  }
  return expect
}

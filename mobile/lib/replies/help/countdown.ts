import { listCoordinators } from '@/db/coordinators'
import { findIncident } from '@/db/incidents'
import type { Incident } from '@/db/schema/alerts'
import { askForHelp, cancelAlert, startCancelWindow } from '@/lib/care/alerts/help'
import { perCare, type Care } from '@/lib/care/context'
import { readAnswer } from '@/lib/intents/answers'
import { ARE_YOU_OK_MS, isAskedFor } from '@/lib/rules/alerts/incident'
import { describeCountdown } from '@/lib/rules/alerts/wording'
import type { Expectation, Reply } from '../types'

/** Countdowns whose question was the reply to the client's own words, and needs no announcing. */
export const askedInReply: (care: Care) => Set<string> = perCare(() => new Set())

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

export async function countdownQuestion(care: Care, incident: Incident): Promise<Reply> {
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
      if (answer === 'help') return replyByStarting(care, askForHelp)
      await cancelAlert(care, incident.id)
      return { say: 'All right.' }
    },
    async onSilence() {
      const counting = (await findIncident(care.db, incident.id))?.stage === 'countdown'
      return counting ? { say: '', expect } : null
    },
  }
  return expect
}

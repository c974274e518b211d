import type { Standing } from '@/lib/care/alerts/standing'
import type { Care } from '@/lib/care/context'
import { understand } from '@/lib/intents'
import { readAnswer } from '@/lib/intents/answers'
import { inWords } from '@/lib/rules/alerts/wording'
import { MINUTE, toLocal } from '@/lib/rules/local-time'
import { isUrgent } from '@clementine/contract/alerts'
import type { Announcement, Expectation } from '../types'
import { replyToAllWell } from './aftermath'
import { replyToStopAlarm } from './commands'

export function announceProgress(care: Care, standing: Standing): Announcement {
  const { id, kind } = standing.incident
  const urgent = isUrgent(kind)
  const lateAnswer: Expectation = {
    kind: 'fall',
    again: '',
    answer: ({ text }) => replyToAllWell(care, id, text),
  }
  return {
    // One key, so that newer news replaces any that is still waiting to be said.
    key: `alert:${id}`,
    rank: urgent ? 'safety' : 'other',
    route: 'help',
    say: inWords(standing),
    expect: urgent && ['sent', 'unsent'].includes(standing.progress) ? lateAnswer : undefined,
  }
}

/** Listens for "stop" for as long as the alarm sounds, even with the wake phrase off. */
export function announceAlarm(care: Care, standing: Standing): Announcement {
  const expect: Expectation = {
    kind: 'cancel',
    phrases: ['stop', 'stop the alarm'],
    waitMs: MINUTE,
    again: '',
    answer: async ({ text }) => (asksToStop(care, text) ? replyToStopAlarm(care) : null),
    onSilence: async () => ({ say: '', expect }),
  }
  return {
    key: `alarm:${standing.incident.id}`,
    rank: 'safety',
    route: 'help',
    say: `${standing.title}, so I'm sounding the alarm. Say stop to end it.`,
    expect,
  }
}

function asksToStop(care: Care, text: string): boolean {
  if (readAnswer(text, 'cancel') === 'cancel') return true
  const intent = understand(text, { now: toLocal(care.now(), care.region().zone), medicines: [] })
  return intent.route === 'app' && (intent.action === 'stop' || intent.action === 'stop-alarm')
}

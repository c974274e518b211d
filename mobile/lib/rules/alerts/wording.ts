import type { Coordinator, Incident } from '@/db/schema/alerts'
import { isUrgent, type AlertKind } from '@clementine/contract/alerts'
import { formatList } from '../format'
import { isAskedFor, recipientsOf, type Progress } from './incident'

export const ALERT_NAMES: Record<AlertKind, string> = {
  fall: 'fall alert',
  help: 'call for help',
  checkin: 'check-in alert',
  missed_doses: 'alert about unconfirmed doses',
  silence: 'alert about not hearing from you',
  test: 'test alert',
}

export type Wording = { title: string; detail: string }

export function inWords({ title, detail }: Wording): string {
  return `${title}. ${detail}`.trim()
}

export function describeCountdown(incident: Incident, coordinators: Coordinator[]): string {
  const names = recipientsOf(incident.details, coordinators).map(({ name }) => name)
  const plan =
    names.length > 0 ? `tell ${formatList(names)}` : 'sound the alarm, as I have nobody to tell'
  return isAskedFor(incident)
    ? `I'm going to ${plan}. Say cancel to stop me.`
    : `If you don't answer, I'll ${plan}.`
}

/** The same words are spoken and shown. Once it is sent, `names` are only those it was sent to. */
export function describeProgress(
  incident: Incident,
  progress: Progress,
  names: string[],
  emergencyNumber: string
): Wording {
  const { kind, stage, seenBy } = incident
  const urgent = isUrgent(kind)
  const it = urgent ? 'Your alert' : `The ${ALERT_NAMES[kind]}`
  const lower = it.toLowerCase()
  const who = formatList(names) || 'your coordinator'
  const call = (...first: string[]): string =>
    urgent ? `If you need help now, call ${formatList([...first, emergencyNumber], 'or')}.` : ''
  const cause =
    stage === 'accepted' ? "The text isn't getting through." : "I can't connect just now."
  const trying = `${cause} ${stage === 'dropped' ? 'Please try again later.' : "I'll keep trying."} ${call(...names)}`

  const wordings: Record<Progress, [string, string]> = {
    counting: [`${it} has not gone yet`, ''],
    sending: [`Sending ${lower}`, `I'm trying to reach ${who}.`],
    unsent: [`${it} has not gone`, trying],
    failed: [urgent ? "I couldn't reach anyone" : `${it} has still not gone`, trying],
    nobody: [
      'I have nobody to tell',
      `No coordinator is set to get this ${ALERT_NAMES[kind]}. ${call()}`,
    ],
    sent: [`${it} has been sent`, `It went to ${who}. ${urgent ? 'Nobody has answered yet.' : ''}`],
    seen: [`${seenBy ?? 'Your coordinator'} has seen ${lower}`, call()],
    cancelling: [`Stopping ${lower}`, ''],
    'may-go': [
      `${it} may still go out`,
      `I can't connect to stop it. If it goes, I'll tell ${who} that you're OK as soon as I can.`,
    ],
    'all-clear-unsent': [
      `I haven't told ${who} that you're OK`,
      "I can't connect just now. I'll keep trying.",
    ],
    cancelled: [`${it} is cancelled`, 'Nothing was sent.'],
    cleared: [`I'm telling ${who} that you're OK`, `${it} had already been raised.`],
  }
  const [title, detail] = wordings[progress]
  return { title, detail: detail.trim() }
}

/** For a dose or silence alert that is held on the server and cannot be withdrawn. */
export function describeStuckHold(
  kind: AlertKind,
  names: string[],
  when: string,
  passed: boolean
): Wording {
  const who = formatList(names) || 'Your coordinator'
  return {
    title: passed ? 'An alert may have gone out' : 'An alert may go out',
    detail: `I can't connect to say that all is well. ${who} may ${passed ? 'have had' : 'get'} an ${ALERT_NAMES[kind]} ${when}. I'll put it right as soon as I can.`,
  }
}

/** What the phone's own text says, when the server cannot be reached. */
export function ownText(kind: AlertKind, name: string, time: string): string {
  return `This is ${name}. ${kind === 'fall' ? 'I may have had a fall' : 'I asked for help'} at ${time}. Please call me or come now.`
}

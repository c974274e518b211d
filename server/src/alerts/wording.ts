import type { AlertDetails, AlertKind } from '@clementine/contract/alerts'
import type { Client, HeldAlertRow, IncidentRow } from '../db/schema'
import { MINUTE, msBetween } from '../time'

// Every text comes from here. They keep to GSM-7's plain marks, with the urgent words first, and
// say only what is known.

type Person = Pick<Client, 'preferredName' | 'timeZone'>

export const MAX_REPEATS = 5

export function postedMessage(
  person: Person,
  details: AlertDetails,
  happenedAt: Date,
  now: Date
): string {
  const message = describe(details, safeName(person), at(happenedAt, now, person))
  const late = details.kind !== 'test' && msBetween(happenedAt, now) >= 2 * MINUTE
  return late ? `${message} This is a late notice: their phone could not send it then.` : message
}

export function heldMessage(
  person: Person,
  held: Pick<HeldAlertRow, 'kind' | 'oneRound' | 'dueAt'>,
  now: Date
): string {
  const [name, when] = [safeName(person), at(held.dueAt, now, person)]
  switch (held.kind) {
    case 'fall':
      return `URGENT: A possible fall ${when}, then we lost contact with ${name}'s phone.`
    case 'help':
      return `URGENT: A possible call for help ${when}, then we lost contact with ${name}'s phone.`
    case 'missed_doses':
      return `${describe({ kind: held.kind, count: 3, oneRound: held.oneRound }, name, when)} ${MAYBE_OFF}`
    case 'silence':
      return `${describe({ kind: held.kind }, name, when)} ${MAYBE_OFF}`
  }
}

export function repeatMessage(message: string, round: number): string {
  return `${message} Nobody has responded yet (reminder ${round} of ${MAX_REPEATS}).`
}

export function allClearMessage(
  person: Person,
  { kind, happenedAt }: Pick<IncidentRow, 'kind' | 'happenedAt'>,
  now: Date
): string {
  const [name, when] = [safeName(person), at(happenedAt, now, person)]
  const news: Record<AlertKind, string> = {
    fall: `${name} answered "I'm OK" after the possible fall ${when}.`,
    help: `${name} cancelled the call for help made ${when}.`,
    missed_doses: `${name}'s phone is back in touch, and the alert about doses ${when} no longer applies.`,
    silence: `${name}'s phone is back in touch, and the alert ${when} no longer applies.`,
    checkin: `${name} withdrew the check-in alert raised ${when}.`,
    test: `${name} withdrew the test alert.`,
  }
  return `All clear from Clementine: ${news[kind]}`
}

export function farewellMessage(person: Person): string {
  return `Clementine monitoring has ended for ${safeName(person)}. You will get no more alerts about them.`
}

export function withLink(message: string, link: string): string {
  return `${message} Tell Clementine you have seen this: ${link}`
}

const MAYBE_OFF = 'Their phone may be off or offline.'
const CHECK_IN_REASONS = { pain: 'high pain', mood: 'low mood', mood_drop: 'a drop in mood' }
const inWords = new Intl.ListFormat('en-GB')

function describe(details: AlertDetails, name: string, when: string): string {
  switch (details.kind) {
    case 'fall':
      return `URGENT: ${name} may have fallen ${when} and ${details.askedForHelp ? 'asked for help' : 'did not answer'}.`
    case 'help':
      return details.unanswered
        ? `URGENT: A cry for help was heard near ${name} ${when}, and they did not answer.`
        : `URGENT: ${name} asked for help ${when}.`
    case 'checkin': {
      const reasons = new Set(details.reasons.map((reason) => CHECK_IN_REASONS[reason]))
      return `${name} reported ${inWords.format(reasons)} in their check-in ${when}.`
    }
    case 'missed_doses': {
      const doses = details.count === 1 ? '1 dose' : `${details.count} doses`
      return `${name} had ${doses} not confirmed in 24 hours${details.oneRound ? ', all due at one time' : ''} (checked ${when}).`
    }
    case 'silence':
      return `We have not heard from ${name} today (checked ${when}).`
    case 'test':
      return `This is a test alert from ${name}. Nothing is wrong.`
  }
}

// The name is the only free text in a message. With letters alone it can hold no link or number.
function safeName({ preferredName }: Person): string {
  const words = preferredName.replace(/[‘’]/g, "'").match(/\p{L}[\p{L}\p{M}'-]*/gu) ?? []
  return [...words.slice(0, 4).join(' ')].slice(0, 40).join('') || 'the person you look after'
}

function at(instant: Date, now: Date, { timeZone }: Person): string {
  const { time, day } = formatsFor(timeZone)
  const date = day.format(instant) === day.format(now) ? '' : ` on ${day.format(instant)}`
  // ICU's narrow space before "PM" is not in GSM-7.
  return `at ${time.format(instant)}${date}`.replace(/\s/g, ' ')
}

type Formats = { time: Intl.DateTimeFormat; day: Intl.DateTimeFormat }
const formats = new Map<string, Formats>()

function formatsFor(timeZone: string): Formats {
  const known = formats.get(timeZone) ?? {
    time: new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
    day: new Intl.DateTimeFormat('en-US', { timeZone, month: 'short', day: 'numeric' }),
  }
  formats.set(timeZone, known)
  return known
}

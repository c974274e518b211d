import { completeness } from '@/lib/intents/completeness'
import { isCryForHelp } from '@/lib/intents/help'
import type { Expecting, WordsContext } from '@/lib/intents/types'
import type { Recognition, Sound, Speech } from '@/lib/ports/voice'
import type { Utterance } from '../types'
import { afterOwnWords, withoutOwnWords, wordsOf } from './own-voice'
import { patienceMs, type Pace } from './pace'
import { afterWakePhrase } from './wake-phrase'

/** Decides which words are meant for Clementine and when they are over, on every platform. */
export type Listener = {
  hear(sound: Sound): void
  attend(attention: Attention): void
  expect(expecting: Expecting | null): void
  /** The sentence that she is starting, or null when she has stopped. */
  ownVoice(sentence: string | null): void
  /** Ends the turn as soon as its words are known. False if nothing has been said. */
  finish(): boolean
  /** Whether somebody is in the middle of talking to her. */
  isHearing(): boolean
}

/** Why the next words need no wake phrase, or null when they do. */
export type Attention = 'called' | 'asked' | null

export type ListenerEvents = {
  onWake(): void
  /** The wake phrase was said with nothing after it. */
  onWakeAlone(): void
  onStop(): void
  onWords(text: string): void
  onUtterance(utterance: Utterance): void
}

type Surroundings = {
  recognition: Pick<Recognition, 'now' | 'forget'>
  pace: Pace
  context(): WordsContext
}

export function createListener(surroundings: Surroundings, events: ListenerEvents): Listener {
  const { recognition, pace, context } = surroundings
  let attention: Attention = null
  let expecting: Expecting | null = null
  let own = { sentences: [] as string[], until: -Infinity }
  let forgottenUpTo = -Infinity
  let talkEndedAt = -Infinity
  let stretch = newStretch()

  function forget(upTo: number): void {
    forgottenUpTo = upTo
    stretch = newStretch()
    recognition.forget(upTo)
  }

  function deliver(speech: Speech, utterance: Utterance): void {
    forget(speech.endedAt)
    events.onUtterance(utterance)
  }

  function hearAddressed(speech: Speech, quiet: number, text: string): void {
    const via = stretch.woken ? 'called' : (attention ?? 'called')
    if (quiet < stretch.quiet && stretch.quiet >= PAUSE_MS && stretch.text)
      stretch.pauses.push(stretch.quiet)
    if (text !== stretch.text) events.onWords(text)
    Object.assign(stretch, { quiet, text, addressed: true })

    const longest = expecting === 'dictation' ? LONGEST_DICTATION_MS : LONGEST_TURN_MS
    if (speech.endedAt - speech.startedAt > longest) stretch.finishAt ??= speech.endedAt
    // A television may never leave the silence in which the last words would settle.
    const overdue = speech.endedAt > (stretch.finishAt ?? Infinity) + SETTLING_MS
    if (!speech.settled && !overdue) return
    if (!text) {
      if (quiet < BREATH_MS && !overdue) return
      const { woken } = stretch
      forget(speech.endedAt)
      if (woken) events.onWakeAlone()
    } else if (stretch.finishAt !== null || quiet >= patienceFor(text)) {
      if (via === 'called') pace.notePauses(stretch.pauses)
      deliver(speech, { text, via, doubtful: speech.doubtful })
    }
  }

  function patienceFor(text: string): number {
    if (stretch.patience?.text !== text) {
      const words = completeness(text, expecting, context())
      stretch.patience = { text, ms: patienceMs(words, expecting, pace.usualPauseMs()) }
    }
    return stretch.patience.ms
  }

  function overhear(speech: Speech, quiet: number): void {
    if (!speech.settled) return
    const whole = speech.startedAt - talkEndedAt >= BREATH_MS
    const cry = whole && isCryForHelp(speech.text, 'overheard')
    // Someone who keeps shouting leaves no breath at the end.
    if (quiet < BREATH_MS && wordsOf(speech.text).length <= LONGEST_CRY) return
    if (cry) return deliver(speech, { text: speech.text, via: 'overheard' })
    if (speech.text && !isCryForHelp(speech.text, 'overheard')) talkEndedAt = speech.endedAt
    forget(speech.endedAt)
  }

  // Its start may be lost in her words, and "not taken" without its start is "taken".
  function hearOverOwnVoice(speech: Speech, quiet: number, said: string): void {
    const short = wordsOf(speech.text).length === 1 && own.until === Infinity
    if (!speech.settled || quiet < (short ? 2 * PAUSE_MS : PAUSE_MS)) return
    const theirs = withoutOwnWords(speech.text, said)
    if (attention && speech.endedAt > own.until + ECHO_MS) {
      const answer = afterOwnWords(speech.text, said)
      if (answer) return hearAddressed(speech, quiet, answer)
      if (answer === null && theirs)
        return hearAddressed({ ...speech, doubtful: true }, quiet, theirs)
    }
    if (isTheirCry(speech.text, theirs, said))
      return deliver(speech, { text: speech.text, via: 'overheard' })
    forget(speech.endedAt)
    if (STOP.test(theirs)) events.onStop()
  }

  function isLateEcho(speech: Speech, said: string): boolean {
    if (!speech.settled || speech.startedAt > own.until + QUICKEST_REPLY_MS) return false
    if (speech.endedAt < own.until + QUICKEST_REPLY_MS) return true
    const heard = wordsOf(speech.text)
    return !withoutOwnWords(speech.text, wordsOf(said).slice(-heard.length).join(' '))
  }

  return {
    hear({ at, speech }) {
      if (!speech || speech.startedAt < forgottenUpTo) return
      const quiet = at - speech.endedAt
      const said = speech.startedAt < own.until + ECHO_MS ? own.sentences.join(' ') : ''
      const request = /clementine/i.test(said) ? null : afterWakePhrase(speech.text)
      if (request !== null && !stretch.woken) {
        stretch.woken = true
        events.onWake()
      }
      // A second reading may lose the wake phrase, and with it the line between her words and theirs.
      if (stretch.woken && request === null && said) hearAddressed(speech, quiet, '')
      else if (stretch.woken) hearAddressed(speech, quiet, request ?? speech.text)
      else if (speech.startedAt < own.until) hearOverOwnVoice(speech, quiet, said)
      else if (isLateEcho(speech, said)) {
        if (quiet >= PAUSE_MS) forget(speech.endedAt)
      } else if (attention) hearAddressed(speech, quiet, speech.text)
      else overhear(speech, quiet)
    },
    attend(next) {
      const begun = next !== null && attention === null && !stretch.woken
      attention = next
      // Talk that was already going on is not a reply. Just after her own words, it is their echo.
      if (begun && (next === 'called' || recognition.now() > own.until + ECHO_MS))
        forget(recognition.now())
    },
    expect(next) {
      expecting = next
    },
    ownVoice(sentence) {
      const speaking = own.until === Infinity
      if (sentence === null) {
        if (speaking) own.until = recognition.now()
        return
      }
      const stillInTheAir = recognition.now() < own.until + ECHO_MS ? own.sentences.slice(-2) : []
      own = { sentences: [...stillInTheAir, sentence], until: Infinity }
      if (!speaking) stretch = newStretch()
    },
    finish() {
      if (stretch.addressed) stretch.finishAt ??= recognition.now()
      return stretch.addressed
    },
    isHearing: () => stretch.addressed,
  }
}

const PAUSE_MS = 250
const BREATH_MS = 700
const QUICKEST_REPLY_MS = 400
const ECHO_MS = 700
const SETTLING_MS = 2000
const LONGEST_TURN_MS = 30_000
const LONGEST_DICTATION_MS = 300_000
const LONGEST_CRY = 9
const STOP = /^(please )?(stop ?)+(it|talking|please|now)?$/

/** What is known about the speech since the last that was forgotten. */
type Stretch = {
  woken: boolean
  addressed: boolean
  text: string
  quiet: number
  pauses: number[]
  finishAt: number | null
  patience?: { text: string; ms: number }
}

function newStretch(): Stretch {
  return { woken: false, addressed: false, text: '', quiet: 0, pauses: [], finishAt: null }
}

function isTheirCry(heard: string, theirs: string, said: string): boolean {
  if (!theirs) return false
  if (isCryForHelp(theirs, 'overheard')) return true
  // "I can't breathe" is still theirs when she happened to say "I" or "can't".
  const hers = wordsOf(heard).filter((word) => !withoutOwnWords(word, said))
  return isCryForHelp(heard, 'overheard') && !isCryForHelp(hers.join(' '), 'addressed')
}

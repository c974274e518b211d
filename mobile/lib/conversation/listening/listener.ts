import { readAnswer } from '@/lib/intents/answers'
import { completeness } from '@/lib/intents/completeness'
import { isCryForHelp } from '@/lib/intents/help'
import type { Expecting, WordsContext } from '@/lib/intents/types'
import type { Recognition, Sound, Speech } from '@/lib/ports/voice'
import type { Utterance } from '../types'
import { weighAnswer, type Heard } from './expected-answers'
import * as echo from './own-voice'
import { FIRST_GUESS_MS, patienceMs, type Pace } from './pace'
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
  const own = echo.createOwnVoice()
  let attention: Attention = null
  let expecting: Expecting | null = null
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

  function hearAddressed(speech: Speech, quiet: number, heard: Heard): void {
    const { text, doubtful } = heard
    const via = stretch.woken ? 'called' : (attention ?? 'called')
    if (quiet < stretch.quiet && stretch.quiet >= PAUSE_MS && stretch.text)
      stretch.longestPause = Math.max(stretch.longestPause, stretch.quiet)
    if (text !== stretch.text) events.onWords(text)
    Object.assign(stretch, { quiet, text, addressed: true })

    const longest = expecting === 'dictation' ? LONGEST_DICTATION_MS : LONGEST_TURN_MS
    if (speech.endedAt - (stretch.calledAt ?? speech.startedAt) > longest)
      stretch.finishAt ??= speech.endedAt
    // A television may never leave the silence in which the last words would settle.
    const overdue = speech.endedAt > (stretch.finishAt ?? Infinity) + SETTLING_MS
    if (!speech.settled && !overdue) return
    if (!text) {
      if (quiet < BREATH_MS && !overdue) return
      const { woken } = stretch
      forget(speech.endedAt)
      if (woken) events.onWakeAlone()
    } else if (stretch.finishAt !== null || quiet >= patienceFor(heard, speech)) {
      if (via === 'called') pace.noteTurn(stretch.longestPause)
      // A cry that only the sound suggests gets the longer "Are you OK?".
      const guessedCry = heard.guessed && isCryForHelp(text, 'overheard')
      deliver(speech, { text, via: guessedCry ? 'overheard' : via, doubtful })
    }
  }

  function patienceFor({ text, guessed, doubtful }: Heard, { shaky }: Speech): number {
    if (guessed || doubtful) return UNSURE_ANSWER_MS
    if (stretch.patience?.text !== text) {
      // Badly heard words may hide the "on" or "my" that shows that more is coming.
      const usual = Math.max(pace.usualPauseMs(), shaky ? FIRST_GUESS_MS : 0)
      const ms = patienceMs(completeness(text, expecting, context()), expecting, usual)
      // A countdown does not stop while she waits, so she soon asks again.
      const counting = expecting === 'cancel' && readAnswer(text, expecting) === null
      stretch.patience = { text, ms: counting ? Math.min(ms, UNSURE_ANSWER_MS) : ms }
    }
    return stretch.patience.ms
  }

  function overhear(speech: Speech, quiet: number): void {
    const long = echo.wordsOf(speech.text).length > LONGEST_CRY
    const endless = speech.endedAt - speech.startedAt > LONGEST_TURN_MS
    // Someone who keeps shouting leaves no breath at the end.
    if (!endless && !(speech.settled && (long || quiet >= BREATH_MS))) return
    const cry = isCryForHelp(speech.text, 'overheard')
    if (cry && speech.startedAt - talkEndedAt >= BREATH_MS)
      return deliver(speech, { text: speech.text, via: 'overheard' })
    if (speech.text && !cry) talkEndedAt = speech.endedAt
    forget(speech.endedAt)
  }

  // Its start may be lost in her words, and "not taken" without its start is "taken".
  function hearOverOwnVoice(speech: Speech, quiet: number, said: string): void {
    if (own.until() === Infinity && echo.isTheirStop(speech, said)) {
      forget(speech.endedAt)
      return events.onStop()
    }
    const oneWord = echo.wordsOf(speech.text).length === 1 && own.until() === Infinity
    if (!speech.settled || quiet < (oneWord ? 2 * PAUSE_MS : PAUSE_MS)) return
    if (attention && speech.endedAt > own.until() + echo.ECHO_MS) {
      const answer = echo.afterOwnWords(speech.text, said)
      const text = answer ?? echo.withoutOwnWords(speech.text, said)
      const doubtful = answer === null && expecting !== null
      if (text) return hearAddressed(speech, quiet, { text, doubtful })
    }
    if (echo.isTheirCry(speech.text, said)) deliver(speech, { text: speech.text, via: 'overheard' })
    else forget(speech.endedAt)
  }

  return {
    hear({ at, speech }) {
      if (!speech || speech.startedAt < forgottenUpTo) return
      const quiet = at - speech.endedAt
      const said = own.since(speech.startedAt)
      const request = /clementine/i.test(said) ? null : afterWakePhrase(speech.text)
      if (request !== null && !stretch.woken) {
        Object.assign(stretch, { woken: true, calledAt: at })
        events.onWake()
      }
      if (stretch.woken) {
        // A second reading may lose the wake phrase, which divides her words from theirs.
        hearAddressed(speech, quiet, { text: request ?? (said ? '' : speech.text) })
      } else if (speech.startedAt < own.until()) {
        hearOverOwnVoice(speech, quiet, said)
      } else {
        const heard = weighAnswer(speech, expecting ?? 'text', context)
        const weighed = { ...speech, text: heard.text }
        if (echo.isLateEcho(weighed, said, own.until())) {
          if (quiet >= PAUSE_MS) forget(speech.endedAt)
        } else if (attention) hearAddressed(speech, quiet, heard)
        else overhear(weighed, quiet)
      }
    },
    attend(next) {
      const begun = next !== null && attention === null && !stretch.woken
      attention = next
      // Talk that was already going on is not a reply. Just after her own words, it is their echo.
      if (begun && (next === 'called' || recognition.now() > own.until() + echo.ECHO_MS))
        forget(recognition.now())
    },
    expect(next) {
      expecting = next
    },
    ownVoice(sentence) {
      if (sentence !== null && own.until() !== Infinity) stretch = newStretch()
      own.note(sentence, recognition.now())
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
const UNSURE_ANSWER_MS = 1200
const SETTLING_MS = 2000
const LONGEST_TURN_MS = 30_000
const LONGEST_DICTATION_MS = 300_000
const LONGEST_CRY = 9

/** What is known about the speech since the last that was forgotten. */
type Stretch = {
  woken: boolean
  calledAt?: number
  addressed: boolean
  text: string
  quiet: number
  longestPause: number
  finishAt: number | null
  patience?: { text: string; ms: number }
}

function newStretch(): Stretch {
  return { woken: false, addressed: false, text: '', quiet: 0, longestPause: 0, finishAt: null }
}

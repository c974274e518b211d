import type { Unsubscribe } from './device'

export type VoiceAdapters = { speaker: Speaker; recogniser: Recogniser }

export interface Speaker {
  /** Resolves once spoken or aborted, and rejects if it cannot speak. It may also never end. */
  say(sentence: string, manner: Manner, signal: AbortSignal): Promise<void>
  /** Resolves when speech may follow. Never rejects. */
  play(cue: Cue): Promise<void>
  /** English voices that work without the network, best first. */
  voices(): Promise<Voice[]>
  /** Says why nothing can be spoken, or null, now and whenever that changes. */
  watch(listener: (trouble: SpeakingTrouble | null) => void): Unsubscribe
}

export type Manner = { rate: number; voice: string | null }
export type Voice = { id: string; name: string; language: string }
export type Cue = 'listen' | 'stop' | 'chime'
export type SpeakingTrouble = 'needs-touch' | 'no-voice'

/** Turns sound into words on the device. When a turn ends is not its business. */
export interface Recogniser {
  /** Gets ready without opening the microphone, or says why it cannot. */
  prepare(): Promise<RecogniserTrouble | null>
  open(events: RecogniserEvents): Recognition
  /** Asks the system for its offline model. Null where there is none to fetch. */
  downloadModel: (() => Promise<void>) | null
}

export type RecogniserTrouble =
  'no-model' | 'unsupported' | 'dictation-off' | 'needs-touch' | 'failed'

export type RecogniserEvents = {
  /** Several times a second while the microphone is open, in silence too. */
  onSound(sound: Sound): void
  onEnd(trouble: RecogniserTrouble): void
}

/** Times are milliseconds on the recording's own clock, so a slow recogniser cuts nobody off. */
export interface Recognition {
  now(): number
  /** The answers to expect. The wake phrase is always favoured. */
  favour(answers: ExpectedAnswer[]): void
  /** Drops all that was said up to this time. */
  forget(upTo: number): void
  close(): void
}

/** Phrases with one `meaning` are not each other's rivals. */
export type ExpectedAnswer = { phrase: string; meaning: string }

export type Sound = {
  at: number
  /** Loudness, from 0 to 1. */
  level: number
  /** All that has been said and not forgotten. */
  speech: Speech | null
}

export type Speech = {
  startedAt: number
  /** When a voice was last heard. */
  endedAt: number
  text: string
  /** True once `text` covers everything up to `endedAt`. */
  settled: boolean
  /** The recogniser is not sure of the words. */
  shaky?: boolean
  resembles?: Resemblance
}

/** The expected answer that the sound is most like, whatever `text` says. `tied` with another. */
export type Resemblance = { phrase: string; match: 'sure' | 'likely' | 'tied' }

export const WAKE_PHRASE = 'Hey Clementine'

/** Favoured when no answer is expected, since a few words alone are easily misheard. */
export const CRIES: string[] = ['help', 'help me', 'I need help', "I've fallen", "I can't breathe"]

/** As the chosen voice, hands her words to a screen reader. A browser cannot detect one. */
export const SCREEN_READER_VOICE = 'screen-reader'

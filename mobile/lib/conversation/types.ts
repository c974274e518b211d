import type { Route } from '@/lib/intents/types'
import type { RecogniserTrouble, SpeakingTrouble } from '@/lib/ports/voice'
import type { Announcement } from '@/lib/replies/types'
import type { StoreApi } from 'zustand/vanilla'

export interface Conversation {
  readonly state: StoreApi<ConversationState>
  /** Starts following the profile, permissions and foreground. `navigate` gets `Reply.screen`. */
  start(navigate: Navigate): void
  /** Closes the microphone and forgets all but the prompts still due. `start` may follow. */
  stop(): void
  /** Reads permissions again, after one was asked for. */
  refresh(): void
  /** The talk button: listen, finish listening, or interrupt. */
  tap(): void
  /** Stops what is being said, as "stop" does. */
  hush(): void
  /** Typed text, which joins after the recogniser. Resolves once the reply is known. */
  submit(text: string): Promise<void>
  /** A `standing` one can be answered until it is withdrawn. One with the same key is replaced. */
  announce(announcement: Announcement, options?: { standing: boolean }): void
  withdraw(key: string): void
}

export type Navigate = (screen: string, route: Route) => void

export type ConversationState = {
  phase: 'idle' | 'listening' | 'thinking' | 'speaking'
  /** The live transcript of words addressed to Clementine. */
  heard: string
  /** The words of the latest reply, kept until the next turn. */
  said: string
  /** Microphone loudness from 0 to 1, while listening. */
  level: number
  hearing: Hearing
  /** Why Clementine cannot hear, in words for the screen, or null when she can. */
  deafBecause: string | null
  speakingTrouble: SpeakingTrouble | null
}

export type Hearing = 'starting' | 'ready' | HearingTrouble

export type HearingTrouble = RecogniserTrouble | 'microphone-off' | 'no-microphone' | 'speech-off'

export type Utterance = {
  text: string
  /**
   * `called` follows a tap or the wake phrase. `asked` only follows a question, so it may be
   * someone else talking. `overheard` is a cry for help that nobody addressed to Clementine.
   */
  via: 'typed' | 'called' | 'asked' | 'overheard'
  /** Not heard well enough to answer a question. */
  doubtful?: boolean
}

/** Runs `work` later, and returns a way to call it off. */
export type Later = (ms: number, work: () => void) => () => void

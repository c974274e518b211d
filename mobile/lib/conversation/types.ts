import type { Announcement } from '@/lib/replies/types'
import type { StoreApi } from 'zustand/vanilla'

export interface Conversation {
  readonly state: StoreApi<ConversationState>
  /** Starts following the profile, permissions and foreground. `navigate` gets `Reply.screen`. */
  start(navigate: (screen: string) => void): void
  /** Closes the microphone and forgets everything queued. `start` may follow. */
  stop(): void
  /** Reads permissions again, after one was asked for. */
  refresh(): void
  /** The talk button: listen, finish listening, or interrupt. */
  tap(): void
  /** Typed text, which joins after the recogniser. Resolves once the reply is known. */
  submit(text: string): Promise<void>
  announce(announcement: Announcement): void
  withdraw(key: string): void
}

export type ConversationState = {
  phase: 'idle' | 'listening' | 'thinking' | 'speaking'
  /** The live transcript of words addressed to Clementine. */
  heard: string
  /** The words of the latest reply, kept until the next turn. */
  said: string
  /** Microphone loudness from 0 to 1, while listening. */
  level: number
  /** Why Clementine cannot hear, in words for the screen, or null when she can. */
  deafBecause: string | null
}

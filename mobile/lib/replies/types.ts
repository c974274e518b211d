import type { MessageSource } from '@/db/schema/memory'
import type { Care } from '@/lib/care/context'
import type { Expecting, IntentOf, Route } from '@/lib/intents/types'

/** A handler returns a value. It never speaks or navigates. */
export type Handler<R extends Route> = (
  care: Care,
  intent: IntentOf<R>,
  turn: Turn
) => Promise<Reply>

export type Turn = {
  /** What was said or typed, without the wake phrase. */
  text: string
  /** The stored message that holds `text`. */
  messageId: string
  signal: AbortSignal
}

export type Reply = {
  /** Shown and spoken. A stream yields whole sentences, and speech starts at the first. */
  say: string | AsyncIterable<string>
  /** A router path, or 'back'. */
  screen?: string
  expect?: Expectation
  /** What "undo" does until another reply offers one. */
  undo?: () => Promise<Reply>
  /** Read once `say` has ended, and stored with the message. */
  details?: () => { model?: string; sources?: MessageSource[] }
  /** Runs once speech has ended, failed or been cut short. */
  afterSpoken?: (outcome: 'finished' | 'interrupted') => Promise<void>
}

export type Expectation = {
  kind: Expecting
  /** More phrases for the recogniser to favour, such as medicine names. */
  phrases?: string[]
  /** How long to wait for speech to start. */
  waitMs?: number
  /** Null means "not an answer": a clear request is then routed, and anything else hears `again`. */
  answer: (turn: Turn) => Promise<Reply | null>
  again: string
  onSilence?: () => Promise<Reply | null>
}

/** Highest first. */
export const ranks = ['safety', 'dose', 'appointment', 'checkin', 'other'] as const
export type Rank = (typeof ranks)[number]

/** Something Clementine says unasked, or in answer to a tap. */
export type Announcement = Reply & {
  /** One key is said once while it stays due. A new key says it again. */
  key: string
  rank: Rank
  /** Stored with the message. Only chat, search and memory may reach a model. */
  route: Route
}

import type { Word } from './normalise'
import { CLOSING, NO_CLOSING, OPENING } from './phrasings/courtesy'
import type { Phrasing } from './phrasings/vocabulary'
import { findWhen, type FoundWhen } from './spoken-time'
import { without, type Slots } from './template'
import type { WordsContext } from './types'

/** What was said, made ready for phrasings to match. */
export type Request = FoundWhen & {
  text: string
  /** Without the greetings and politeness at either end. */
  words: Word[]
  isQuestion: boolean
  context: WordsContext
}

export function toRequest(text: string, said: Word[], context: WordsContext): Request {
  const words = withoutCourtesy(said)
  // "Can you skip my pills?" asks for something. "I took my pills?" doubts it.
  const isQuestion = text.includes('?') && !/\b(can|could|would|will) (you|we)\b/i.test(text)
  return { text, words, isQuestion, context, ...findWhen(words, context) }
}

/** The first phrasing that the words are, with its slots. */
export function firstMatch<P extends Phrasing<unknown>>(
  phrasings: P[],
  words: Word[]
): (P & { slots: Slots }) | undefined {
  for (const phrasing of phrasings) {
    const slots = phrasing.say.match(words)
    if (slots && !phrasing.unless?.isIn(words)) return { ...phrasing, slots }
  }
  return undefined
}

export function withoutCourtesy(words: Word[]): Word[] {
  for (const edge of NO_CLOSING.isIn(words) ? [OPENING] : [CLOSING, OPENING]) {
    const shorter = without(words, edge)
    if (shorter.length && shorter.length < words.length) return withoutCourtesy(shorter)
  }
  return words
}

import type { Care } from '@/lib/care/context'
import { recordMessage } from '@/lib/care/messages'
import type { Route } from '@/lib/intents/types'
import type { Rank, Reply } from '@/lib/replies/types'
import { isCountdown, type Question } from './questions'
import { quietly } from './quietly'
import { scriptOf, type Script } from './script'

/** A reply or an announcement, with where it belongs. */
export type Remark = Reply & {
  route: Route
  rank: Rank
  key?: string
  standing?: boolean
  /** True for an announcement, false for a reply to the person. */
  unasked?: boolean
  /** Only fills a silence: never stored, repeated or said again. */
  filler?: boolean
  /** An earlier question that these words ask again. */
  question?: Question
}

/** A remark on its way through the speech queue. */
export type Line = Omit<Remark, keyof Reply> & {
  script: Script
  screen?: string
  started: boolean
  /** The person spoke over it, so it waits until their own business is done. */
  postponed: boolean
  /** Stores it as a message once all its words have arrived. */
  store(): Promise<void>
  /** Tells its author how it ended, the first time only. */
  settle(outcome: 'finished' | 'interrupted'): void
}

export function lineOf(care: Care, remark: Remark, signal?: AbortSignal): Line {
  const { route, key, standing, unasked, filler, screen, expect } = remark
  const rank = expect && isCountdown({ expect }) ? 'safety' : remark.rank
  const script = scriptOf(remark.say, signal)
  let settled = false
  return {
    ...{ route, rank, key, standing, unasked, filler, screen, script },
    question: expect ? { expect, route, rank, key, standing, misses: 0 } : remark.question,
    started: false,
    postponed: false,
    async store() {
      await script.ended
      const text = script.text()
      if (!text) return
      await quietly(() =>
        recordMessage(care, { role: 'assistant', text, route, ...remark.details?.() })
      )
    },
    settle(outcome) {
      if (!settled) void quietly(() => remark.afterSpoken?.(outcome))
      settled = true
    },
  }
}

/** Something that the person must not miss. */
export function isReminder(line: Line): boolean {
  return Boolean(line.unasked) && line.rank !== 'other'
}

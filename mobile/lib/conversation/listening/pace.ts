import type { Completeness } from '@/lib/intents/completeness'
import type { Expecting } from '@/lib/intents/types'
import type { KeyValueStore } from '@/lib/ports/device'
import { z } from 'zod'
import { quietly } from '../quietly'

/** How long this person pauses before going on. Only the timings are kept. */
export type Pace = { usualPauseMs(): number; noteTurn(longestPauseMs: number): void }

export function createPace(preferences: KeyValueStore): Pace {
  let recent: number[] = []
  void quietly(async () => {
    recent = z.array(z.number()).parse(JSON.parse((await preferences.get(KEY)) ?? '[]'))
  })
  return {
    usualPauseMs() {
      const usual = [...recent].sort((a, b) => a - b)[Math.floor(recent.length * 0.9)] ?? 0
      return recent.length < FEWEST_TURNS ? Math.max(usual, FIRST_GUESS_MS) : usual
    },
    noteTurn(longestPauseMs) {
      recent = [...recent, Math.round(longestPauseMs)].slice(-MOST_TURNS)
      void quietly(() => preferences.set(KEY, JSON.stringify(recent)))
    },
  }
}

/** Generous, because a pause that was cut off can never be learned from. */
export const FIRST_GUESS_MS = 2200

/** The silence that ends a turn, given how complete its words are. */
export function patienceMs(
  words: Completeness,
  expecting: Expecting | null,
  usualPauseMs: number
): number {
  if (words === 'unfinished') return LONGEST_MS
  if (words === 'maybe') return within(usualPauseMs * 1.5, 1200, LONGEST_MS)
  // Sent mail and a cancelled alert cannot be undone, so there is time for a "…no, wait".
  const final = expecting === 'send' || expecting === 'fall' || expecting === 'dictation'
  return Math.max(usualPauseMs / 8, final ? 700 : 250)
}

const KEY = 'pauses'
const FEWEST_TURNS = 15
const MOST_TURNS = 40
const LONGEST_MS = 5000

function within(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value))
}

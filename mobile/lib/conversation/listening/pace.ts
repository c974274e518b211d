import type { Expecting } from '@/lib/intents/types'
import type { KeyValueStore } from '@/lib/ports/device'
import { z } from 'zod'
import { quietly } from '../quietly'

/** How long this person usually pauses before going on. Only the timings are kept. */
export type Pace = { usualPauseMs(): number; notePauses(pausesMs: number[]): void }

export function createPace(preferences: KeyValueStore): Pace {
  let recent: number[] = []
  void quietly(async () => {
    recent = z.array(z.number()).parse(JSON.parse((await preferences.get(KEY)) ?? '[]'))
  })
  return {
    usualPauseMs() {
      if (recent.length < FEWEST) return FIRST_GUESS_MS
      return [...recent].sort((a, b) => a - b)[Math.floor(recent.length * 0.75)]
    },
    notePauses(pausesMs) {
      if (pausesMs.length === 0) return
      recent = [...recent, ...pausesMs.map(Math.round)].slice(-MOST)
      void quietly(() => preferences.set(KEY, JSON.stringify(recent)))
    },
  }
}

export const FIRST_GUESS_MS = 800

/** The silence that ends a turn, given how complete its words are. */
export function patienceMs(
  words: 'whole' | 'maybe' | 'unfinished',
  expecting: Expecting | null,
  usualPauseMs: number
): number {
  if (words === 'unfinished') return LONGEST_MS
  if (words === 'maybe') return within(usualPauseMs * 1.5, 1000, LONGEST_MS)
  // Sent mail and a cancelled alert cannot be undone, so there is time for a "…no, wait".
  const final = expecting === 'send' || expecting === 'fall' || expecting === 'dictation'
  return within(usualPauseMs / 4, final ? 700 : 200, 1000)
}

const KEY = 'pauses'
const FEWEST = 5
const MOST = 40
const LONGEST_MS = 5000

function within(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value))
}

import type { Speech } from '@/lib/ports/voice'
import { distance } from 'fastest-levenshtein'

/** Makes `Speech` of a system recogniser's results, which carry no times and cannot be cleared. */
export type Transcript = {
  /** Each result replaces the last, until a final one closes its segment. */
  add(result: string, final: boolean, now: number): void
  /** The recogniser has stopped, so its next result starts afresh. */
  closeSegment(): void
  forget(): void
  speech(now: number): Speech | null
}

export function createTranscript(): Transcript {
  let closed: string[] = []
  let segment: string[] = []
  let forgotten: string[] = []
  let unforgotten: string[] = []
  let times: { startedAt: number; changedAt: number } | null = null

  function closeSegment(): void {
    closed = [...closed, ...unforgotten]
    segment = forgotten = unforgotten = []
  }

  return {
    closeSegment,
    add(result, final, now) {
      segment = result.split(/\s+/).filter(Boolean)
      const words = segment.slice(countCovered(segment, forgotten))
      if (lettersOf(words) !== lettersOf(unforgotten))
        times = { startedAt: times?.startedAt ?? now - 2 * LAG_MS, changedAt: now }
      unforgotten = words
      if (final) closeSegment()
    },
    forget() {
      forgotten = segment
      closed = unforgotten = []
      times = null
    },
    speech: (now) =>
      times && {
        startedAt: times.startedAt,
        endedAt: times.changedAt - LAG_MS,
        text: [...closed, ...unforgotten].join(' '),
        settled: now - times.changedAt >= SETTLED_MS,
      },
  }
}

const LAG_MS = 200
const SETTLED_MS = 600
const MOST_DRIFT = 3
const WORDS_COMPARED = 12

// The recogniser rewrites earlier words ("two thirty" to "2:30"), so they cannot just be counted.
function countCovered(words: string[], forgotten: string[]): number {
  const from = Math.max(0, forgotten.length - WORDS_COMPARED)
  const cost = (count: number): number =>
    distance(lettersOf(words.slice(from, count)), lettersOf(forgotten.slice(from)))
  let best = forgotten.length
  for (let count = Math.max(0, best - MOST_DRIFT); count <= forgotten.length + MOST_DRIFT; count++)
    if (cost(count) < cost(best)) best = count
  return best
}

function lettersOf(words: string[]): string {
  return words.join('').toLowerCase().replace(/\W/g, '')
}

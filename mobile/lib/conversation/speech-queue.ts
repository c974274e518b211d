import { ranks, type Rank } from '@/lib/replies/types'
import type { Line } from './line'

export type SpeechQueue = {
  add(line: Line): void
  /** For a line that was cut short, which keeps its place among its equals. */
  putBack(line: Line): void
  next(): Line | undefined
  take(): void
  drop(unwanted: (line: Line) => boolean): void
}

/** Who has the floor: Clementine, the person, or nobody while an answer is awaited. */
export type Floor = {
  held: 'speaking' | 'thinking' | 'hearing' | 'waiting'
  rank: Rank
  /** It will be free in a few seconds. */
  brief?: boolean
}

export function createSpeechQueue(): SpeechQueue {
  let lines: Line[] = []
  return {
    add(line) {
      lines = [...lines, line].sort(byTurn)
    },
    putBack(line) {
      lines = [line, ...lines].sort(byTurn)
    },
    next: () => lines[0],
    take: () => void lines.shift(),
    drop(unwanted) {
      const dropped = lines.filter(unwanted)
      lines = lines.filter((line) => !dropped.includes(line))
      dropped.forEach((line) => line.settle('interrupted'))
    },
  }
}

/** Only help and falls interrupt a person. */
export function cutsIn(line: Line, floor: Floor): boolean {
  if (line.postponed) return false
  if (line.rank === 'safety') return floor.rank !== 'safety' || floor.held === 'waiting'
  if (floor.held === 'thinking' || floor.held === 'hearing' || floor.brief) return false
  return ranks.indexOf(line.rank) < ranks.indexOf(floor.rank)
}

/** A short reply goes with the words that it answers, so no reminder comes between them. */
export function isBriefReply(line: Line): boolean {
  return !line.unasked && line.script.text().length <= BRIEF_CHARACTERS
}

const BRIEF_CHARACTERS = 200

function placeOf(line: Line): number {
  return Math.min(ranks.indexOf(line.rank), isBriefReply(line) ? ranks.indexOf('dose') : Infinity)
}

function byTurn(a: Line, b: Line): number {
  return (
    Number(a.postponed) - Number(b.postponed) ||
    placeOf(a) - placeOf(b) ||
    Number(a.unasked ?? false) - Number(b.unasked ?? false)
  )
}

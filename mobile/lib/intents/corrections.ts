import type { Word } from './normalise'
import { template } from './template'

type Correction = {
  before: Word[]
  after: Word[]
  /** False for a lone "no" or "actually", which may be an ordinary word of the sentence. */
  isClear: boolean
}

/** Splits "Friday, no sorry, Monday" at the last place where the person took something back. */
export function lastCorrection(words: Word[]): Correction | undefined {
  const last = CORRECTION.findAll(words)
    .filter(({ before, after }) => before.length && after.length)
    .pop()
  return last && { ...last, isClear: last.found.length > 1 || last.found[0].text === 'sorry' }
}

const CORRECTION = template('[oh] <marker> [<marker>] [<marker>]', {
  marker: `
    no | sorry | wait | actually | i (mean | meant) | or rather | make (that | it) | scratch that
    correction
    `,
})

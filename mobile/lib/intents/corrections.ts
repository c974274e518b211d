import type { Word } from './normalise'
import { template } from './template'

/** Splits "Friday, no sorry, Monday" at the last place where the person took something back. */
export function lastCorrection(words: Word[]): { before: Word[]; after: Word[] } | undefined {
  return CORRECTION.findAll(words)
    .filter(({ before, after }) => before.length && after.length)
    .pop()
}

const CORRECTION = template('[oh] <marker> [<marker>] [<marker>]', {
  marker:
    'no | sorry | wait | actually | i (mean | meant) | or rather | make (that | it) | scratch that | correction',
})

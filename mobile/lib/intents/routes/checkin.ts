import { toLine, type Word } from '../normalise'
import { A_SCALE, BEFORE_A_REPORT, BEFORE_A_SCORE, CHECK_INS } from '../phrasings/checkin'
import { firstMatch, type Request } from '../request'
import { readScore } from '../scores'
import { without } from '../template'
import type { IntentOf } from '../types'

export function readCheckin({ words, isQuestion }: Request): IntentOf<'checkin'> | undefined {
  const found = firstMatch(CHECK_INS, words)
  if (found) return { route: 'checkin', action: found.action }
  return isQuestion ? undefined : readReport(words)
}

// "My pain is six and my mood is four": each score runs up to the name of the next scale.
function readReport(words: Word[]): IntentOf<'checkin'> | undefined {
  const scales = A_SCALE.findAll(words)
  if (!scales.length || !BEFORE_A_REPORT.match(scales[0].before)) return undefined
  const scores: { pain?: number; mood?: number } = {}
  scales.forEach(({ found, after }, index) => {
    const scale = toLine(found).includes('pain') ? 'pain' : 'mood'
    const said = after.filter((word) => scales[index + 1]?.before.includes(word) ?? true)
    const score = readScore(without(said, BEFORE_A_SCORE), scale)
    if (score !== null) scores[scale] = score
  })
  if (Object.keys(scores).length) return { route: 'checkin', action: 'report', ...scores }
  return words[0].text === 'my' ? { route: 'checkin', action: 'start' } : undefined
}

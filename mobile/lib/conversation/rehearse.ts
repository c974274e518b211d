import type { Care } from '@/lib/care/context'
import { understand } from '@/lib/intents'
import { readAnswer } from '@/lib/intents/answers'
import { completeness } from '@/lib/intents/completeness'
import { EXAMPLES } from '@/lib/replies/app/examples'
import { wordsContext } from './words-context'

/**
 * Phrasings are compiled when first used, which would hold up the first few replies. So once the
 * first screen is up, the examples are read silently, with room for taps between. Returns its stop.
 */
export function rehearse(care: Care): () => void {
  const context = wordsContext(care, [])
  const examples = Object.values(EXAMPLES).flatMap((topic) => topic.map(([say]) => say))
  const steps = [
    ...examples.map((text) => () => understand(text, context)),
    () => readAnswer('taken', 'dose'),
    ...examples.map((text) => () => completeness(text, null, context)),
  ]
  let timer = setTimeout(function next() {
    steps.shift()?.()
    if (steps.length > 0) timer = setTimeout(next, BETWEEN_MS)
  }, FIRST_SCREEN_MS)
  return () => clearTimeout(timer)
}

const FIRST_SCREEN_MS = 1000
const BETWEEN_MS = 10

import { isCryForHelp, soundsUnwell } from './help'
import { LONGEST_REQUEST, toWords } from './normalise'
import { toRequest } from './request'
import { readPhrased } from './routes'
import { readUnphrased } from './routes/unphrased'
import type { Weights } from './scorer'
import { WEIGHTS } from './scorer/weights.generated'
import type { Intent, WordsContext } from './types'

/** Help first, then the known phrasings, then the learned scorer with the given `weights`. */
export function understand(
  text: string,
  context: WordsContext,
  weights: Weights = WEIGHTS
): Intent {
  if (isCryForHelp(text, 'addressed')) return { route: 'help' }
  const request = toRequest(text, toWords(text.slice(0, LONGEST_REQUEST)), context)
  const phrased = text.length <= LONGEST_REQUEST ? readPhrased(request) : undefined
  const isClear = phrased && !('action' in phrased && phrased.action === 'unclear')
  if (!isClear && soundsUnwell(request.words)) return { route: 'app', action: 'unwell' }
  return phrased ?? readUnphrased(request, weights)
}

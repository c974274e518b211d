import { isCryForHelp } from './help'
import { LONGEST_REQUEST, toWords } from './normalise'
import { toRequest } from './request'
import { readPhrased } from './routes'
import type { Intent, WordsContext } from './types'

export function understand(text: string, context: WordsContext): Intent {
  if (isCryForHelp(text, 'addressed')) return { route: 'help' }
  const request = toRequest(text, toWords(text.slice(0, LONGEST_REQUEST)), context)
  return (text.length <= LONGEST_REQUEST && readPhrased(request)) || { route: 'chat' }
}

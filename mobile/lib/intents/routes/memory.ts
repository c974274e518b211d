import { asGiven } from '../normalise'
import { MEMORIES, RELATIVE_IS } from '../phrasings/memory'
import { firstMatch, type Request } from '../request'
import type { IntentOf } from '../types'

export function readMemory({ text, words, isQuestion }: Request): IntentOf<'memory'> | undefined {
  const found = firstMatch(MEMORIES, words)
  const namesRelative =
    RELATIVE_IS.match(words) && /^[A-Z][a-z]/.test(asGiven(text, words.slice(-1)))
  const action = found?.action ?? (namesRelative ? 'remember' : undefined)
  if (!action) return undefined
  if (action === 'about-me' || action === 'unclear') return { route: 'memory', action }
  const content = asGiven(text, found?.slots.content ?? words)
  return {
    route: 'memory',
    action: action === 'remember' && isQuestion ? 'recall' : action,
    content,
  }
}

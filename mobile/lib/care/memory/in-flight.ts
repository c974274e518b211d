import type { Message } from '@/db/schema/memory'
import { perCare, type Care } from '../context'

/** Aborts when something is next forgotten. Take it before reading what a request will carry. */
export function untilForgetting(care: Care): AbortSignal {
  return stateOf(care).requests.signal
}

/** Ends every request that may carry these words, and watches for them in replies not yet stored. */
export function overtakeRequests(care: Care, forgotten: string[]): void {
  const state = stateOf(care)
  for (const word of forgotten) state.forgotten.add(word)
  state.requests.abort()
  state.requests = new AbortController()
}

export function allowAgain(care: Care, words: string[]): void {
  for (const word of words) stateOf(care).forgotten.delete(word)
}

export function echoesForgotten(
  care: Care,
  { role, route }: Pick<Message, 'role' | 'route'>,
  keywords: string[]
): boolean {
  // The person may bring a subject up again, but "yes, forget Ana" does not.
  if (role === 'user' && (route === 'chat' || route === 'search')) allowAgain(care, keywords)
  return keywords.some((word) => stateOf(care).forgotten.has(word))
}

// Never stored: a list of forgotten words would keep them in the database file.
const stateOf = perCare(() => ({ requests: new AbortController(), forgotten: new Set<string>() }))

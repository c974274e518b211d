import { CONTEXT_LIMIT, type ChatRequest } from '@clementine/contract/assistant'

type Context = Pick<ChatRequest, 'memories' | 'history'>

/** Takes memories best first and messages newest first. Messages give way, the oldest first. */
export function fitContext(ranked: string[], recent: Context['history']): Context {
  let room = CONTEXT_LIMIT
  // Once one does not fit, room stays below zero, so nothing of less worth jumps the queue.
  const fits = (text: string): boolean => (room -= text.length) >= 0
  const memories = [...new Set(ranked)].filter(fits)
  return { memories, history: recent.filter(({ text }) => fits(text)).reverse() }
}

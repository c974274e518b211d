import type { Message } from '@/db/schema/memory'

/**
 * Takes messages newest first, and gives exchanges newest first: the person's words and then the
 * reply, or something Clementine said unasked.
 */
export function groupExchanges(messages: Message[]): Message[][] {
  const exchanges: Message[][] = []
  for (const message of messages) {
    const later = exchanges[exchanges.length - 1]
    if (message.role === 'user' && later?.[0].role === 'assistant') later.unshift(message)
    else exchanges.push([message])
  }
  return exchanges
}

import { packKeywords } from '@/db/keywords'
import { insertMessage } from '@/db/messages'
import type { Message } from '@/db/schema/memory'
import { keywordsOf } from '@/lib/rules/memory/keywords'
import type { Care } from './context'
import { echoesForgotten } from './memory/in-flight'

type Said = Pick<Message, 'role' | 'text' | 'route'> &
  Partial<Pick<Message, 'id' | 'model' | 'sources'>>

export async function recordMessage(care: Care, said: Said): Promise<Message> {
  const keywords = keywordsOf(said.text)
  const message: Message = {
    id: said.id ?? care.newId(),
    role: said.role,
    text: said.text,
    route: said.route,
    model: said.model ?? null,
    sources: said.sources?.length ? said.sources : null,
    createdAt: care.now(),
    withheld: echoesForgotten(care, said, keywords),
    keywords: packKeywords(keywords),
  }
  await insertMessage(care.db, message)
  return message
}

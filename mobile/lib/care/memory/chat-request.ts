import { listMemoryTexts, listRelatedMemories } from '@/db/memories'
import { listMessagesForModel } from '@/db/messages'
import { readProfile } from '@/db/profiles'
import { toLocal } from '@/lib/rules/local-time'
import { fitContext } from '@/lib/rules/memory/context'
import { keywordsOf } from '@/lib/rules/memory/keywords'
import { HISTORY_LIMIT, type ChatRequest, type SearchTopic } from '@clementine/contract/assistant'
import type { Care } from '../context'

/** All that leaves the device for one question. */
export async function buildChatRequest(
  care: Care,
  asked: { text: string; messageId: string },
  search: SearchTopic | null
): Promise<ChatRequest> {
  const { preferredName, town, modelPref, birthYear } = await readProfile(care.db)
  const related = (await listRelatedMemories(care.db, keywordsOf(asked.text))).map(
    ({ text }) => text
  )
  const identity = await listMemoryTexts(care.db, MORE_THAN_FIT, 'identity')
  const newest = await listMemoryTexts(care.db, MORE_THAN_FIT)
  // She may have read the year of birth out of the profile, where it must stay.
  const recent = (await listMessagesForModel(care.db, HISTORY_LIMIT, asked.messageId)).filter(
    ({ role, text }) => role === 'user' || !text.includes(`you were born in ${birthYear}`)
  )
  return {
    question: asked.text,
    search,
    modelPref,
    name: preferredName,
    town,
    now: toLocal(care.now(), care.region().zone),
    ...fitContext([...related.slice(0, MOST_RELEVANT), ...identity, ...related, ...newest], recent),
  }
}

const MOST_RELEVANT = 10
// Enough to fill the context even with facts as short as "I like gardening".
const MORE_THAN_FIT = 500

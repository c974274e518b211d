import { countMemories, listMemories, listRelatedMemories } from '@/db/memories'
import type { Memory } from '@/db/schema/memory'
import type { Care } from '@/lib/care/context'
import {
  clearHistory,
  forgetEverything,
  forgetMemories,
  withholdSubject,
} from '@/lib/care/memory/forget'
import { formatCount, formatList } from '@/lib/rules/format'
import { keywordsOf } from '@/lib/rules/memory/keywords'
import { factsAbout, subjectOf } from '@/lib/rules/memory/recall'
import { readOwnName } from '@/lib/rules/memory/statements'
import type { Reply, Turn } from '../types'
import { asClause } from './recall'
import { askYesNo } from '../yes-no'

export async function replyToForget(care: Care, turn: Turn): Promise<Reply> {
  if (HISTORY.test(turn.text))
    return askFirst('Shall I delete our whole conversation history?', () => clearHistory(care))

  const subject = subjectOf(turn.text)
  await withholdSubject(care, turn.messageId, subject)
  if (keywordsOf(subject).length === 0 && EVERYTHING.test(turn.text)) return askToForgetAll(care)

  const found = await findMeant(care, subject)
  if (found.length === 0) return { say: "I don't have a memory of that." }
  if (found.length > READ_BACK) {
    return {
      say: 'I remember several things about that. Please choose which to delete on this screen.',
      screen: '/memory',
    }
  }
  const facts = formatList(found.map(({ text }) => asClause(text)))
  return askFirst(`You told me ${facts}. Shall I forget that?`, () => forgetMemories(care, found))
}

const READ_BACK = 3
const HISTORY =
  /\b(?:my|our|the) (?:(?:chat|conversation) history|history|conversations?|chats?)\W*$/i
const EVERYTHING = /\b(?:everything|all|(?:my|your) memor(?:y|ies)|about me)\b/i

async function findMeant({ db }: Care, subject: string): Promise<Memory[]> {
  const words = keywordsOf(subject)
  if (words.some((word) => word !== 'last' && word !== 'one'))
    return factsAbout(subject, await listRelatedMemories(db, words))
  if (!/\bmy name\b/i.test(subject)) return listMemories(db, 1)
  return (await listMemories(db, 100, { kind: 'identity' })).filter(({ text }) => readOwnName(text))
}

async function askToForgetAll(care: Care): Promise<Reply> {
  const things = formatCount(await countMemories(care.db), 'thing')
  return askFirst(
    `That would delete the ${things} I remember, and our conversation history. Shall I forget it all?`,
    () => forgetEverything(care)
  )
}

function askFirst(question: string, forget: () => Promise<void>): Reply {
  return askYesNo(
    question,
    async () => {
      await forget()
      return { say: "I've forgotten it." }
    },
    async () => ({ say: "All right, I'll keep it." })
  )
}

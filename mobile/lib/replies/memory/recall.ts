import { countMemories, listMemoryTexts, listRelatedMemories } from '@/db/memories'
import { readProfile } from '@/db/profiles'
import type { Care } from '@/lib/care/context'
import { capitalise, formatCount, formatList } from '@/lib/rules/format'
import { keywordsOf } from '@/lib/rules/memory/keywords'
import { answersTo, profileFacts, subjectOf, toSecondPerson } from '@/lib/rules/memory/recall'
import { readOwnName } from '@/lib/rules/memory/statements'
import type { Reply } from '../types'

/** Answers from the device alone, or gives null. */
export async function recall(care: Care, question: string): Promise<string | null> {
  if (ASKS_OWN_NAME.test(question)) return sayName(care)
  const related = await listRelatedMemories(care.db, keywordsOf(subjectOf(question)))
  const remembered = answersTo(question, related)
  const facts =
    remembered.length > 0
      ? remembered
      : answersTo(question, profileFacts(await readProfile(care.db)))
  if (facts.length === 0) return null
  return `You told me ${formatList(facts.map((fact) => asClause(fact)))}.`
}

export async function describeMemories(care: Care): Promise<Reply> {
  const { preferredName } = await readProfile(care.db)
  const identity = await listMemoryTexts(care.db, 2, 'identity')
  const facts = [...new Set([...identity, ...(await listMemoryTexts(care.db, SPOKEN))])].slice(
    0,
    SPOKEN
  )
  const opening = `I know you as ${preferredName}.`
  if (facts.length === 0)
    return {
      say: `${opening} You haven't told me anything else yet. Say "remember that", and I will.`,
    }

  const say = [opening, ...facts.map((fact) => `${capitalise(toSecondPerson(fact))}.`)].join(' ')
  const more = (await countMemories(care.db)) - facts.length
  if (more === 0) return { say }
  return {
    say: `${say} The Memory screen has ${formatCount(more, 'more thing')}.`,
    screen: '/memory',
  }
}

/** "that your daughter is called Ana", to follow "you told me" or "I'll remember". */
export function asClause(fact: string): string {
  return `that ${toSecondPerson(fact)}`
}

const SPOKEN = 6
const ASKS_OWN_NAME =
  /\bmy (?:first |full |last )?name\b|\bwho am I\b|\b(?:call|address|refer to) me\b|\bnames?\b.* for me\b/i

async function sayName(care: Care): Promise<string> {
  const { preferredName } = await readProfile(care.db)
  const told = (await listMemoryTexts(care.db, 100, 'identity')).map(readOwnName).find(Boolean)
  // Never the full name from setup: this reply may reach a model, and that name stays on the device.
  if (!told || told === preferredName) return `I call you ${preferredName}.`
  return `You told me that your name is ${told}, and I call you ${preferredName}.`
}

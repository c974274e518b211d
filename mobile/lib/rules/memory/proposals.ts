import type { Memory } from '@/db/schema/memory'
import { hasAll, isNegative, keywordsOf, topicsOf } from './keywords'
import { placeStatement } from './placement'
import type { Statement } from './statements'

/** Whether a model's proposal holds only what the person said, and the same way round. */
export function isGrounded(proposal: string, said: string): boolean {
  const topics = topicsOf(proposal)
  if (topics.length === 0 || !hasAll(said, topics)) return false
  if (/^my name\b/i.test(proposal) && !/\b(?:my name|call me|I['’]?m|I am)\b/i.test(said))
    return false
  const overlap = (clause: string): number =>
    keywordsOf(clause).filter((word) => topics.includes(word)).length
  const [closest] = said.split(/[.,;!]|\bbut\b/i).sort((a, b) => overlap(b) - overlap(a))
  return isNegative(closest) === isNegative(proposal) && !WONDERS.test(closest)
}

/** Whether a proposal is new, and overturns a memory only where the person did. */
export function addsToKnown(
  proposal: Statement,
  known: Memory[],
  said: { text: string; messageId: string }
): boolean {
  const { text } = proposal
  // What the device has just captured from the same words may be phrased differently.
  const covers = (memory: Memory): boolean =>
    isNegative(memory.text) === isNegative(text) &&
    hasAll(
      memory.text,
      memory.sourceMessageId === said.messageId ? topicsOf(text) : keywordsOf(text)
    )
  if (known.some(covers)) return false
  if (placeStatement(proposal, known).replaces.length === 0) return true
  return hasAll(said.text, keywordsOf(text)) || TELLS_OF_CHANGE.test(said.text)
}

const TELLS_OF_CHANGE =
  /\b(?:moved|changed|switched|gone off|these days|nowadays|any ?more|no longer)\b/i

// "Am I allergic to nuts?" has every word of "I am allergic to nuts".
const WONDERS = /^\s*(?:(?:am|is|are|was|do|does|did|have) (?:I|my)|what if|if|I wonder)\b/i

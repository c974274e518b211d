import type { Queries } from '@/db/connection'
import { packKeywords } from '@/db/keywords'
import { deleteMemory, insertMemory, listMemories, listRelatedMemories } from '@/db/memories'
import { withholdMessages } from '@/db/messages'
import type { Memory } from '@/db/schema/memory'
import { BackendError } from '@/lib/ports/transport'
import { keywordsOf, topicsOf } from '@/lib/rules/memory/keywords'
import { placeStatement, type Placement } from '@/lib/rules/memory/placement'
import { addsToKnown, isGrounded } from '@/lib/rules/memory/proposals'
import { shapeOf } from '@/lib/rules/memory/shapes'
import { readStatement, type Statement } from '@/lib/rules/memory/statements'
import type { FactsRequest } from '@clementine/contract/assistant'
import type { Care } from '../context'
import { erase, eraseMemory } from './forget'
import { allowAgain } from './in-flight'

export type Remembered = Placement & { memory: Memory }

export async function remember(
  care: Care,
  statements: Statement[],
  messageId: string
): Promise<Remembered[]> {
  if (statements.length === 0) return []
  return storing(care, async (tx, stored) => {
    for (const statement of statements) {
      const related = await findRelated(tx, statement)
      stored.push(await store(care, tx, statement, related, messageId))
    }
  })
}

/** Takes back what `remember` stored, and brings back what that replaced. */
export function unremember(care: Care, remembered: Remembered[]): Promise<void> {
  const added = remembered.filter(({ same }) => !same).map(({ memory }) => memory)
  return erase(care, added, async (tx) => {
    for (const { memory, same, replaces } of remembered) {
      // If it has been deleted since, perhaps by Delete all, its predecessor must stay gone too.
      if (same || !(await eraseMemory(tx, memory))) continue
      for (const old of replaces) await insertMemory(tx, old)
    }
  })
}

/** Asks a model for the facts in the person's words. `signal` is from `untilForgetting`. */
export async function learnFrom(
  care: Care,
  request: FactsRequest,
  messageId: string,
  signal: AbortSignal
): Promise<void> {
  if (signal.aborted) return
  const proposals = await care.api.assistant
    .proposeFacts(request, signal)
    .catch((error: unknown) => {
      if (error instanceof BackendError) return []
      throw error
    })
  const grounded = proposals.filter(({ text }) => isGrounded(text, request.text))
  await storing(care, async (tx, stored) => {
    for (const proposal of signal.aborted ? [] : grounded) {
      const { text } = readStatement(proposal.text)
      const statement = {
        kind: shapeOf(text)?.kind ?? proposal.kind,
        text,
        corrects: false,
        wrong: [],
      }
      const related = await findRelated(tx, statement)
      if (addsToKnown(statement, related, { text: request.text, messageId }))
        stored.push(await store(care, tx, statement, related, messageId))
    }
  })
}

async function findRelated(tx: Queries, { kind, text, wrong }: Statement): Promise<Memory[]> {
  const related = await listRelatedMemories(tx, [...keywordsOf(text), ...wrong])
  if (kind !== 'identity') return related
  // "My name is Sam" and "My name is Bob" have no keyword in common.
  const identity = await listMemories(tx, 100, { kind })
  return [...new Map([...related, ...identity].map((memory) => [memory.id, memory])).values()]
}

async function storing(
  care: Care,
  work: (tx: Queries, stored: Remembered[]) => Promise<void>
): Promise<Remembered[]> {
  const stored: Remembered[] = []
  await care.db.atomically((tx) => work(tx, stored))
  if (stored.some(({ replaces }) => replaces.length > 0)) await care.db.scrub()
  return stored
}

async function store(
  care: Care,
  tx: Queries,
  statement: Statement,
  related: Memory[],
  sourceMessageId: string
): Promise<Remembered> {
  const placement = placeStatement(statement, related)
  const keywords = keywordsOf(statement.text)
  for (const old of placement.replaces) {
    await deleteMemory(tx, old.id)
    const outdated = topicsOf(old.text).filter((word) => !keywords.includes(word))
    await withholdMessages(tx, old.sourceMessageId, outdated)
  }
  if (placement.same) return { ...placement, memory: placement.same }

  const memory: Memory = {
    id: care.newId(),
    kind: statement.kind,
    text: statement.text,
    sourceMessageId,
    createdAt: care.now(),
    keywords: packKeywords(keywords),
  }
  await insertMemory(tx, memory)
  allowAgain(care, keywords)
  return { ...placement, memory }
}

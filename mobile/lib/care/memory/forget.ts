import type { Queries } from '@/db/connection'
import { deleteAllMemories, deleteMemory } from '@/db/memories'
import { deleteAllMessages, deleteMessages, withholdMessages } from '@/db/messages'
import type { Memory } from '@/db/schema/memory'
import { keywordsOf, topicsOf } from '@/lib/rules/memory/keywords'
import type { Care } from '../context'
import { overtakeRequests } from './in-flight'

export function forgetMemories(care: Care, memories: Memory[]): Promise<void> {
  return erase(care, memories, async (tx) => {
    for (const memory of memories) await eraseMemory(tx, memory)
  })
}

/** The conversation goes too, since any message of it may repeat a memory. */
export function forgetEverything(care: Care): Promise<void> {
  return erase(care, [], async (tx) => {
    overtakeRequests(care, topicsIn(await deleteAllMemories(tx)))
    await deleteAllMessages(tx)
  })
}

export function clearHistory(care: Care): Promise<void> {
  return erase(care, [], deleteAllMessages)
}

/** Keeps a subject from models, whether or not it ever became a memory. */
export async function withholdSubject(
  care: Care,
  messageId: string,
  subject: string
): Promise<void> {
  overtakeRequests(care, topicsOf(subject))
  await withholdMessages(care.db, messageId, topicsOf(subject))
}

/** Runs a deletion so that nothing in flight outlives it and no text stays in the file. */
export async function erase(
  care: Care,
  memories: Memory[],
  deletion: (tx: Queries) => Promise<void>
): Promise<void> {
  overtakeRequests(care, topicsIn(memories))
  await care.db.atomically(deletion)
  await care.db.scrub()
}

/** Messages that repeat the memory are deleted, and those that only touch on it are withheld. */
export async function eraseMemory(tx: Queries, memory: Memory): Promise<boolean> {
  await deleteMessages(tx, memory.sourceMessageId, keywordsOf(memory.text))
  await withholdMessages(tx, null, topicsOf(memory.text))
  return deleteMemory(tx, memory.id)
}

function topicsIn(memories: Pick<Memory, 'text'>[]): string[] {
  return memories.flatMap(({ text }) => topicsOf(text))
}

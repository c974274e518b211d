import type { Memory } from '@/db/schema/memory'
import { claimOf, hasAll, isNegative, keywordsOf } from './keywords'
import { shapeOf } from './shapes'
import type { Statement } from './statements'

export type Placement = {
  /** The memory that already says this. */
  same?: Memory
  replaces: Memory[]
  /** A memory that this may add to or may correct. Both stay until the person says. */
  rival?: Memory
}

export function placeStatement(statement: Statement, known: Memory[]): Placement {
  const { text, corrects, wrong } = statement
  const claim = claimOf(text)
  const alike = known.filter((memory) => claimOf(memory.text) === claim)
  const same = alike.find((memory) => isNegative(memory.text) === isNegative(text))
  const shape = shapeOf(text)
  const others = known.filter((memory) => memory !== same)
  const inSlot = others
    .filter((memory) => shape?.slot && shapeOf(memory.text)?.slot === shape.slot)
    .sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime())

  if (wrong.length > 0) {
    const allowed = [...keywordsOf(text), ...wrong]
    const isRuledOut = (memory: Memory): boolean =>
      hasAll(memory.text, wrong) &&
      (inSlot.includes(memory) || keywordsOf(memory.text).every((word) => allowed.includes(word)))
    return { same, replaces: others.filter(isRuledOut) }
  }
  if (same) return { same, replaces: [] }
  if (alike.length > 0) return { replaces: alike }
  if (!shape?.several) return { replaces: inSlot }
  return corrects ? { replaces: inSlot.slice(0, 1) } : { replaces: [], rival: inSlot[0] }
}

import { ranks, type Rank } from '@/lib/replies/types'
import { useId, useLayoutEffect } from 'react'
import { createStore, useStore } from 'zustand'

/** The id of the full-screen prompt in view, if any. */
export function useTopPrompt(): string | null {
  return useStore(stack, (prompts) => prompts[0]?.id ?? null)
}

/** Joins the stack while mounted, and says whether this prompt outranks the others. */
export function useIsTopPrompt(rank: Rank): boolean {
  const id = useId()
  useLayoutEffect(() => {
    stack.setState(
      (prompts) =>
        [...prompts, { id, order: ranks.indexOf(rank) }].sort((a, b) => a.order - b.order),
      true
    )
    return () => stack.setState((prompts) => prompts.filter((prompt) => prompt.id !== id), true)
  }, [id, rank])
  return useTopPrompt() === id
}

const stack = createStore<{ id: string; order: number }[]>(() => [])

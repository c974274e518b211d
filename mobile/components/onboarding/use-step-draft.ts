import { perCare } from '@/lib/care/context'
import { useCare } from '@/lib/hooks/use-services'
import { useEffect } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

/** Keeps what was typed on a step while the person goes back and returns. */
export function useStepDraft<V extends FieldValues, Out>(
  step: string,
  { getValues, reset }: UseFormReturn<V, unknown, Out>
): void {
  const drafts = draftsOf(useCare())
  useEffect(() => {
    if (drafts.has(step)) reset(drafts.get(step) as V, { keepDefaultValues: true })
    return () => void drafts.set(step, getValues())
  }, [drafts, getValues, reset, step])
}

const draftsOf = perCare(() => new Map<string, FieldValues>())

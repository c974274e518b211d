import { StepFrame } from '@/components/onboarding/step-frame'
import type { ReactNode } from 'react'

export function CoordinatorStep(): ReactNode {
  return (
    <StepFrame
      title="Who should I tell if something is wrong?"
      reason="They get a text when you need help."
      skippable
      onContinue={(next) => next()}>
      {null}
    </StepFrame>
  )
}

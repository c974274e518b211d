import { StepFrame } from '@/components/onboarding/step-frame'
import type { ReactNode } from 'react'

export function CheckInStep(): ReactNode {
  return (
    <StepFrame
      title="When shall I ask how you are?"
      reason="Each morning I ask about pain and mood."
      onContinue={(next) => next()}>
      {null}
    </StepFrame>
  )
}

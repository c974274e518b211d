import { StepFrame } from '@/components/onboarding/step-frame'
import { Card } from '@/components/ui/card'
import type { ReactNode } from 'react'
import { CheckInChoices } from './check-in-choices'

export function CheckInStep(): ReactNode {
  return (
    <StepFrame
      title="When shall I ask how you are?"
      reason="Each morning I ask about your pain and your mood."
      onContinue={(next) => next()}>
      <Card>
        <CheckInChoices />
      </Card>
    </StepFrame>
  )
}

import { StepFrame } from '@/components/onboarding/step-frame'
import type { ReactNode } from 'react'

export function MedicinesStep(): ReactNode {
  return (
    <StepFrame
      title="Which medicines do you take?"
      reason="I will remind you when each one is due."
      skippable
      onContinue={(next) => next()}>
      {null}
    </StepFrame>
  )
}

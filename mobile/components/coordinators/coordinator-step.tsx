import { StepFrame } from '@/components/onboarding/step-frame'
import { useStepDraft } from '@/components/onboarding/use-step-draft'
import { NotMonitored } from '@/components/safety/not-monitored'
import { Loaded } from '@/components/ui/loaded'
import type { Coordinator } from '@/db/schema/alerts'
import { saveCoordinator } from '@/lib/care/alerts/coordinators'
import { useCoordinators } from '@/lib/hooks/use-coordinators'
import { useCare } from '@/lib/hooks/use-services'
import type { ReactNode } from 'react'
import { CoordinatorFields, useCoordinatorForm } from './coordinator-fields'

export function CoordinatorStep(): ReactNode {
  return <Loaded query={useCoordinators()}>{(all) => <FirstCoordinator all={all} />}</Loaded>
}

function FirstCoordinator({ all }: { all: Coordinator[] }): ReactNode {
  const care = useCare()
  const form = useCoordinatorForm(all, all[0])
  useStepDraft('coordinator', form)
  return (
    <StepFrame
      title="Who should I tell if something is wrong?"
      reason="This is your coordinator. They get a text when you need help. You can add two more in Settings."
      skippable
      onContinue={(next) =>
        form.handleSubmit((details) => saveCoordinator(care, details, all[0]?.id).then(next))()
      }>
      <CoordinatorFields control={form.control} />
      <NotMonitored />
    </StepFrame>
  )
}

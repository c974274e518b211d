import { PermissionList } from '@/components/permissions/permission-list'
import { Text } from '@/components/ui/text'
import type { ReactNode } from 'react'
import { StepFrame } from './step-frame'

export function PermissionsStep(): ReactNode {
  return (
    <StepFrame
      title="May I listen, remind and watch?"
      reason="Each one is your choice. What you leave off can be turned on later."
      skippable
      onContinue={(next) => next()}>
      <PermissionList />
      <Text color="muted-foreground">
        I can only listen and speak while I am open, so leave me open on the charger, where I keep
        the screen awake.
      </Text>
    </StepFrame>
  )
}

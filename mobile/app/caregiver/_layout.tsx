import { CaregiverGate } from '@/components/caregiver/caregiver-gate'
import { ScreenStack } from '@/components/shell/screen-stack'
import type { ReactNode } from 'react'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export default function CaregiverLayout(): ReactNode {
  return (
    <CaregiverGate>
      <ScreenStack />
    </CaregiverGate>
  )
}

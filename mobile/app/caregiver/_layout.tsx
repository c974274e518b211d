import { CaregiverGate } from '@/components/caregiver/caregiver-gate'
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export default function CaregiverLayout(): ReactNode {
  return (
    <CaregiverGate>
      <Stack screenOptions={{ headerShown: false }} />
    </CaregiverGate>
  )
}

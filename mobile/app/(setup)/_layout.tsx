import { ServicesGate } from '@/components/shell/services-gate'
import { ProfileContext } from '@/lib/hooks/use-profile'
import { Redirect, Slot } from 'expo-router'
import { use, type ReactNode } from 'react'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export default function SetupLayout(): ReactNode {
  return (
    <ServicesGate>
      <UntilSetUp />
    </ServicesGate>
  )
}

function UntilSetUp(): ReactNode {
  return use(ProfileContext)?.setupFinishedAt ? <Redirect href="/" /> : <Slot />
}

import { ClientFrame } from '@/components/shell/client-frame'
import { ScreenStack } from '@/components/shell/screen-stack'
import { ServicesGate } from '@/components/shell/services-gate'
import { ProfileContext } from '@/lib/hooks/use-profile'
import { useSetting } from '@/lib/hooks/use-runtime'
import { Redirect } from 'expo-router'
import { use, type ReactNode } from 'react'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export default function ClientLayout(): ReactNode {
  if (useSetting('role') === 'caregiver') return <Redirect href="/caregiver" />
  return (
    <ServicesGate>
      <OnceSetUp />
    </ServicesGate>
  )
}

function OnceSetUp(): ReactNode {
  if (!use(ProfileContext)?.setupFinishedAt) return <Redirect href="/welcome" />
  return (
    <ClientFrame>
      <ScreenStack />
    </ClientFrame>
  )
}

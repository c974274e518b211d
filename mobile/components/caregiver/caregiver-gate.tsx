import { createQueryClient } from '@/components/shell/query-client'
import { Waiting } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { createCaregiverSession } from '@/lib/caregiver/session'
import { CaregiverContext } from '@/lib/hooks/use-caregiver'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { SignIn } from './sign-in'

/** Shows its children to a signed-in caregiver. It never opens the client's records. */
export function CaregiverGate({ children }: { children: ReactNode }): ReactNode {
  const { adapters } = useRuntime()
  const [session] = useState(() =>
    createCaregiverSession(adapters.connectBackend(() => undefined).transport, adapters)
  )
  const state = useStore(session.state)
  useEffect(() => void session.resume(), [session])

  if (state === 'opening') {
    return (
      <Screen kind="root" name="Opening">
        <Waiting />
      </Screen>
    )
  }
  return (
    <CaregiverContext value={session}>
      {state === 'signed-in' ? (
        <OwnCache>{children}</OwnCache>
      ) : (
        <SignIn ended={state === 'ended'} />
      )}
    </CaregiverContext>
  )
}

// Nothing read for one caregiver can be shown to the next.
function OwnCache({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient)
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}

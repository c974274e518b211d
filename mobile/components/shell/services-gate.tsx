import { Waiting } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { findProfile } from '@/db/profiles'
import { profiles } from '@/db/schema/core'
import { perCare } from '@/lib/care/context'
import { ProfileContext } from '@/lib/hooks/use-profile'
import { followChanges, useRecords } from '@/lib/hooks/use-records'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { ServicesContext } from '@/lib/hooks/use-services'
import { QueryClientProvider } from '@tanstack/react-query'
import { useEffect, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { OpenFailure } from './open-failure'
import { createQueryClient } from './query-client'

/** Opens the client's records, and shows its children once they are open. */
export function ServicesGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime()
  const { services, failure } = useStore(runtime.state)
  useEffect(() => void runtime.open(), [runtime])

  if (failure) return <OpenFailure failure={failure} onRetry={runtime.open} />
  if (!services) return <Opening />
  const { key, client } = cacheOf(services.care)
  return (
    <ServicesContext key={key} value={services}>
      <QueryClientProvider client={client}>
        <WithProfile>{children}</WithProfile>
      </QueryClientProvider>
    </ServicesContext>
  )
}

// Each opening has a cache of its own, so nothing read before a wipe can be shown after it.
const cacheOf = perCare((care) => {
  const client = createQueryClient()
  followChanges(care.db, client)
  return { key: care.newId(), client }
})

function WithProfile({ children }: { children: ReactNode }): ReactNode {
  const { data, error, refetch } = useRecords(['profile'], [profiles], ({ db }) => findProfile(db))
  if (data !== undefined) return <ProfileContext value={data}>{children}</ProfileContext>
  return error ? <OpenFailure failure={error} onRetry={() => refetch()} /> : <Opening />
}

function Opening(): ReactNode {
  return (
    <Screen kind="root" name="Opening">
      <Waiting />
    </Screen>
  )
}

import { AccountCard } from '@/components/caregiver/account-card'
import { ClientList } from '@/components/caregiver/client-list'
import { Columns } from '@/components/caregiver/columns'
import { Fetched } from '@/components/caregiver/fetched'
import { OpenAlerts } from '@/components/caregiver/open-alerts'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { useOverview } from '@/lib/hooks/use-caregiver'
import type { ReactNode } from 'react'

export default function CaregiverAlertsScreen(): ReactNode {
  const query = useOverview()
  return (
    <Screen wide kind="root" title="Caregiver Alerts">
      <Columns
        aside={
          <>
            {query.data && <ClientList {...query.data} />}
            <AccountCard />
          </>
        }>
        <Fetched query={query} failed="You may be missing new alerts">
          {(overview) =>
            overview.clients.length > 0 ? (
              <OpenAlerts {...overview} stale={query.isError} />
            ) : (
              <EmptyState
                title="Nobody is linked to you"
                detail="Ask the person you look after to add your email under Coordinators in their app. They will then appear here."
              />
            )
          }
        </Fetched>
      </Columns>
    </Screen>
  )
}

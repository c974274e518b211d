import { AlertHistory } from '@/components/caregiver/alert-history'
import { ClientTrends } from '@/components/caregiver/client-trends'
import { Columns } from '@/components/caregiver/columns'
import { EndLink } from '@/components/caregiver/end-link'
import { Fetched, NotLinked } from '@/components/caregiver/fetched'
import { OpenAlerts } from '@/components/caregiver/open-alerts'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { useOverview } from '@/lib/hooks/use-caregiver'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function LinkedClientScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useOverview()
  const client = query.data?.clients.find((linked) => linked.id === id)
  return (
    <Screen wide title={client?.name ?? 'Caregiver Alerts'}>
      <Fetched query={query} failed="You may be missing new alerts">
        {({ open }) => {
          if (!client) return <NotLinked />
          const own = open.filter(({ clientId }) => clientId === id)
          return (
            <Columns
              aside={
                <>
                  <AlertHistory client={client} open={own} />
                  <EndLink client={client} />
                </>
              }>
              {own.length < open.length && (
                <Banner tone="warning" title="Someone else has an open alert">
                  <Button
                    variant="outline"
                    label="See all alerts"
                    onPress={() => router.dismissTo('/caregiver')}
                  />
                </Banner>
              )}
              <OpenAlerts clients={[client]} open={own} stale={query.isError} />
              <ClientTrends client={client} />
            </Columns>
          )
        }}
      </Fetched>
    </Screen>
  )
}

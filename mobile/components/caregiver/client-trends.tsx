import { TrendCharts } from '@/components/check-ins/trend-charts'
import { Text } from '@/components/ui/text'
import { fetchTrends } from '@/lib/caregiver/requests'
import { useCaregiverSession } from '@/lib/hooks/use-caregiver'
import { useNow } from '@/lib/hooks/use-now'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { MINUTE, toLocal } from '@/lib/rules/local-time'
import type { LinkedClient } from '@clementine/contract/caregiver'
import { useQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Fetched } from './fetched'

export function ClientTrends({ client }: { client: LinkedClient }): ReactNode {
  const session = useCaregiverSession()
  const region = { ...useRuntime().adapters.device.region(), zone: client.timeZone }
  const today = toLocal(useNow(), region.zone).date
  const query = useQuery({
    queryKey: ['trends', client.id],
    queryFn: () => fetchTrends(session, client.id),
    refetchInterval: MINUTE,
  })
  return (
    <View className="gap-3">
      <Text variant="heading">Check-ins</Text>
      <Fetched keeps query={query} failed="Check-ins could not be fetched">
        {({ shared, points }) =>
          shared ? (
            <TrendCharts {...{ points, today, region }} />
          ) : (
            <Text color="muted-foreground">
              {client.name} keeps pain and mood scores private. They can choose to share them in
              their Settings.
            </Text>
          )
        }
      </Fetched>
    </View>
  )
}

import { Button } from '@/components/ui/button'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import { fetchHistory } from '@/lib/caregiver/requests'
import { describeOutcome, describeWhen } from '@/lib/caregiver/wording'
import { useCaregiverSession } from '@/lib/hooks/use-caregiver'
import { useNow } from '@/lib/hooks/use-now'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { MINUTE } from '@/lib/rules/local-time'
import type { CaregiverAlert, LinkedClient } from '@clementine/contract/caregiver'
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Fetched } from './fetched'
import { kinds } from './kinds'

export function AlertHistory({
  client,
  open,
}: {
  client: LinkedClient
  open: CaregiverAlert[]
}): ReactNode {
  const session = useCaregiverSession()
  const now = useNow()
  const region = useRuntime().adapters.device.region()
  const query = useInfiniteQuery({
    // An alert that leaves the open list has joined this one.
    queryKey: ['history', client.id, open.map(({ id }) => id)],
    queryFn: ({ pageParam }) => fetchHistory(session, client.id, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ alerts }) => alerts),
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE,
  })

  return (
    <View className="gap-3">
      <Text variant="heading">Past alerts</Text>
      <Fetched
        keeps={!query.isFetchNextPageError}
        query={query}
        failed="Past alerts could not be fetched">
        {(alerts) =>
          alerts.length === 0 ? (
            <Text color="muted-foreground">None in the last 90 days.</Text>
          ) : (
            <ListGroup>
              {alerts.map((alert) => (
                <ListRow
                  key={alert.id}
                  title={kinds[alert.kind].label}
                  detail={describeWhen(new Date(alert.happenedAt), now, client, region)}>
                  <Text variant="small" className="max-w-full">
                    {alert.message}
                  </Text>
                  <Text variant="label" color="success" className="max-w-full">
                    {describeOutcome(alert, now)}
                  </Text>
                </ListRow>
              ))}
            </ListGroup>
          )
        }
      </Fetched>
      {query.hasNextPage && (
        <Button variant="outline" label="Show older alerts" onPress={() => query.fetchNextPage()} />
      )}
    </View>
  )
}

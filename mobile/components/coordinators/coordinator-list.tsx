import { NotMonitored } from '@/components/safety/not-monitored'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Text } from '@/components/ui/text'
import { readAlertState } from '@/db/alert-state'
import { alertState, type Coordinator } from '@/db/schema/alerts'
import { refreshStatus } from '@/lib/care/alerts/status'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { MAX_COORDINATORS } from '@clementine/contract/coordinators'
import { useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { CoordinatorCard } from './coordinator-card'

export function CoordinatorList({ all }: { all: Coordinator[] }): ReactNode {
  const care = useCare()
  const state = useRecords(['alert-state'], [alertState], ({ db, now }) =>
    readAlertState(db, now())
  )
  // A relative often signs in while this screen is open.
  useQuery({
    queryKey: ['links'],
    queryFn: () => refreshStatus(care).then(() => null),
    enabled: all.some(({ email }) => email),
    refetchInterval: 15_000,
  })
  const add = (
    <Button
      icon={Plus}
      label="Add a coordinator"
      onPress={() => router.navigate('/coordinators/new')}
    />
  )
  return (
    <>
      {state.data?.behind && (
        <Banner
          tone="warning"
          title="I can't connect just now"
          detail="Your changes are saved here, and take effect once I can connect."
        />
      )}
      {all.map((coordinator) => (
        <CoordinatorCard key={coordinator.id} coordinator={coordinator} />
      ))}
      {all.length === 0 ? (
        <EmptyState
          title="Nobody to tell yet"
          detail="Add a relative, friend or carer. They get a text if you fall or ask for help.">
          {add}
        </EmptyState>
      ) : all.length < MAX_COORDINATORS ? (
        add
      ) : (
        <Text color="muted-foreground">
          You have three, which is the most. Remove one to add another.
        </Text>
      )}
      <NotMonitored />
    </>
  )
}

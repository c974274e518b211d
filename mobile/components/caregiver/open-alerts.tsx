import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { cn } from '@/components/ui/cn'
import { Text } from '@/components/ui/text'
import { tones } from '@/components/ui/tones'
import { acknowledge, type Overview } from '@/lib/caregiver/requests'
import { describeWhen } from '@/lib/caregiver/wording'
import { useCaregiverSession } from '@/lib/hooks/use-caregiver'
import { useNow } from '@/lib/hooks/use-now'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { formatCount } from '@/lib/rules/format'
import { isUrgent } from '@clementine/contract/alerts'
import type { CaregiverAlert, LinkedClient } from '@clementine/contract/caregiver'
import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Trouble } from './fetched'
import { kinds } from './kinds'

/** When `stale`, an empty list proves nothing, so it is not shown as good news. */
export function OpenAlerts({ open, clients, stale }: Overview & { stale: boolean }): ReactNode {
  const [answered, setAnswered] = useState<About | null>(null)
  if (open.length === 0 && stale) return null
  // Left above a new alert, "acknowledged" would seem to be about that one.
  const hasNewer = open.some(
    ({ createdAt }) => createdAt > (answered?.alert.acknowledged?.at ?? '')
  )
  return (
    <View className="gap-3">
      {answered && !hasNewer && <Answered {...answered} />}
      <Text variant="heading" aria-live="assertive">
        {open.length === 0 ? 'No open alerts' : formatCount(open.length, 'open alert')}
      </Text>
      {open.length === 0 && (
        <Text color="muted-foreground">New ones appear here by themselves.</Text>
      )}
      {open.map((alert) => {
        const client = clients.find(({ id }) => id === alert.clientId)
        return (
          client && <OpenAlert key={alert.id} {...{ alert, client }} onAnswered={setAnswered} />
        )
      })}
    </View>
  )
}

type About = { alert: CaregiverAlert; client: LinkedClient }

function OpenAlert({
  alert,
  client,
  onAnswered,
}: About & { onAnswered(about: About): void }): ReactNode {
  const session = useCaregiverSession()
  const queries = useQueryClient()
  const now = useNow()
  const region = useRuntime().adapters.device.region()
  const answer = useMutation({
    mutationFn: () => acknowledge(session, alert.id),
    onSuccess(acknowledged) {
      onAnswered({ alert: acknowledged, client })
      return queries.invalidateQueries({ queryKey: ['overview'] })
    },
  })
  const kind = kinds[alert.kind]
  return (
    <Card
      role="group"
      aria-label={`${client.name}: ${kind.label}`}
      className={cn('gap-3 border-2', tones[kind.tone].border)}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="heading" aria-level={3}>
          {client.name}
        </Text>
        <Chip {...kind} />
      </View>
      <Text variant={isUrgent(alert.kind) ? 'strong' : 'body'}>{alert.message}</Text>
      <Text variant="small" color="muted-foreground">
        {describeWhen(new Date(alert.happenedAt), now, client, region)}
      </Text>
      <Trouble title="Not acknowledged yet" error={answer.error} />
      <Button
        label="Acknowledge"

        disabled={answer.isPending}
        onPress={() => answer.mutate()}
      />
    </Card>
  )
}

function Answered({ alert: { kind, acknowledged }, client: { name } }: About): ReactNode {
  const what = `${name}: ${kinds[kind].label.toLowerCase()}`
  if (!acknowledged?.byYou)
    return <Banner title={what} detail={`${acknowledged?.by} had already acknowledged this.`} />
  const advice = isUrgent(kind)
    ? ' Please call or visit now. If you cannot reach them, call the emergency services: Clementine has not.'
    : ''
  return (
    <Banner
      tone="success"
      title={`${what} acknowledged`}
      detail={`${name} will be told that you have seen it.${advice}`}
    />
  )
}

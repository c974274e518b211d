import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Waiting } from '@/components/ui/loaded'
import { Text } from '@/components/ui/text'
import { listUnread } from '@/lib/care/mail/inbox'
import { useMailState, useMailVoice } from '@/lib/hooks/use-mail'
import { useCare } from '@/lib/hooks/use-services'
import { readEmail } from '@/lib/replies/email/reading'
import { capitalise, formatMoment } from '@/lib/rules/format'
import type { MailSummary } from '@clementine/contract/mail'
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { MailTrouble } from './mail-trouble'

export function UnreadList({ accountId }: { accountId: string }): ReactNode {
  const care = useCare()
  const { read } = useMailState()
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchNextPageError } =
    useInfiniteQuery({
      queryKey: ['unread', accountId, read.length],
      queryFn: ({ pageParam }) => listUnread(care, { before: pageParam }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ next }) => next,
      placeholderData: keepPreviousData,
      gcTime: 0,
    })
  const trouble = error && (
    <MailTrouble
      error={error}
      onRetry={() => (isFetchNextPageError ? fetchNextPage() : refetch())}
    />
  )
  if (!data) return trouble ?? <Waiting label="Checking your email" />

  const messages = data.pages.flatMap((page) => page.messages)
  return (
    <>
      {messages.length === 0 ? (
        <EmptyState title="No new email" detail="You have heard everything that has come." />
      ) : (
        <View className="gap-3">
          <Text variant="heading" aria-live="polite">
            {data.pages[0].total.toLocaleString(care.region().locale)} unread
          </Text>
          <View role="list" className="gap-3">
            {messages.map((message) => (
              <UnreadCard key={message.id} {...message} />
            ))}
          </View>
        </View>
      )}
      {trouble}
      {!error && hasNextPage && (
        <Button variant="outline" label="Show older" onPress={() => fetchNextPage()} />
      )}
      {!error && (
        <Button variant="outline" icon={RefreshCw} label="Check again" onPress={() => refetch()} />
      )}
    </>
  )
}

function UnreadCard({ id, sender, subject, receivedAt }: MailSummary): ReactNode {
  const care = useCare()
  const voice = useMailVoice()
  return (
    <Card role="listitem" className="gap-2">
      <View className="gap-1">
        <Text variant="large">{sender}</Text>
        <Text numberOfLines={3}>{subject || 'No subject'}</Text>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="small" color="muted-foreground">
          {capitalise(formatMoment(new Date(receivedAt), care.now(), care.region()))}
        </Text>
        <Button
          size="small"
          icon={Volume2}
          label="Read"
          aria-label={`Read the email from ${sender}`}
          onPress={() => voice.say(() => readEmail(care, id))}
        />
      </View>
    </Card>
  )
}

import { ReplyClosed } from '@/components/email/reply-closed'
import { ReplyEditor } from '@/components/email/reply-editor'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { findMailDraft } from '@/db/mail-drafts'
import { mailDrafts } from '@/db/schema/mail'
import { useMailState } from '@/lib/hooks/use-mail'
import { useRecords } from '@/lib/hooks/use-records'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

export default function ReplyScreen(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>()
  const query = useRecords(['mail-draft', id], [mailDrafts], ({ db }) => findMailDraft(db, id))
  const { outcome } = useMailState()
  const sentWords = outcome?.sent && outcome.messageId === id ? outcome.words : undefined
  if (query.data && !sentWords) return <ReplyEditor key={query.data.sendId} draft={query.data} />
  return (
    <Screen title="Your reply">
      <Loaded query={query}>{() => <ReplyClosed sentWords={sentWords} />}</Loaded>
    </Screen>
  )
}

import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ListGroup, ListRow } from '@/components/ui/list'
import { listMailDrafts } from '@/db/mail-drafts'
import { mailDrafts, type EmailAccount } from '@/db/schema/mail'
import { disconnectMail } from '@/lib/care/mail/account'
import { useMailState } from '@/lib/hooks/use-mail'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { replyScreen } from '@/lib/replies/email/drafting'
import { router } from 'expo-router'
import PenLine from 'lucide-react-native/icons/pen-line'
import { useState, type ReactNode } from 'react'
import { ReconnectNotice } from './connect-email'
import { UnreadList } from './unread-list'

export function Inbox({ account }: { account: EmailAccount }): ReactNode {
  const care = useCare()
  const { needsReconnect } = useMailState()
  const drafts =
    useRecords(['mail-drafts'], [mailDrafts], ({ db }) => listMailDrafts(db)).data ?? []
  const [leaving, setLeaving] = useState(false)
  return (
    <>
      <ReconnectNotice />
      {drafts.length > 0 && (
        <ListGroup title="Saved replies">
          {drafts.map(({ messageId, recipient, unconfirmed }) => (
            <ListRow
              key={messageId}
              icon={PenLine}
              title={`To ${recipient.name || recipient.address}`}
              detail={unconfirmed ? 'May have been sent' : 'Not sent'}
              onPress={() => router.push(replyScreen(messageId))}
            />
          ))}
        </ListGroup>
      )}
      {!needsReconnect && <UnreadList accountId={account.id} />}
      <Button variant="ghost" label="Disconnect email" onPress={() => setLeaving(true)} />
      <Dialog
        open={leaving}
        title="Disconnect your email?"
        detail={`I will stop reading ${account.address}. Nothing in your mailbox changes.${drafts.length > 0 ? ' The replies saved here will be deleted.' : ''}`}
        onClose={() => setLeaving(false)}
        confirm={{ label: 'Disconnect', destructive: true, onPress: () => disconnectMail(care) }}
      />
    </>
  )
}

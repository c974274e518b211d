import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { attempt } from '@/components/ui/failure'
import { goBack, Screen } from '@/components/ui/screen'
import { TextField } from '@/components/ui/text-field'
import type { MailDraft } from '@/db/schema/mail'
import {
  discardDraft,
  endDictation,
  renewDraft,
  typeIntoDraft,
  wasHeard,
} from '@/lib/care/mail/drafts'
import { MAY_HAVE_GONE } from '@/lib/care/mail/send'
import { useMailState, useMailVoice } from '@/lib/hooks/use-mail'
import { useCare } from '@/lib/hooks/use-services'
import { confirmSend, dictateMore, readBackDraft } from '@/lib/replies/email/drafting'
import { describeRecipient } from '@/lib/rules/mail/reading'
import { REPLY_LIMIT } from '@clementine/contract/mail'
import Mic from 'lucide-react-native/icons/mic'
import Send from 'lucide-react-native/icons/send'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, useState, type ReactNode } from 'react'
import { ReconnectNotice } from './connect-email'

/** Every keystroke is saved, so leaving loses nothing. */
export function ReplyEditor({ draft }: { draft: MailDraft }): ReactNode {
  const care = useCare()
  const { say, hush } = useMailVoice()
  const { revision, outcome, needsReconnect, sending } = useMailState()
  const [typed, setTyped] = useState<{ text: string; revision: number } | null>(null)
  const [asking, setAsking] = useState<'delete' | 'renew' | null>(null)
  const { messageId, unconfirmed } = draft
  const text = typed?.revision === revision ? typed.text : draft.text
  const isSending = sending === messageId
  const isLocked = unconfirmed || isSending
  // Once this screen is left, "I took my pills" is a request again.
  useEffect(() => () => endDictation(care, messageId), [care, messageId])

  function type(words: string): void {
    setTyped({ text: words, revision })
    void attempt(() => typeIntoDraft(care, messageId, words))
  }

  async function discard(): Promise<void> {
    hush()
    await discardDraft(care, messageId)
    goBack()
  }

  return (
    <Screen
      title="Your reply"
      subtitle={`To ${describeRecipient(draft.recipient)}`}
      footer={<NextStep draft={{ ...draft, text }} />}>
      <ReconnectNotice />
      {unconfirmed && !isSending && (
        <Banner tone="warning" title="It may have been sent" detail={MAY_HAVE_GONE}>
          <Button
            variant="outline"
            label="Use it as a new reply"
            onPress={() => setAsking('renew')}
          />
        </Banner>
      )}
      {outcome?.messageId === messageId && !isLocked && !needsReconnect && (
        <Banner tone="warning" title="Not sent" detail={outcome.words} />
      )}
      <TextField
        multiline
        label="Your words"
        hint="Speak or type. I read it back before it goes."
        error={
          text.length > REPLY_LIMIT ? `Please keep this to ${REPLY_LIMIT} characters.` : undefined
        }
        className="min-h-48"
        readOnly={isLocked}
        value={text}
        onFocus={hush}
        onChange={type}
      />
      {!isLocked && (
        <Button
          variant="outline"
          icon={Mic}
          label={text ? 'Dictate more' : 'Dictate'}
          onPress={() => say(() => dictateMore(care, messageId))}
        />
      )}
      {!isSending && (
        <Button
          variant="ghost"
          label="Delete this reply"
          onPress={text ? () => setAsking('delete') : discard}
        />
      )}
      <Dialog
        open={asking === 'delete'}
        title="Delete this reply?"
        detail={
          unconfirmed
            ? 'If it has already gone, this will not call it back.'
            : 'Your words will be lost, and nothing will be sent.'
        }
        closeLabel="Keep it"
        onClose={() => setAsking(null)}
        confirm={{ label: 'Delete', destructive: true, onPress: discard }}
      />
      <Dialog
        open={asking === 'renew'}
        title="Use it as a new reply?"
        detail="You can then change it and send it. If the first one did go, they will get both."
        onClose={() => setAsking(null)}
        confirm={{ label: 'Use it', onPress: () => renewDraft(care, messageId) }}
      />
    </Screen>
  )
}

function NextStep({ draft }: { draft: MailDraft }): ReactNode {
  const { say } = useMailVoice()
  const state = useMailState()
  const { messageId, text } = draft
  const send = (): Promise<void> => say((care) => confirmSend(care, messageId))
  if (state.sending === messageId)
    return <Button disabled icon={Send} label="Sending" onPress={send} />
  if (draft.unconfirmed) return <Button icon={Send} label="Try again" onPress={send} />
  if (state.readBack?.messageId === messageId)
    return <Button icon={Send} label="Send" disabled={!wasHeard(state, draft)} onPress={send} />
  return (
    <Button
      icon={Volume2}
      label="Read it back"
      disabled={!text.trim() || text.length > REPLY_LIMIT}
      onPress={() => say((care) => readBackDraft(care, messageId))}
    />
  )
}

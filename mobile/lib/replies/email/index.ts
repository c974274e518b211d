import { listMailDrafts } from '@/db/mail-drafts'
import type { Care } from '@/lib/care/context'
import { findUnreadFrom, listUnread } from '@/lib/care/mail/inbox'
import { mailState } from '@/lib/care/mail/state'
import { readAnswer } from '@/lib/intents/answers'
import type { IntentOf } from '@/lib/intents/types'
import { placeIn } from '@/lib/rules/mail/commands'
import { pickBySender } from '@/lib/rules/mail/sender'
import type { Handler, Reply } from '../types'
import { readBackDraft, startReply } from './drafting'
import { checkInbox, readEmail, readNext, readRest } from './reading'
import { orTrouble } from './trouble'

export const replyToEmail: Handler<'email'> = (care, intent, turn) =>
  orTrouble(() => route(care, intent, turn.text))

async function route(
  care: Care,
  { action, sender }: IntentOf<'email'>,
  text: string
): Promise<Reply> {
  const { open } = mailState(care).getState()
  // "Send it" with no question open is not yet a confirmation.
  if (action !== 'compose' && readAnswer(text, 'send') === 'send') {
    const [draft] = await listMailDrafts(care.db)
    return draft ? readBackDraft(care, draft.messageId) : { say: 'No reply is waiting to be sent.' }
  }
  if (/\b(?:delete|forward|archive)\b/i.test(text) && !sender)
    return { say: "I can read and answer your email, but I can't delete or forward it." }
  switch (action) {
    case 'next':
      return readNext(care)
    case 'rest':
      return open ? readRest(care, open) : checkInbox(care)
    case 'reply':
      return answer(care, sender)
    case 'compose':
      return {
        say: `I can reply to an email, but I can't start a new one. To hear what has come, say "any new email?"`,
      }
    case 'read':
      return sender ? readFrom(care, sender) : readByPlace(care, placeIn(text))
    default:
      return sender ? readFrom(care, sender) : checkInbox(care)
  }
}

async function readByPlace(care: Care, place: number): Promise<Reply> {
  const found = (await listUnread(care)).messages[place]
  mailState(care).setState({ passed: [] })
  return found ? readEmail(care, found.id) : checkInbox(care)
}

async function readFrom(care: Care, sender: string): Promise<Reply> {
  const { open } = mailState(care).getState()
  const found = (await findUnreadFrom(care, sender)) ?? (open && pickBySender(sender, [open]))
  return found ? readEmail(care, found.id) : { say: `I found no unread email from ${sender}.` }
}

async function answer(care: Care, sender?: string): Promise<Reply> {
  const { open } = mailState(care).getState()
  if (open && (!sender || pickBySender(sender, [open]))) return startReply(care, open)
  const drafts = (await listMailDrafts(care.db)).map(({ messageId, recipient }) => ({
    messageId,
    sender: recipient.name,
    senderAddress: recipient.address,
  }))
  const draft = sender ? pickBySender(sender, drafts) : drafts[0]
  if (draft) return readBackDraft(care, draft.messageId)
  // A message is heard, with any warning, before it is answered.
  return sender ? readFrom(care, sender) : checkInbox(care)
}

import {
  deleteMailDraft,
  findMailDraft,
  insertMailDraft,
  updateMailDraft,
  updateMailDraftText,
} from '@/db/mail-drafts'
import type { MailDraft } from '@/db/schema/mail'
import type { ReplyTarget } from '@clementine/contract/mail'
import type { Care } from '../context'
import { mailState, type MailState } from './state'

/** The unsent reply to a message, begun now if there is none. */
export async function openDraft(
  care: Care,
  messageId: string,
  recipient: ReplyTarget
): Promise<MailDraft> {
  const blank = {
    messageId,
    recipient,
    sendId: care.newId(),
    text: '',
    unconfirmed: false,
    updatedAt: care.now(),
  }
  await insertMailDraft(care.db, blank)
  mailState(care).setState(({ revision }) => ({ outcome: null, revision: revision + 1 }))
  return (await findMailDraft(care.db, messageId)) ?? blank
}

export async function typeIntoDraft(care: Care, messageId: string, text: string): Promise<void> {
  mailState(care).setState({ readBack: null, outcome: null })
  await updateMailDraftText(care.db, messageId, text, care.now())
}

export async function reviseDraft(care: Care, draft: MailDraft, text: string): Promise<MailDraft> {
  await typeIntoDraft(care, draft.messageId, text)
  mailState(care).setState(({ revision }) => ({ revision: revision + 1 }))
  return { ...draft, text }
}

export function endDictation(care: Care, messageId: string): void {
  if (mailState(care).getState().dictating === messageId)
    mailState(care).setState({ dictating: null })
}

/** Returns what to call when the read-back has ended, with whether it reached its end. */
export function beginReadBack(
  care: Care,
  { messageId, text }: MailDraft
): (heard: boolean) => void {
  const state = mailState(care)
  const readBack = { messageId, text, heard: false }
  state.setState({ readBack })
  return (heard) => {
    if (state.getState().readBack === readBack)
      state.setState({ readBack: heard ? { ...readBack, heard } : null })
  }
}

export function wasHeard({ readBack }: MailState, { messageId, text }: MailDraft): boolean {
  return readBack?.heard === true && readBack.messageId === messageId && readBack.text === text
}

/** Lets a reply that may have gone be changed and sent as a new one. */
export function renewDraft(care: Care, messageId: string): Promise<void> {
  mailState(care).setState({ readBack: null, outcome: null })
  return updateMailDraft(care.db, messageId, { sendId: care.newId(), unconfirmed: false })
}

export async function discardDraft(care: Care, messageId: string): Promise<void> {
  mailState(care).setState({ readBack: null })
  await deleteMailDraft(care.db, messageId)
}

import { findMailDraft } from '@/db/mail-drafts'
import type { MailDraft } from '@/db/schema/mail'
import type { Care } from '@/lib/care/context'
import { beginReadBack, openDraft, reviseDraft } from '@/lib/care/mail/drafts'
import { holdDraft, MAY_HAVE_GONE, sendDraft } from '@/lib/care/mail/send'
import { mailState } from '@/lib/care/mail/state'
import { readAnswer } from '@/lib/intents/answers'
import { SECOND } from '@/lib/rules/local-time'
import { readDraftCommand, type DraftCommand } from '@/lib/rules/mail/commands'
import { addDictation, withoutLastSentence } from '@/lib/rules/mail/dictation'
import { describeRecipient } from '@/lib/rules/mail/reading'
import { REPLY_LIMIT, type MailMessage } from '@clementine/contract/mail'
import type { Expectation, Reply } from '../types'

export async function startReply(care: Care, { id, replyTo }: MailMessage): Promise<Reply> {
  if (!replyTo) return { say: 'This email has no address to reply to.' }
  const draft = await openDraft(care, id, replyTo)
  const question = draft.text
    ? `You have already begun this reply. It says: ${draft.text}\nTell me what to add, or say "start again" or "that's all".`
    : `What would you like to say to ${replyTo.name || replyTo.address}?`
  const reply = draft.unconfirmed ? readBack(care, draft) : dictate(care, draft, question)
  return { ...reply, screen: replyScreen(id) }
}

export function replyScreen(messageId: string): string {
  return `/email/reply?id=${messageId}`
}

export function dictateMore(care: Care, messageId: string): Promise<Reply> {
  return withDraft(care, messageId, (draft) => obey(care, draft, { action: 'more' }))
}

export function readBackDraft(care: Care, messageId: string): Promise<Reply> {
  return withDraft(care, messageId, async (draft) => ({
    ...readBack(care, draft),
    screen: replyScreen(messageId),
  }))
}

export async function confirmSend(care: Care, messageId: string): Promise<Reply> {
  const result = await sendDraft(care, messageId)
  if (result.status === 'unheard')
    return withDraft(care, messageId, async (draft) =>
      readBack(care, draft, 'First let me read it all back.')
    )
  if (result.status === 'sent' || mailState(care).getState().needsReconnect)
    return { say: result.words }
  return { say: `${result.words} Say "send" to try again.`, expect: confirmation(care, messageId) }
}

const DICTATION_WAIT_MS = 45 * SECOND
const CONFIRM_WAIT_MS = 20 * SECOND
const EDITS = ['add more', 'delete the last sentence', 'start again']
const CHOICES = 'Say "send", "add more", "delete the last sentence", "start again" or "cancel".'

// A question can outlive its draft, which the screen may have changed, sent or deleted since.
async function withDraft<R extends Reply | null>(
  care: Care,
  messageId: string,
  reply: (draft: MailDraft) => Promise<R>
): Promise<R | Reply> {
  const draft = await findMailDraft(care.db, messageId)
  if (draft) return reply(draft)
  const { outcome } = mailState(care).getState()
  const wasSent = outcome?.sent && outcome.messageId === messageId
  return { say: wasSent ? 'That reply has already been sent.' : 'That reply has been deleted.' }
}

function dictate(care: Care, { messageId }: MailDraft, say: string): Reply {
  mailState(care).setState({ dictating: messageId })
  const isOpen = (): boolean => mailState(care).getState().dictating === messageId
  return {
    say,
    expect: {
      kind: 'dictation',
      waitMs: DICTATION_WAIT_MS,
      again: "I didn't catch that. What would you like to say?",
      answer: async ({ text }) =>
        isOpen()
          ? withDraft(care, messageId, (draft) => obey(care, draft, whileDictating(text)))
          : null,
      onSilence: async () =>
        isOpen() ? { say: 'Take your time. Ask me to reply when you want to go on.' } : null,
    },
  }
}

function whileDictating(text: string): DraftCommand {
  const command = readDraftCommand(text)
  if (command && command.action !== 'append') return command
  // "Yes, please send it" may well be the reply itself.
  return /^\W*send(?: it)?\W*$/i.test(text)
    ? { action: 'read-back' }
    : { action: 'append', words: text }
}

function readBack(care: Care, draft: MailDraft, lead: string = ''): Reply {
  if (!draft.text.trim())
    return dictate(care, draft, `${lead} Your reply is empty. What would you like to say?`.trim())
  const end = beginReadBack(care, draft)
  const opening = `${draft.unconfirmed ? MAY_HAVE_GONE : lead} Your reply to ${describeRecipient(draft.recipient)}, says:`
  const choices = draft.unconfirmed ? 'Say "send" to try again, or "cancel".' : CHOICES
  return {
    say: [opening.trim(), draft.text.trim(), choices].join('\n'),
    expect: confirmation(care, draft.messageId),
    afterSpoken: async (outcome) => end(outcome === 'finished'),
  }
}

function confirmation(care: Care, messageId: string): Expectation {
  return {
    kind: 'send',
    phrases: EDITS,
    waitMs: CONFIRM_WAIT_MS,
    again: CHOICES,
    async answer({ text }) {
      const answer = readAnswer(text, 'send')
      if (answer === 'send') return confirmSend(care, messageId)
      const command = readDraftCommand(text)
      if (command) return withDraft(care, messageId, (draft) => obey(care, draft, command))
      return answer === 'cancel' ? cancel(care, messageId) : null
    },
    async onSilence() {
      const draft = await findMailDraft(care.db, messageId)
      return draft && !draft.unconfirmed
        ? { say: "I haven't sent it. It is saved under Email." }
        : null
    },
  }
}

async function obey(care: Care, draft: MailDraft, command: DraftCommand): Promise<Reply> {
  if (command.action === 'pause') return cancel(care, draft.messageId)
  if (command.action === 'read-back' || draft.unconfirmed) return readBack(care, draft)
  const undo = (): Promise<Reply> =>
    withDraft(care, draft.messageId, async (now) =>
      readBack(care, now.unconfirmed ? now : await reviseDraft(care, now, draft.text))
    )
  switch (command.action) {
    case 'more':
      return dictate(care, draft, "Go ahead. I'm listening.")
    case 'restart':
      return {
        ...dictate(
          care,
          await reviseDraft(care, draft, ''),
          'Starting again. What would you like to say?'
        ),
        undo,
      }
    case 'delete-last':
      return {
        ...readBack(
          care,
          await reviseDraft(care, draft, withoutLastSentence(draft.text)),
          'Deleted.'
        ),
        undo,
      }
    case 'append': {
      const text = addDictation(draft.text, command.words)
      if (text.length > REPLY_LIMIT)
        return readBack(care, draft, "That would make it too long, so I haven't added it.")
      return { ...readBack(care, await reviseDraft(care, draft, text)), undo }
    }
  }
}

async function cancel(care: Care, messageId: string): Promise<Reply> {
  const result = await holdDraft(care, messageId)
  if (result?.status === 'sent') return { say: `It was too late to stop it. ${result.words}` }
  return withDraft(care, messageId, async ({ unconfirmed, text }) => {
    if (unconfirmed) return { say: "I won't try again. The earlier try may have gone." }
    const words = `Cancelled. Nothing was sent.${text && ' Your words are saved under Email.'}`
    mailState(care).setState({ outcome: { messageId, sent: false, words } })
    return { say: words }
  })
}

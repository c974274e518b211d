import { findMailDraft, updateMailDraft } from '@/db/mail-drafts'
import { readProfile } from '@/db/profiles'
import type { MailDraft } from '@/db/schema/mail'
import { BackendError } from '@/lib/ports/transport'
import { perCare, type Care } from '../context'
import { withMailToken } from './access'
import { discardDraft, wasHeard } from './drafts'
import { mailState } from './state'
import { describeMailTrouble, isRefusal } from './trouble'

/** `unheard`: these words have not been read back, so they stay here. */
export type SendResult =
  { status: 'unheard' } | { status: 'sent' | 'unknown' | 'failed'; words: string }

/** Sends a draft that has been read back. Asking again while it is on its way joins the first try. */
export function sendDraft(care: Care, messageId: string): Promise<SendResult> {
  const running = sends(care)
  const work =
    running.get(messageId) ??
    attempt(care, messageId).finally(() => {
      running.delete(messageId)
      mailState(care).setState({ sending: null })
    })
  mailState(care).setState({ sending: messageId })
  running.set(messageId, work)
  return work
}

/** Withdraws leave to send. If it is too late for that, returns how the sending ended. */
export async function holdDraft(care: Care, messageId: string): Promise<SendResult | undefined> {
  mailState(care).setState({ readBack: null })
  return sends(care).get(messageId)
}

export const MAY_HAVE_GONE =
  "I couldn't tell whether your reply went. It is safe to try again: I won't send it twice."

const sends = perCare(() => new Map<string, Promise<SendResult>>())

async function attempt(care: Care, messageId: string): Promise<SendResult> {
  const state = mailState(care)
  const draft = await findMailDraft(care.db, messageId)
  if (!draft || !(draft.unconfirmed || wasHeard(state.getState(), draft)))
    return { status: 'unheard' }

  const result = await deliver(care, draft)
  if (result.status === 'unheard') return result
  const sent = result.status === 'sent'
  state.setState({ outcome: { messageId, sent, words: result.words } })
  if (sent) {
    state.setState(({ read }) => ({ read: [...read, messageId] }))
    await discardDraft(care, messageId)
  }
  return result
}

async function deliver(care: Care, draft: MailDraft): Promise<SendResult> {
  const { messageId, sendId: id, recipient: to, text } = draft
  const mark = (unconfirmed: boolean): Promise<void> =>
    updateMailDraft(care.db, messageId, { unconfirmed })
  const settled = (status: string): SendResult =>
    status === 'sent'
      ? { status, words: `Your reply to ${to.name || to.address} has been sent.` }
      : { status: 'unknown', words: MAY_HAVE_GONE }

  // Asking first settles an earlier try, and finds a dead network while nothing is yet in doubt.
  try {
    const status = await care.api.mail.sendStatus(id)
    if (status !== 'unsent') return settled(status)
  } catch (error) {
    return draft.unconfirmed ? settled('unknown') : failed(error)
  }

  const senderName = (await readProfile(care.db)).name
  const isStillWanted = wasHeard(mailState(care).getState(), draft)
  await mark(isStillWanted)
  if (!isStillWanted) return { status: 'unheard' }
  try {
    const reply = { id, messageId, to, text, senderName }
    return settled(await withMailToken(care, (token) => care.api.mail.send(reply, token)))
  } catch (error) {
    if (leavesDoubt(error))
      return settled(await care.api.mail.sendStatus(id).catch(() => 'unknown'))
    await mark(false)
    return failed(error)
  }
}

function failed(error: unknown): SendResult {
  return {
    status: 'failed',
    words: `${describeMailTrouble(error)} Your reply is saved, and has not gone.`,
  }
}

function leavesDoubt(error: unknown): boolean {
  if (!(error instanceof BackendError) || isRefusal(error, 'mail_unreachable')) return false
  return error.status === undefined || error.status >= 500
}

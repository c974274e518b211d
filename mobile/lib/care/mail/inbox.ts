import { nameWords, pickBySender } from '@/lib/rules/mail/sender'
import type { MailMessage, MailSummary, UnreadPage, UnreadQuery } from '@clementine/contract/mail'
import type { Care } from '../context'
import { withMailToken } from './access'
import { mailState } from './state'

export function listUnread(care: Care, query: UnreadQuery = {}): Promise<UnreadPage> {
  return withMailToken(care, (token) => care.api.mail.listUnread(query, token))
}

export async function openMessage(care: Care, id: string): Promise<MailMessage> {
  const open = await withMailToken(care, (token) => care.api.mail.read(id, token))
  mailState(care).setState(({ passed }) => ({ open, passed: [...passed, id] }))
  return open
}

export async function markRead(care: Care, id: string): Promise<void> {
  if (mailState(care).getState().read.includes(id)) return
  await withMailToken(care, (token) => care.api.mail.markRead(id, token))
  mailState(care).setState(({ read }) => ({ read: [...read, id] }))
}

/** The newest unread message that has not been opened since the inbox was checked. */
export async function findNextUnread(care: Care, before?: string): Promise<MailSummary | null> {
  const { messages, next } = await listUnread(care, { before })
  const { passed } = mailState(care).getState()
  const found = messages.find(({ id }) => !passed.includes(id))
  return found ?? (next ? findNextUnread(care, next) : null)
}

/** Recent senders are matched by sound, and older ones by spelling, which the provider can search. */
export async function findUnreadFrom(care: Care, heard: string): Promise<MailSummary | null> {
  const from = nameWords(heard)
    .sort((a, b) => b.length - a.length)[0]
    ?.slice(0, 100)
  const pages = await Promise.all([listUnread(care), listUnread(care, { from })])
  return pickBySender(
    heard,
    pages.flatMap(({ messages }) => messages)
  )
}

import type { UnreadQuery } from '@clementine/contract/mail'

export type MailAdapters = MailProvider[]

export type MailProvider = { id: string; name: string; signIn: MailSignIn; mailbox: Mailbox }

export type Login = { address: string; accessToken: string }
export type Grant = Login & {
  refreshToken: string | null
  /** How long the access token lasts from when it was given, if the provider says. */
  lifetimeSeconds?: number
}

export interface MailSignIn {
  pageUrl(state: string, verifier: string): string
  redeem(code: string, verifier: string): Promise<Grant>
  refresh(grant: Grant): Promise<Grant>
  revoke(grant: Grant): Promise<void>
}

export interface Mailbox {
  /** Newest first. Each source holds only headers. */
  listUnread(login: Login, query: UnreadQuery, limit: number): Promise<StoredPage>
  /** Leaves the message unread. Attachments may come without their content. */
  fetch(login: Login, id: string): Promise<StoredMessage>
  markRead(login: Login, id: string): Promise<void>
  send(login: Login, to: string, source: Buffer): Promise<void>
  /** Marks a message answered, and files the reply under Sent. */
  fileReply(login: Login, id: string, source: Buffer): Promise<void>
}

export type StoredMessage = { id: string; receivedAt: Date; source: Buffer }
type StoredPage = { total: number; messages: StoredMessage[]; hasMore: boolean }

/**
 * All that a provider throws. A library's own error can quote addresses, tokens and mail, so only
 * its code is kept. After any reason but `uncertain`, nothing was sent.
 */
export class MailFailure extends Error {
  constructor(
    readonly reason: 'refused' | 'unreachable' | 'gone' | 'rejected' | 'uncertain',
    readonly detail?: string
  ) {
    super(reason)
  }
}

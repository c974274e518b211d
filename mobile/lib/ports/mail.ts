import type {
  MailConnection,
  MailMessage,
  MailProviderChoice,
  OutgoingReply,
  SendStatus,
  SignInRequest,
  TicketRequest,
  UnreadPage,
  UnreadQuery,
} from '@clementine/contract/mail'

export type MailAdapters = { signInBrowser: SignInBrowser }

export interface MailGateway {
  listUnread(query: UnreadQuery, token: string): Promise<UnreadPage>
  /** Leaves the message unread. */
  read(id: string, token: string): Promise<MailMessage>
  markRead(id: string, token: string): Promise<void>
  send(draft: OutgoingReply, token: string): Promise<SendStatus>
  sendStatus(id: string): Promise<SendStatus>
  listProviders(): Promise<MailProviderChoice[]>
  /** Returns the address of the provider's sign-in page. */
  startSignIn(request: SignInRequest): Promise<string>
  redeem(request: TicketRequest): Promise<MailConnection>
  refresh(token: string): Promise<string>
  revoke(token: string): Promise<void>
}

export interface SignInBrowser {
  returnUrl(): string
  /** SHA-256, in hex. */
  digest(verifier: string): Promise<string>
  /** Null when the person left the page, or when the app will be opened at `returnUrl` instead. */
  open(url: string): Promise<SignInResult | null>
}

/** The query of the return address. */
export type SignInResult = { ticket?: string; error?: string }

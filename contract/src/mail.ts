import { z } from 'zod'

export const REPLY_LIMIT = 10_000

/** Where sign-in returns to, under an app scheme or the web app's address. */
export const RETURN_PATH = 'email/connected'

export type MailErrorCode =
  /** Refresh the token and ask again. */
  | 'mail_token_stale'
  /** Only signing in again helps. */
  | 'mail_reconnect'
  | 'mail_sign_in_failed'
  | 'mail_unreachable'
  | 'mail_gone'
  | 'mail_rejected'

export const mailProviders = z.object({
  providers: z.array(z.object({ id: z.string(), name: z.string() })),
})
export type MailProviderChoice = z.infer<typeof mailProviders>['providers'][number]

export const signInRequest = z.object({
  provider: z.string().max(100),
  returnUrl: z.string().max(500),
  /** The SHA-256 of the app's verifier. */
  challenge: z.hash('sha256'),
})
export type SignInRequest = z.infer<typeof signInRequest>
export const signInPage = z.object({ url: z.url() })

const sealed = z.string().min(1).max(30_000)

export const ticketRequest = z.object({ ticket: sealed, verifier: z.string().min(43).max(128) })
export type TicketRequest = z.infer<typeof ticketRequest>

/** The token holds the provider's tokens, sealed so that only the server can open them. */
export const mailToken = z.object({ token: sealed })
export const mailConnection = mailToken.extend({ provider: z.string(), address: z.string() })
export type MailConnection = z.infer<typeof mailConnection>

/** One address, with nothing that could end it or begin another in a header. */
export const mailAddress = z
  .string()
  .max(254)
  .regex(/^[^\s\0-\x1f@<>(),;:"\\]+@[^\s\0-\x1f@<>(),;:"\\]+$/)

const messageId = z.string().regex(/^\d{1,10}-\d{1,10}$/)

export const unreadRequest = mailToken.extend({
  /** The `next` of the page before. */
  before: messageId.optional(),
  /** Part of the sender's name or address. */
  from: z.string().trim().min(1).max(100).optional(),
})
export type UnreadQuery = Omit<z.infer<typeof unreadRequest>, 'token'>

const mailSummary = z.object({
  id: messageId,
  /** A name, or the address when there is none. */
  sender: z.string(),
  senderAddress: z.string(),
  subject: z.string(),
  receivedAt: z.iso.datetime(),
})
export type MailSummary = z.infer<typeof mailSummary>

export const unreadPage = z.object({
  total: z.int(),
  messages: z.array(mailSummary),
  next: messageId.nullable(),
})
export type UnreadPage = z.infer<typeof unreadPage>

export const messageRequest = mailToken.extend({ id: messageId })

const threadId = z.string().regex(/^<[!-;=?-~]{1,400}>$/)

/** Whom a reply goes to, and what threads it. */
const replyTarget = z.object({
  name: z.string().max(200),
  address: mailAddress,
  subject: z.string().max(1000),
  inReplyTo: threadId.nullable(),
  references: z.array(threadId).max(20),
})
export type ReplyTarget = z.infer<typeof replyTarget>

/** A message in words to say. A part that it lacks is empty. */
const mailReading = z.object({
  warning: z.string(),
  /** Sender and subject. */
  opening: z.string(),
  body: z.string(),
  attached: z.string(),
  /** Quoted messages and small print. */
  rest: z.string(),
})
export type MailReading = z.infer<typeof mailReading>

export const mailMessage = mailSummary.extend({
  reading: mailReading,
  replyTo: replyTarget.nullable(),
})
export type MailMessage = z.infer<typeof mailMessage>

export const sendStatusRequest = z.object({ id: z.uuid() })

export const sendRequest = mailToken.extend({
  /** Made by the device. One id is sent at most once. */
  id: z.uuid(),
  messageId,
  to: replyTarget,
  text: z.string().trim().min(1).max(REPLY_LIMIT),
  senderName: z.string().max(200),
})
export type OutgoingReply = Omit<z.infer<typeof sendRequest>, 'token'>

/** `unknown`: it is on its way, or the provider hung up without saying whether it took it. */
export const sendStatus = z.object({ status: z.enum(['unsent', 'sent', 'unknown']) })
export type SendStatus = z.infer<typeof sendStatus>['status']

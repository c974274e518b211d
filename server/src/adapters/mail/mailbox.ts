import {
  ImapFlow,
  type FetchMessageObject,
  type FetchQueryObject,
  type ImapFlowError,
} from 'imapflow'
import { MailFailure, type Login, type Mailbox } from '../../mail/types'
import type { ProviderSettings, ServerSettings } from '../../mail/settings'
import { outline, sectionsToRead } from './outline'
import { sendBySmtp } from './smtp'

export function createMailbox({ imap, smtp, copyToSent }: ProviderSettings): Mailbox {
  return {
    listUnread: (login, { before, from }, limit) =>
      inInbox(imap, login, async ({ client, idOf, uidOf }) => {
        const found = await client.search(
          { seen: false, deleted: false, ...(from && { from }) },
          BY_UID
        )
        if (!found) throw new MailFailure('unreachable', 'search_failed')
        const below = before ? Number(uidOf(before)) : Infinity
        const older = found.filter((uid) => uid < below).sort((a, b) => b - a)
        const query = { headers: ['from', 'subject', 'content-type'], internalDate: true }
        const page =
          older.length > 0 ? await client.fetchAll(older.slice(0, limit), query, BY_UID) : []
        const messages = page
          .filter(({ headers }) => headers)
          .sort((a, b) => b.uid - a.uid)
          .map((row) => ({ id: idOf(row.uid), receivedAt: arrival(row), source: row.headers! }))
        return { total: found.length, messages, hasMore: older.length > limit }
      }),

    fetch: (login, id) =>
      inInbox(imap, login, async ({ client, uidOf }) => {
        const get = async (query: FetchQueryObject): Promise<FetchMessageObject> => {
          const row = await client.fetchOne(uidOf(id), query, BY_UID)
          if (!row) throw new MailFailure('gone')
          return row
        }
        const row = await get({
          size: true,
          internalDate: true,
          headers: true,
          bodyStructure: true,
        })
        return { id, receivedAt: arrival(row), source: await wordsOf(row, get) }
      }),

    markRead: (login, id) =>
      inInbox(imap, login, async ({ client, uidOf }) => {
        if (!(await client.messageFlagsAdd(uidOf(id), ['\\Seen'], BY_UID)))
          throw new MailFailure('unreachable', 'store_failed')
      }),

    send: (login, to, source) => sendBySmtp(smtp, login, to, source),

    fileReply: (login, id, source) =>
      inInbox(imap, login, async ({ client, uidOf }) => {
        const sent = copyToSent && (await client.list()).find((box) => box.specialUse === '\\Sent')
        if (sent) await client.append(sent.path, source, ['\\Seen'])
        await client.messageFlagsAdd(uidOf(id), ['\\Seen', '\\Answered'], BY_UID)
      }),
  }
}

const BY_UID = { uid: true }
const TIMEOUT_MS = 10_000
// Up to this size, asking for the whole message is quicker than asking for its parts.
const SMALL_BYTES = 64_000

type Inbox = { client: ImapFlow; idOf(uid: number): string; uidOf(id: string): string }

// A connection lasts one request, so that no token or mailbox stays open on the server.
async function inInbox<T>(
  { host, port, security }: ServerSettings,
  { address, accessToken }: Login,
  work: (inbox: Inbox) => Promise<T>
): Promise<T> {
  const client = new ImapFlow({
    host,
    port,
    secure: security === 'tls',
    doSTARTTLS: security === 'starttls',
    auth: { user: address, accessToken },
    logger: false,
    disableAutoIdle: true,
    disableAutoEnable: true,
    disableCompression: true,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  // The waiting command fails too, and an unheard event would end the process.
  client.on('error', () => undefined)
  try {
    await client.connect()
    const prefix = `${(await client.mailboxOpen('INBOX')).uidValidity}-`
    return await work({
      client,
      idOf: (uid) => prefix + uid,
      uidOf(id) {
        // Once a mailbox is renumbered, an old number may be another message's.
        if (!id.startsWith(prefix)) throw new MailFailure('gone')
        return id.slice(prefix.length)
      },
    })
  } catch (error) {
    throw error instanceof MailFailure ? error : explain(error as ImapFlowError)
  } finally {
    void client.logout().catch(() => client.close())
  }
}

function explain({ authenticationFailed, serverResponseCode, code }: ImapFlowError): MailFailure {
  const isBusy = ['UNAVAILABLE', 'LIMIT', 'INUSE'].includes(serverResponseCode ?? '')
  const reason = authenticationFailed && !isBusy ? 'refused' : 'unreachable'
  return new MailFailure(reason, serverResponseCode ?? code)
}

async function wordsOf(
  { size = 0, headers, bodyStructure }: FetchMessageObject,
  get: (query: FetchQueryObject) => Promise<FetchMessageObject>
): Promise<Buffer> {
  if (size <= SMALL_BYTES || !headers || !bodyStructure)
    return (await get({ source: { maxLength: 16 * SMALL_BYTES } })).source || Buffer.alloc(0)
  const sections = sectionsToRead(bodyStructure)
  const fetched = sections.length > 0 ? (await get({ bodyParts: sections })).bodyParts : undefined
  return outline(headers, bodyStructure, new Map([...(fetched ?? [])].filter(([, bytes]) => bytes)))
}

function arrival({ internalDate }: FetchMessageObject): Date {
  return internalDate instanceof Date ? internalDate : new Date()
}

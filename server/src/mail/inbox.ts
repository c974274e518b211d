import type { MailMessage, UnreadPage, UnreadQuery } from '@clementine/contract/mail'
import { readMessage } from './reading'
import { summarise } from './reading/envelope'
import { parseHeaders } from './reading/parse'
import type { Account } from './tokens'

export async function listUnread(
  { provider, grant }: Account,
  query: UnreadQuery
): Promise<UnreadPage> {
  const { total, messages, hasMore } = await provider.mailbox.listUnread(grant, query, PAGE_SIZE)
  const summaries = messages.map(async ({ id, receivedAt, source }) => ({
    id,
    receivedAt: receivedAt.toISOString(),
    ...summarise(await parseHeaders(source)),
  }))
  const next = hasMore ? (messages.at(-1)?.id ?? null) : null
  return { total, messages: await Promise.all(summaries), next }
}

export async function openMessage({ provider, grant }: Account, id: string): Promise<MailMessage> {
  const { receivedAt, source } = await provider.mailbox.fetch(grant, id)
  return { id, receivedAt: receivedAt.toISOString(), ...(await readMessage(source)) }
}

const PAGE_SIZE = 20

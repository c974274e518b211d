import type { PushAddress } from '@clementine/contract/auth'
import { and, eq, gt, isNotNull, sql } from 'drizzle-orm'
import { isLinked } from '../caregivers/links'
import { prepared } from '../db/prepared'
import { accounts, coordinators, sessions, type Coordinator } from '../db/schema'
import type { ClientChange } from '../devices/with-client'

export type Recipient = Coordinator & { pushes: { sessionId: string; address: PushAddress }[] }

/** The client's coordinators, each with the places where they have turned push on. */
export async function listRecipients({ tx, client, now }: ClientChange): Promise<Recipient[]> {
  const rows = await selectRecipients(tx).execute({ clientId: client.id, now })

  const recipients = new Map<string, Recipient>()
  for (const { coordinator, sessionId, address } of rows) {
    const recipient = recipients.get(coordinator.id) ?? { ...coordinator, pushes: [] }
    if (sessionId && address) recipient.pushes.push({ sessionId, address })
    recipients.set(coordinator.id, recipient)
  }
  return [...recipients.values()]
}

const selectRecipients = prepared('recipients', (tx) =>
  tx
    .select({ coordinator: coordinators, sessionId: sessions.id, address: sessions.pushAddress })
    .from(coordinators)
    .leftJoin(accounts, isLinked)
    .leftJoin(
      sessions,
      and(
        eq(sessions.accountId, accounts.id),
        isNotNull(sessions.pushAddress),
        gt(sessions.expiresAt, sql.placeholder('now'))
      )
    )
    .where(eq(coordinators.clientId, sql.placeholder('clientId')))
)

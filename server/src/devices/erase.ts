import { eq } from 'drizzle-orm'
import { randomUUID } from 'node:crypto'
import type { Destination } from '../adapters/gateway/types'
import { attempt } from '../alerts/attempt'
import { listRecipients } from '../alerts/recipients'
import { farewellMessage } from '../alerts/wording'
import { forgetUnusedEmails } from '../caregivers/links'
import { clients, farewells } from '../db/schema'
import { cancelClientJobs, enqueue, type Job, type Payloads } from '../jobs/queue'
import type { Services } from '../services'
import { withClient } from './with-client'

/** The server's half of Delete everything. */
export async function eraseClient(services: Services, clientId: string): Promise<void> {
  await withClient(services, clientId, async (change) => {
    const { tx, client, now } = change
    const recipients = await listRecipients(change)
    const notices = recipients.flatMap(({ id, phone, pushes }) => {
      const destinations: Destination[] = [
        { channel: 'sms', address: phone },
        ...pushes.map(({ address }) => ({ channel: 'push' as const, address })),
      ]
      return destinations.map((destination) => ({
        id: randomUUID(),
        coordinatorId: id,
        destination,
        text: farewellMessage(client),
        createdAt: now,
      }))
    })

    await tx.delete(clients).where(eq(clients.id, clientId))
    await cancelClientJobs(tx, clientId)
    await services.limiter.forget(tx, clientId)
    await forgetUnusedEmails(tx, recipients)
    if (notices.length > 0) await tx.insert(farewells).values(notices)
    await enqueue(tx, ...notices.map(({ id }) => farewellJob(id, 0)))
  })
}

export async function sendFarewell(
  services: Services,
  { id, tries }: Payloads['send_farewell']
): Promise<void> {
  const { db } = services
  const [farewell] = await db.select().from(farewells).where(eq(farewells.id, id))
  if (!farewell) return
  const { retry } = await attempt(services, {
    ...farewell,
    kind: 'monitoring_ended',
    delivery: { id, ...farewell.destination },
    tries,
    phoneConfirmed: false,
  })
  if (retry) await enqueue(db, { ...farewellJob(id, retry.tries), delayMs: retry.delayMs })
  else await db.delete(farewells).where(eq(farewells.id, id))
}

function farewellJob(id: string, tries: number): Job {
  return { task: 'send_farewell', payload: { id, tries }, key: `farewell/${id}` }
}

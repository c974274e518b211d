import { eq, sql } from 'drizzle-orm'
import { transaction, type Queries } from '../db/connection'
import { prepared } from '../db/prepared'
import { clients, type Client } from '../db/schema'
import type { Services } from '../services'
import { unknownDevice } from './authenticate'

export type ClientChange = { tx: Queries; client: Client; now: Date }

/**
 * Every change to a client's records runs in here, one at a time across all processes. That is what
 * settles a held alert falling due while the phone posts, moves or withdraws it. The result is null
 * if the client has been deleted.
 */
export function withClient<T>(
  { db, clock }: Services,
  clientId: string,
  change: (scope: ClientChange) => Promise<T>
): Promise<{ value: T } | null> {
  return transaction(db, async (tx) => {
    const [client] = await lockClient(tx).execute({ clientId })
    return client ? { value: await change({ tx, client, now: clock.now() }) } : null
  })
}

/** The same for a device's own request, which Delete everything may have overtaken. */
export async function withDevice<T>(
  services: Services,
  clientId: string,
  change: (scope: ClientChange) => Promise<T>
): Promise<T> {
  const done = await withClient(services, clientId, change)
  if (!done) throw unknownDevice()
  return done.value
}

const lockClient = prepared('lock client', (tx) =>
  tx
    .select()
    .from(clients)
    .where(eq(clients.id, sql.placeholder('clientId')))
    .for('no key update')
)

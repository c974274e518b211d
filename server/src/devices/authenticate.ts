import { eq, sql } from 'drizzle-orm'
import type { Request } from 'express'
import { prepared } from '../db/prepared'
import { clients } from '../db/schema'
import { HttpError } from '../http/errors'
import { bearerToken } from '../http/request'
import { hashToken } from '../secrets'
import type { Services } from '../services'

/** The id of the client whose device sent the request. */
export async function authenticateDevice({ db }: Services, request: Request): Promise<string> {
  const [client] = await findByToken(db).execute({ hash: hashToken(bearerToken(request)) })
  if (!client) throw unknownDevice()
  return client.id
}

export function unknownDevice(): HttpError {
  return new HttpError(401, 'unknown_device', 'The server does not know this device.')
}

const findByToken = prepared('client by token', (db) =>
  db
    .select({ id: clients.id })
    .from(clients)
    .where(eq(clients.tokenHash, sql.placeholder('hash')))
)

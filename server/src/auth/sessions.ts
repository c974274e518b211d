import type { PushAddress, TokenPair } from '@clementine/contract/auth'
import { and, desc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm'
import type { Request } from 'express'
import { jwtVerify, SignJWT } from 'jose'
import { randomUUID } from 'node:crypto'
import type { Queries } from '../db/connection'
import { accounts, refreshTokens, sessions } from '../db/schema'
import { HttpError } from '../http/errors'
import { bearerToken } from '../http/request'
import { deriveKey, hashToken, newToken } from '../secrets'
import type { Services } from '../services'
import { addMs, DAY, MINUTE } from '../time'

export type Caregiver = {
  sessionId: string
  accountId: string
  email: string
  pushAddress: PushAddress | null
}

export function startSession(services: Services, email: string): Promise<TokenPair> {
  return services.db.transaction(async (tx) => {
    const [account] = await tx
      .insert(accounts)
      .values({ id: randomUUID(), email })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning()
    const oldest = tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.accountId, account.id))
      .orderBy(desc(sessions.expiresAt))
      .offset(MAX_SESSIONS - 1)
    await tx.delete(sessions).where(inArray(sessions.id, oldest))
    const id = randomUUID()
    await tx
      .insert(sessions)
      .values({ id, accountId: account.id, expiresAt: addMs(services.clock.now(), SESSION_MS) })
    return issueTokens(services, tx, id)
  })
}

export async function refreshSession(services: Services, refreshToken: string): Promise<TokenPair> {
  const hash = hashToken(refreshToken)
  const tokens = await services.db.transaction(async (tx) => {
    const [session] = await tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(and(hasRefreshToken(tx, hash), gt(sessions.expiresAt, services.clock.now())))
      .for('update')
    if (!session) return null
    const { rowCount } = await tx
      .update(refreshTokens)
      .set({ used: true })
      .where(and(eq(refreshTokens.hash, hash), eq(refreshTokens.used, false)))
    if (rowCount) return issueTokens(services, tx, session.id)
    // A token that comes twice has been copied, and there is no telling which holder is the owner.
    await tx.delete(sessions).where(eq(sessions.id, session.id))
    return null
  })
  if (!tokens) throw signedOut()
  return tokens
}

export async function endSession({ db }: Services, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(hasRefreshToken(db, hashToken(refreshToken)))
}

/** The session is looked up as well, so that signing out ends its access tokens at once. */
export async function authenticateCaregiver(
  services: Services,
  request: Request
): Promise<Caregiver> {
  const now = services.clock.now()
  const { payload } = await jwtVerify<{ sid: string }>(bearerToken(request), signingKey(services), {
    algorithms: ['HS256'],
    currentDate: now,
  }).catch(() => {
    throw signedOut()
  })
  const [caregiver] = await services.db
    .select({
      sessionId: sessions.id,
      accountId: accounts.id,
      email: accounts.email,
      pushAddress: sessions.pushAddress,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(and(eq(sessions.id, payload.sid), gt(sessions.expiresAt, now)))
  if (!caregiver) throw signedOut()
  return caregiver
}

export async function setPushAddress(
  { db }: Services,
  sessionId: string,
  pushAddress: PushAddress | null
): Promise<void> {
  await db.transaction(async (tx) => {
    // A phone that someone else now signs in on must stop getting its last user's alerts.
    if (pushAddress)
      await tx
        .update(sessions)
        .set({ pushAddress: null })
        .where(sql`${sessions.pushAddress}::text = ${JSON.stringify(pushAddress)}`)
    await tx.update(sessions).set({ pushAddress }).where(eq(sessions.id, sessionId))
  })
}

const ACCESS_MS = 10 * MINUTE
const SESSION_MS = 90 * DAY
const MAX_SESSIONS = 10

async function issueTokens(services: Services, tx: Queries, sessionId: string): Promise<TokenPair> {
  const refreshToken = newToken()
  await tx.insert(refreshTokens).values({ hash: hashToken(refreshToken), sessionId })
  const accessToken = await new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMs(services.clock.now(), ACCESS_MS))
    .sign(signingKey(services))
  return { accessToken, refreshToken }
}

function hasRefreshToken(db: Queries, hash: string): SQL {
  return inArray(
    sessions.id,
    db
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, hash))
  )
}

function signingKey({ config }: Services): Uint8Array {
  return deriveKey(config.secret, 'access tokens')
}

function signedOut(): HttpError {
  return new HttpError(401, 'signed_out', 'Please sign in again.')
}

import type { LoginRequest } from '@clementine/contract/auth'
import { and, eq, gt, lt, sql } from 'drizzle-orm'
import { randomInt, scrypt } from 'node:crypto'
import { promisify } from 'node:util'
import { coordinators, signInCodes } from '../db/schema'
import { codeJobKey, enqueue, type Payloads } from '../jobs/queue'
import { newToken } from '../secrets'
import type { Services } from '../services'
import { addMs, MINUTE } from '../time'

/** Only the job looks the address up, so neither the answer nor its timing tells who is known. */
export function requestCode({ db }: Services, email: string): Promise<void> {
  return enqueue(db, {
    task: 'mail_code',
    payload: { email },
    key: codeJobKey(email),
    maxAttempts: 5,
  })
}

export async function mailCode(
  { db, clock, adapters }: Services,
  { email }: Payloads['mail_code']
): Promise<void> {
  if ((await db.$count(coordinators, eq(coordinators.email, email))) === 0) return
  const code = String(randomInt(1_000_000)).padStart(6, '0')
  const salt = newToken()
  const row = {
    email,
    salt,
    hash: await hashCode(code, salt),
    guesses: 0,
    expiresAt: addMs(clock.now(), VALID_MINUTES * MINUTE),
  }
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row })
  await adapters.mailer.send({
    to: email,
    subject: 'Your Clementine sign-in code',
    text: [
      `Your code is ${code}`,
      `It works once, for ${VALID_MINUTES} minutes. Please do not share it.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  })
}

export async function redeemCode(
  { db, clock }: Services,
  { email, code }: LoginRequest
): Promise<boolean> {
  const own = eq(signInCodes.email, email)
  // Counted before it is checked, so that guesses sent together cannot pass the cap.
  const [live] = await db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(and(own, lt(signInCodes.guesses, MAX_GUESSES), gt(signInCodes.expiresAt, clock.now())))
    .returning()
  const hash = await hashCode(code, live?.salt ?? 'an unknown address takes just as long')
  if (!live) return false
  const { rowCount } = await db.delete(signInCodes).where(and(own, eq(signInCodes.hash, hash)))
  return rowCount === 1
}

const VALID_MINUTES = 10
const MAX_GUESSES = 5

async function hashCode(code: string, salt: string): Promise<string> {
  const hash = await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32)
  return hash.toString('base64url')
}

import { getTableName, sql } from 'drizzle-orm'
import type { Pool } from 'pg'
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible'
import type { Queries } from './db/connection'
import { rateLimits } from './db/schema'
import { HttpError } from './http/errors'
import { deriveKey, keyedHash } from './secrets'
import { SECOND } from './time'

export type Allowance = { name: string; points: number; seconds: number }

/**
 * Counts in PostgreSQL, so all processes share it. A subject (a client id, address, number or email)
 * is stored only as a keyed hash. Counting takes its own connection: never do it in a transaction.
 */
export interface Limiter {
  /** Counts one use. Returns 0 if it was allowed, or else the milliseconds until it would be. */
  waitFor(allowance: Allowance, subject: string): Promise<number>
  /** Counts one use, and refuses with 429 `rate_limited` if it was one too many. */
  spend(allowance: Allowance, subject: string): Promise<void>
  forget(tx: Queries, subject: string): Promise<void>
}

export function createLimiter(pool: Pool, secret: string): Limiter {
  const key = deriveKey(secret, 'rate limits')

  async function waitFor({ name, points, seconds }: Allowance, subject: string): Promise<number> {
    const counter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: keyedHash(key, subject),
      points,
      duration: seconds,
    })
    try {
      await counter.consume(name)
      return 0
    } catch (refusal) {
      if (refusal instanceof RateLimiterRes) return Math.max(refusal.msBeforeNext, SECOND)
      throw refusal
    }
  }

  return {
    waitFor,
    async spend(allowance, subject) {
      const waitMs = await waitFor(allowance, subject)
      if (waitMs === 0) return
      throw new HttpError(
        429,
        'rate_limited',
        'That is too many for now. Please try again later.',
        {
          'Retry-After': String(Math.ceil(waitMs / SECOND)),
        }
      )
    },
    async forget(tx, subject) {
      await tx
        .delete(rateLimits)
        .where(sql`starts_with(${rateLimits.key}, ${keyedHash(key, subject)})`)
    },
  }
}

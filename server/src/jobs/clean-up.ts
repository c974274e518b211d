import { lt, sql } from 'drizzle-orm'
import { incidents, mailClaims, rateLimits, sessions, signInCodes, trendPoints } from '../db/schema'
import { oldestTrendDate } from '../devices/trends'
import type { Services } from '../services'
import { addMs, DAY } from '../time'

export async function cleanUp({ db, clock }: Services): Promise<void> {
  const now = clock.now()
  await db.delete(incidents).where(lt(incidents.createdAt, addMs(now, -ALERT_DAYS * DAY)))
  await db.delete(trendPoints).where(lt(trendPoints.date, oldestTrendDate(now)))
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now))
  await db.delete(sessions).where(lt(sessions.expiresAt, now))
  await db.delete(mailClaims).where(lt(mailClaims.expiresAt, now))
  // rate-limiter-flexible keeps its own time.
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()))
  await db.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`)
}

const ALERT_DAYS = 90

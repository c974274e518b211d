import { TREND_DAYS, type TrendPoint, type Trends } from '@clementine/contract/trends'
import { and, eq, gte } from 'drizzle-orm'
import { clients, trendPoints } from '../db/schema'
import type { Services } from '../services'
import { addMs, DAY } from '../time'
import type { ClientChange } from './with-client'

/** Null turns sharing off. */
export async function replaceTrends(
  { tx, client, now }: ClientChange,
  points: TrendPoint[] | null
): Promise<void> {
  const kept = (points ?? [])
    .filter(({ date }) => date >= oldestTrendDate(now) && date <= dateAfter(now, 1))
    .map((point) => ({ ...point, clientId: client.id }))
  await tx
    .update(clients)
    .set({ sharesTrends: points !== null })
    .where(eq(clients.id, client.id))
  await tx.delete(trendPoints).where(eq(trendPoints.clientId, client.id))
  if (kept.length > 0) await tx.insert(trendPoints).values(kept).onConflictDoNothing()
}

export async function readTrends({ db, clock }: Services, clientId: string): Promise<Trends> {
  const sharing = await db.$count(
    clients,
    and(eq(clients.id, clientId), eq(clients.sharesTrends, true))
  )
  const points = await db
    .select({ date: trendPoints.date, pain: trendPoints.pain, mood: trendPoints.mood })
    .from(trendPoints)
    .where(
      and(eq(trendPoints.clientId, clientId), gte(trendPoints.date, oldestTrendDate(clock.now())))
    )
    .orderBy(trendPoints.date)
  return { shared: sharing > 0, points }
}

export function oldestTrendDate(now: Date): string {
  return dateAfter(now, -TREND_DAYS)
}

function dateAfter(now: Date, days: number): string {
  return addMs(now, days * DAY)
    .toISOString()
    .slice(0, 10)
}

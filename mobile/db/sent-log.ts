import { and, count, desc, gte, lt, max } from 'drizzle-orm'
import type { Queries } from './connection'
import { sentLog, type SentKind } from './schema/core'

export type SentTally = { kind: SentKind; times: number; lastAt: Date }

export async function insertSentEntry(db: Queries, kind: SentKind, sentAt: Date): Promise<void> {
  await db.insert(sentLog).values({ kind, sentAt })
}

/** Each kind sent from `from` up to `to`, the latest first. */
export function tallySent(db: Queries, from: Date, to: Date): Promise<SentTally[]> {
  const lastAt = max(sentLog.sentAt).mapWith(sentLog.sentAt)
  return db
    .select({ kind: sentLog.kind, times: count(), lastAt })
    .from(sentLog)
    .where(and(gte(sentLog.sentAt, from), lt(sentLog.sentAt, to)))
    .groupBy(sentLog.kind)
    .orderBy(desc(lastAt))
}

export async function deleteSentBefore(db: Queries, before: Date): Promise<void> {
  await db.delete(sentLog).where(lt(sentLog.sentAt, before))
}

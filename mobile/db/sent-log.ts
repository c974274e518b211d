import type { Queries } from './connection'
import { sentLog, type SentKind } from './schema/core'

export async function insertSentEntry(db: Queries, kind: SentKind, sentAt: Date): Promise<void> {
  await db.insert(sentLog).values({ kind, sentAt })
}

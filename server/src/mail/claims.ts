import { eq } from 'drizzle-orm'
import { mailClaims } from '../db/schema'
import type { Services } from '../services'
import { addMs } from '../time'

/** True for the first to ask, across all processes. */
export async function claim({ db, clock }: Services, id: string, forMs: number): Promise<boolean> {
  const made = await db
    .insert(mailClaims)
    .values({ id, expiresAt: addMs(clock.now(), forMs) })
    .onConflictDoNothing()
    .returning()
  return made.length > 0
}

export async function findClaim({ db }: Services, id: string): Promise<{ done: boolean } | null> {
  return (await db.select().from(mailClaims).where(eq(mailClaims.id, id)))[0] ?? null
}

export async function completeClaim({ db }: Services, id: string): Promise<void> {
  await db.update(mailClaims).set({ done: true }).where(eq(mailClaims.id, id))
}

export async function releaseClaim({ db }: Services, id: string): Promise<void> {
  await db.delete(mailClaims).where(eq(mailClaims.id, id))
}

import { and, eq, inArray } from 'drizzle-orm'
import type { Queries } from '../db/connection'
import { accounts, coordinators, signInCodes } from '../db/schema'
import { cancelJob, codeJobKey } from '../jobs/queue'

/** A link is not stored: it holds while an account has a coordinator's email and nobody has ended it. */
export const isLinked = and(
  eq(accounts.email, coordinators.email),
  eq(coordinators.linkEnded, false)
)

/** An email is kept only while it is some coordinator's. */
export async function forgetUnusedEmails(
  tx: Queries,
  former: { email: string | null }[]
): Promise<void> {
  const emails = former.flatMap(({ email }) => email ?? [])
  if (emails.length === 0) return
  const used = await tx
    .select({ email: coordinators.email })
    .from(coordinators)
    .where(inArray(coordinators.email, emails))
  const unused = emails.filter((email) => !used.some((row) => row.email === email))
  if (unused.length === 0) return
  await tx.delete(accounts).where(inArray(accounts.email, unused))
  await tx.delete(signInCodes).where(inArray(signInCodes.email, unused))
  for (const email of unused) await cancelJob(tx, codeJobKey(email))
}

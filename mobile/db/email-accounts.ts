import type { Queries } from './connection'
import { emailAccounts, type EmailAccount } from './schema/mail'

export async function findEmailAccount(db: Queries): Promise<EmailAccount | null> {
  return (await db.select().from(emailAccounts).limit(1))[0] ?? null
}

export async function insertEmailAccount(db: Queries, account: EmailAccount): Promise<void> {
  await db.insert(emailAccounts).values(account)
}

export async function deleteEmailAccount(db: Queries): Promise<void> {
  await db.delete(emailAccounts)
}

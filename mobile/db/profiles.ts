import type { Queries } from './connection'
import { profiles, type Profile } from './schema/core'

export async function findProfile(db: Queries): Promise<Profile | null> {
  return (await db.select().from(profiles).limit(1))[0] ?? null
}

/** For code that only runs once setup has begun. */
export async function readProfile(db: Queries): Promise<Profile> {
  const profile = await findProfile(db)
  if (!profile) throw new Error('There is no profile yet')
  return profile
}

export async function insertProfile(db: Queries, profile: Profile): Promise<void> {
  await db.insert(profiles).values(profile)
}

export async function updateProfile(db: Queries, change: Partial<Profile>): Promise<void> {
  await db.update(profiles).set(change)
}

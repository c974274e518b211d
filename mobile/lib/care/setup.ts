import { findProfile, insertProfile, updateProfile } from '@/db/profiles'
import type { Profile } from '@/db/schema/core'
import { newProfile } from '@/lib/rules/profile'
import type { Care } from './context'

export const SETUP_STEPS = 5

/** Step 0 is Welcome, and the one after the last finishes setup. */
export async function goToSetupStep(care: Care, step: number): Promise<void> {
  if (step > SETUP_STEPS) await updateProfile(care.db, { setupFinishedAt: care.now() })
  else await care.settings.update({ setupStep: step })
}

export function saveProfile(care: Care, details: Partial<Profile>): Promise<void> {
  return care.db.atomically(async (tx) => {
    if (await findProfile(tx)) await updateProfile(tx, details)
    else await insertProfile(tx, { ...newProfile(care.newId(), care.now()), ...details })
  })
}

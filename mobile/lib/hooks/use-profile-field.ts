import { updateProfile } from '@/db/profiles'
import type { Profile } from '@/db/schema/core'
import { useState } from 'react'
import { useProfile } from './use-profile'
import { useCare } from './use-services'

/** Binds a control to a field of the profile, which is saved as it changes. */
export function useProfileField<K extends keyof Profile>(
  key: K
): { value: Profile[K]; onChange(value: Profile[K]): Promise<void> } {
  const { db } = useCare()
  const stored = useProfile()[key]
  // Shown until the stored value has caught up, so that a quick second tap builds on the first.
  const [chosen, setChosen] = useState<{ value: Profile[K] } | null>(null)
  if (chosen?.value === stored) setChosen(null)
  return {
    value: chosen ? chosen.value : stored,
    async onChange(value) {
      setChosen({ value })
      await updateProfile(db, { [key]: value }).catch((error: unknown) => {
        setChosen(null)
        throw error
      })
    },
  }
}

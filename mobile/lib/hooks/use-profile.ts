import type { Profile } from '@/db/schema/core'
import { createContext, type Context } from 'react'
import { useProvided } from './use-runtime'

/** Null until the first step of setup has been saved. */
export const ProfileContext: Context<Profile | null> = createContext<Profile | null>(null)

export function useProfile(): Profile {
  return useProvided(ProfileContext)
}

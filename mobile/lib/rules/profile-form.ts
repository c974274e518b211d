import type { Profile } from '@/db/schema/core'
import { z } from 'zod'
import { optionalLine, requiredLine } from './typed-text'

export type ProfileDetails = Pick<Profile, 'name' | 'preferredName' | 'birthYear' | 'town'>
export type ProfileFields = Record<keyof ProfileDetails, string>

export function profileForm(thisYear: number): z.ZodType<ProfileDetails, ProfileFields> {
  return z
    .object({
      name: requiredLine('Please type your name.', 80),
      preferredName: optionalLine(PREFERRED_NAME_LIMIT),
      birthYear: z
        .string()
        .trim()
        .refine(
          (text) =>
            text === '' ||
            (/^\d{4}$/.test(text) && +text <= thisYear && +text >= thisYear - OLDEST),
          'Please type the year you were born, such as 1942.'
        )
        .transform((text) => (text ? Number(text) : null)),
      town: optionalLine(80),
    })
    .transform((details) => ({
      ...details,
      preferredName: details.preferredName ?? firstName(details.name),
    }))
}

export function profileFields(profile: Profile | null): ProfileFields {
  return {
    name: profile?.name ?? '',
    preferredName: profile?.preferredName ?? '',
    birthYear: String(profile?.birthYear ?? ''),
    town: profile?.town ?? '',
  }
}

const OLDEST = 125
const PREFERRED_NAME_LIMIT = 40

// The preferred name is the one that leaves the device, so it never defaults to the full name.
function firstName(name: string): string {
  return name
    .replace(/^(mr|mrs|ms|miss|mx|dr|rev|sir)\.? /i, '')
    .split(' ')[0]
    .slice(0, PREFERRED_NAME_LIMIT)
}

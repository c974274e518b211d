import type { Coordinator } from '@/db/schema/alerts'
import { emailAddress } from '@clementine/contract/auth'
import { z } from 'zod'
import { requiredLine } from '../typed-text'
import { formatPhone, readPhone } from './phone-number'

export type CoordinatorDetails = Omit<Coordinator, 'id' | 'linkedAccountId' | 'linkEnded'>
export type CoordinatorFields = Omit<CoordinatorDetails, 'email'> & { email: string }

/** `others` are the other coordinators, whose numbers cannot be used again. */
export function coordinatorForm(
  country: string,
  others: Coordinator[]
): z.ZodType<CoordinatorDetails, CoordinatorFields> {
  return z.object({
    name: requiredLine('Please type their name.', 80),
    phone: z.string().transform((typed, context) => {
      const { number, problem } = readPhone(typed, country)
      const owner = others.find(({ phone }) => phone === number)
      if (number && !owner) return number
      context.addIssue({
        code: 'custom',
        message: owner ? `${owner.name} already has this number.` : problem,
      })
      return z.NEVER
    }),
    email: z
      .string()
      .trim()
      .transform((typed) => typed || null)
      .pipe(emailAddress.nullable()),
    alertFalls: z.boolean(),
    alertCheckins: z.boolean(),
    alertMissedDoses: z.boolean(),
    alertSilence: z.boolean(),
  })
}

export function coordinatorFields(
  saved: Coordinator | undefined,
  country: string
): CoordinatorFields {
  return {
    name: saved?.name ?? '',
    phone: saved ? formatPhone(saved.phone, country) : '',
    email: saved?.email ?? '',
    alertFalls: saved?.alertFalls ?? true,
    alertCheckins: saved?.alertCheckins ?? true,
    alertMissedDoses: saved?.alertMissedDoses ?? true,
    alertSilence: saved?.alertSilence ?? false,
  }
}

import { z } from 'zod'
import { emailAddress } from './auth'

export const MAX_COORDINATORS = 3

export const sharedCoordinator = z.object({
  id: z.guid(),
  name: z.string().trim().min(1).max(80),
  /** E.164. */
  phone: z.string().regex(/^\+[1-9]\d{5,14}$/),
  /** Whoever signs in with it is linked. Changing it ends the old link. */
  email: emailAddress.nullable(),
  alertFalls: z.boolean(),
  alertCheckins: z.boolean(),
  alertMissedDoses: z.boolean(),
  alertSilence: z.boolean(),
})
export type SharedCoordinator = z.infer<typeof sharedCoordinator>

/**
 * `PUT /device/coordinators` → `deviceStatus`. The whole list: one that is left out is removed.
 * An empty list also removes the name, the zone and every held alert.
 */
export const coordinatorsRequest = z.object({
  preferredName: z.string().trim().min(1).max(80),
  /** IANA name. Times in texts and in the caregiver view are given in it. */
  timeZone: z.string().min(1).max(64),
  coordinators: z
    .array(sharedCoordinator)
    .max(MAX_COORDINATORS)
    .refine(
      (all) => new Set(all.map(({ id }) => id.toLowerCase())).size === all.length,
      'Ids must differ'
    ),
})
export type CoordinatorsRequest = z.infer<typeof coordinatorsRequest>

/**
 * `DELETE /device/coordinators/{id}/link` ends a link, and `PUT` there allows it again. Both answer
 * `deviceStatus`. A link is only the caregiver view and push: texts go on without one.
 */
export const coordinatorLink = z.object({
  id: z.string(),
  linkedAccountId: z.string().nullable(),
  /** Either side ended it. Signing in does not link again until the client allows it. */
  linkEnded: z.boolean(),
})
export type CoordinatorLink = z.infer<typeof coordinatorLink>

const CHOICE_FOR_KIND = {
  fall: 'alertFalls',
  checkin: 'alertCheckins',
  missed_doses: 'alertMissedDoses',
  silence: 'alertSilence',
} as const
type ChosenKind = keyof typeof CHOICE_FOR_KIND

/** Help and tests cannot be turned off. */
export function takesAlert(
  choices: Record<(typeof CHOICE_FOR_KIND)[ChosenKind], boolean>,
  kind: ChosenKind | 'help' | 'test'
): boolean {
  return kind === 'help' || kind === 'test' || choices[CHOICE_FOR_KIND[kind]]
}

import { z } from 'zod'
import { coordinatorLink } from './coordinators'

const alertKind = z.enum(['fall', 'help', 'checkin', 'missed_doses', 'silence', 'test'])
export type AlertKind = z.infer<typeof alertKind>

/** `sent` means that the gateway took a text or a push. Only `acknowledged` proves it was seen. */
const alertStatus = z.enum(['queued', 'sent', 'failed', 'acknowledged'])
export type AlertStatus = z.infer<typeof alertStatus>

/** Falls and help repeat until someone answers, and have an allowance of their own. */
export function isUrgent(kind: AlertKind): boolean {
  return kind === 'fall' || kind === 'help'
}

/**
 * Made by the device, and unique only to it: a UUID, or one derived such as `silence:2027-01-08`.
 * However often an id is held, posted or both, it is sent once.
 */
const incidentId = z.string().regex(/^[\w:.-]{1,100}$/)

/** What the server's templates need. No route takes the text of a message. */
const alertDetails = z.discriminatedUnion('kind', [
  /** `askedForHelp` if they answered "Are you OK?" with help, and did not just stay silent. */
  z.object({ kind: z.literal('fall'), askedForHelp: z.boolean().optional() }),
  /** `unanswered` for an overheard cry whose "Are you OK?" ran out. */
  z.object({ kind: z.literal('help'), unanswered: z.boolean().optional() }),
  z.object({
    kind: z.literal('checkin'),
    reasons: z
      .array(z.enum(['pain', 'mood', 'mood_drop']))
      .min(1)
      .max(3),
  }),
  /** `oneRound` if the doses were all due at one time. */
  z.object({
    kind: z.literal('missed_doses'),
    count: z.int().min(1).max(9999),
    oneRound: z.boolean(),
  }),
  z.object({ kind: z.literal('silence') }),
  /** "Send a test alert": goes to that coordinator alone, and can be acknowledged like any other. */
  z.object({ kind: z.literal('test'), coordinatorId: z.guid() }),
])
export type AlertDetails = z.infer<typeof alertDetails>

/**
 * `POST /alerts` → `incident`. It goes to each coordinator who takes the kind (`takesAlert`).
 *
 * - If the id is being held, this takes its place and goes now.
 * - If the id has gone already, posted or held, nothing more is sent.
 * - 409 `no_coordinator`: the server knows nobody who takes it, and stored nothing. Sync the
 *   coordinators and post it again.
 * - 429 `rate_limited`: nothing was stored. Keep it queued.
 */
export const alertRequest = z.object({
  id: incidentId,
  /**
   * How long ago it happened, worked out afresh for each try, because a phone's clock may be wrong.
   * From two minutes on, the text is a late notice with the original time.
   */
  ageMs: z.number(),
  details: alertDetails,
})
export type AlertRequest = z.infer<typeof alertRequest>

const heldAlert = z.object({
  id: incidentId,
  kind: z.enum(['fall', 'help', 'missed_doses', 'silence']),
  /** From now until it is due, worked out afresh for each try. Zero or less is due at once. */
  delayMs: z.number().max(2 * 366 * 86_400_000),
  /** For `missed_doses`: they will all have been due at one time. */
  oneRound: z.boolean().optional(),
})
export type HeldAlert = z.infer<typeof heldAlert>

/**
 * `PUT /device/held-alerts` → `heldAlertsResponse`. Files, moves and withdraws in one step.
 * 409 `no_coordinator` if something is to be held and the server has no coordinator at all.
 */
export const heldAlertsRequest = z.object({
  /**
   * Higher on every request, retries included. One that is not higher than the last changes
   * nothing, so a slow filing cannot undo the withdrawal that overtook it.
   */
  revision: z.int().min(1),
  /**
   * All that should now be held. One that is left out is dropped quietly, but for a fall or help,
   * which only `allClear` or `POST /alerts` ends. Keep an alert here until its post is accepted.
   * An id that has gone already cannot be moved: it is ignored, and shows in `incidents`.
   */
  held: z.array(heldAlert).max(100),
  /**
   * Ids for which all turned out well. One still held is dropped and nobody is told. For one that
   * has gone, held or posted, coordinators get one all-clear and the repeats stop. Unknown ids are
   * ignored. This wins over `held`.
   */
  allClear: z.array(incidentId).max(100),
})
export type HeldAlertsRequest = z.infer<typeof heldAlertsRequest>

/** What one coordinator was sent. */
export const alert = z.object({
  id: z.string(),
  clientId: z.string(),
  coordinatorId: z.string(),
  kind: alertKind,
  message: z.string(),
  createdAt: z.iso.datetime(),
  status: alertStatus,
})
export type Alert = z.infer<typeof alert>

/**
 * `retrying` from the gateway's first refusal, and `failed` after a minute of them. The server goes
 * on trying for a day, so `failed` can still become `sent`.
 */
const deliveryStatus = z.enum(['queued', 'retrying', 'sent', 'failed'])
export type DeliveryStatus = z.infer<typeof deliveryStatus>

/** One thing that happened, under the device's id, with an alert for each coordinator. */
export const incident = z.object({
  id: incidentId,
  kind: alertKind,
  /** The best among its alerts: acknowledged, then sent, then queued, then failed. */
  status: alertStatus,
  /** It went because its hold ran out. */
  fromHold: z.boolean(),
  /** How long ago the server raised it. */
  ageMs: z.number(),
  /** The name of the coordinator who acknowledged it. */
  seenBy: z.string().nullable(),
  /** An all-clear has followed it. */
  cleared: z.boolean(),
  /** `push` is null for a coordinator who has not turned it on. */
  alerts: z.array(alert.extend({ sms: deliveryStatus, push: deliveryStatus.nullable() })),
})
export type Incident = z.infer<typeof incident>

/** `GET /device/status`. Cheap enough to ask every few seconds while an alert is unanswered. */
export const deviceStatus = z.object({
  /** If these are not the device's own, the server needs them synced again. */
  coordinators: z.array(coordinatorLink),
  /** The latest 50 of the past seven days, newest first. */
  incidents: z.array(incident),
})
export type DeviceStatus = z.infer<typeof deviceStatus>

/** When not `applied`, send again with a revision above this one. */
export const heldAlertsResponse = deviceStatus.extend({ applied: z.boolean(), revision: z.int() })
export type HeldAlertsResponse = z.infer<typeof heldAlertsResponse>

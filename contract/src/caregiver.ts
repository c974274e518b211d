import { z } from 'zod'
import { alert } from './alerts'

// A client or alert that the caregiver is not linked to gets 403 `not_linked`, whether or not it exists.

/** `DELETE /clients/{id}/link` → 204 ends the link from the caregiver's side. */
const linkedClient = z.object({ id: z.string(), name: z.string(), timeZone: z.string() })
export type LinkedClient = z.infer<typeof linkedClient>

/** `GET /clients`, most urgent first. */
export const clientList = z.object({ clients: z.array(linkedClient) })

/** `POST /alerts/{id}/ack` answers with one. The first to acknowledge does so for everyone. */
export const caregiverAlert = alert.extend({
  /** Earlier than `createdAt` if the client's phone was offline. */
  happenedAt: z.iso.datetime(),
  acknowledged: z.object({ by: z.string(), byYou: z.boolean(), at: z.iso.datetime() }).nullable(),
  clearedAt: z.iso.datetime().nullable(),
})
export type CaregiverAlert = z.infer<typeof caregiverAlert>

/** `GET /alerts`. An alert is open until it is acknowledged or an all-clear follows it. */
export const alertsQuery = z.object({
  status: z.enum(['open', 'closed']).default('open'),
  clientId: z.guid().optional(),
  /** The `next` of the page before. */
  after: z.guid().optional(),
})
export type AlertsQuery = z.infer<typeof alertsQuery>

/** Open alerts come most urgent first and closed ones newest first. */
export const alertList = z.object({ alerts: z.array(caregiverAlert), next: z.string().nullable() })
export type AlertList = z.infer<typeof alertList>

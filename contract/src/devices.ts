import { z } from 'zod'

/**
 * Answers `POST /devices`. Later calls send the token as a bearer; a bad one gets 401
 * `unknown_device`.
 *
 * `DELETE /clients/{clientId}/alerts` → 204 is the whole of Delete everything: it removes all that
 * the server has of the client, this credential included, and tells the coordinators that monitoring
 * has ended. A repeat therefore gets `unknown_device`, which means done: do not register again.
 */
export const deviceCredential = z.object({ clientId: z.uuid(), token: z.string() })
export type DeviceCredential = z.infer<typeof deviceCredential>

/** `GET /health`, with no token. It is 503 when the server cannot reach its database. */
export const health = z.object({ status: z.literal('ok') })

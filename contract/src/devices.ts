import { z } from 'zod'

/** Answers `POST /devices`. Later calls send the token as a bearer; a bad one gets 401 `unknown_device`. */
export const deviceCredential = z.object({ clientId: z.uuid(), token: z.string() })
export type DeviceCredential = z.infer<typeof deviceCredential>

import { z } from 'zod'

/** Reads the environment, from which blank values have been removed. */
export const mailSettings = z.object({})
export type MailSettings = z.output<typeof mailSettings>

import { z } from 'zod'

/** The body of every 4xx and 5xx. `code` is for programs, `message` for people. */
export const errorResponse = z.object({ code: z.string(), message: z.string() })

import { z } from 'zod'

/** Reads the environment, from which blank values have been removed. */
export const assistantSettings = z.object({})
export type AssistantSettings = z.output<typeof assistantSettings>

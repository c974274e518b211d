import { z } from 'zod'

/** One line that must be filled in, with stray spaces tidied. */
export function requiredLine(missing: string, limit: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(tidy)
    .pipe(z.string().min(1, missing).max(limit, tooLong(limit)))
}

/** One line, or null when left empty. */
export function optionalLine(limit: number): z.ZodType<string | null, string> {
  return z.string().transform(tidy).pipe(optionalText(limit))
}

/** Any number of lines, or null when left empty. */
export function optionalText(limit: number): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .max(limit, tooLong(limit))
    .transform((text) => text || null)
}

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').trim()
}

function tooLong(limit: number): string {
  return `Please keep this to ${limit} characters.`
}

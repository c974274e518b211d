import type { Concern } from '@/db/schema/check-ins'
import type { Profile } from '@/db/schema/core'
import { z } from 'zod'
import { optionalText } from './typed-text'

export type Scores = { pain: number; mood: number }

export const MOOD_AVERAGE_DAYS = 3
export const NOTE_LIMIT = 1000

export const checkInForm = z.object({
  pain: z.number().nullable().pipe(z.number('Please choose a number for your pain.')),
  mood: z.number().nullable().pipe(z.number('Please choose your mood.')),
  note: optionalText(NOTE_LIMIT),
})

/** `earlierMoods` are those of the three days before. */
export function concernsOf(
  { pain, mood }: Scores,
  earlierMoods: number[],
  limits: Pick<Profile, 'painThreshold' | 'moodThreshold' | 'moodDropThreshold'>
): Concern[] {
  const concerns: Concern[] = []
  if (pain >= limits.painThreshold) concerns.push('pain')
  if (mood <= limits.moodThreshold) concerns.push('mood')
  if (earlierMoods.length > 0 && average(earlierMoods) - mood >= limits.moodDropThreshold)
    concerns.push('mood_drop')
  return concerns
}

export function moodWord(mood: number): string {
  return MOOD_WORDS[Math.round(mood) - 1]
}

export function describeScores({ pain, mood }: Scores): string {
  return `Pain ${pain} out of 10, and mood ${moodWord(mood)}.`
}

export function average(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

const MOOD_WORDS = ['very low', 'low', 'okay', 'good', 'very good']

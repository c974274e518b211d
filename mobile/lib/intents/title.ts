import { capitalise } from '@/lib/rules/format'
import { lastCorrection } from './corrections'
import { asGiven, type Word } from './normalise'
import {
  AFTER_A_TITLE,
  BEFORE_A_TITLE,
  IN_THE_CALENDAR,
  REPEATING,
  VAGUE_TIME,
} from './phrasings/appointment'
import { without } from './template'

/** "a dentist appointment to my calendar" gives "Dentist". `words` have no day or time in them. */
export function toTitle(text: string, words: Word[] = []): string | undefined {
  const meant = lastCorrection(words)?.after ?? words
  const title = [IN_THE_CALENDAR, REPEATING, VAGUE_TIME, BEFORE_A_TITLE, AFTER_A_TITLE].reduce(
    without,
    meant
  )
  return capitalise(asGiven(text, title).replace(/^(\S+)['’]s$/, '$1')) || undefined
}

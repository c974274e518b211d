import { toWords, type Word } from './normalise'
import {
  AROUND_A_CRY,
  CRY,
  EMERGENCY,
  FIGURE_OF_SPEECH,
  LONG_AGO,
  NOT_MEANT,
  STILL_NOW,
} from './phrasings/emergencies'
import { consistsOf, type Template } from './template'

/**
 * Words addressed to Clementine count wherever the emergency stands in them. Overheard words may
 * be the television, so they count only when the cry is all that was said.
 */
export function isCryForHelp(text: string, how: 'addressed' | 'overheard'): boolean {
  const words = toWords(text.length > 2 * END ? `${text.slice(0, END)} ${text.slice(-END)}` : text)
  if (consistsOf(words, ANY_CRY, AROUND_A_CRY)) return !NO_HELP.test(text)
  return how === 'addressed' && statesEmergency(words)
}

// Of a very long text, the start and the end are read.
const END = 1000
const NO_HELP = /\bno (help|ambulance|police|emergency|fire|bleeding)\W*$/i

const ANY_CRY: Pick<Template, 'match' | 'isIn'> = {
  match: (words) => CRY.match(words) ?? EMERGENCY.match(words),
  isIn: (words) => (CRY.isIn(words) || EMERGENCY.isIn(words)) && !FIGURE_OF_SPEECH.isIn(words),
}

function statesEmergency(words: Word[]): boolean {
  if (!EMERGENCY.isIn(words) || (LONG_AGO.isIn(words) && !STILL_NOW.isIn(words))) return false
  const harmless = FIGURE_OF_SPEECH.findAll(words).flatMap(({ found }) => found)
  return EMERGENCY.findAll(words).some(
    ({ before, found }) => !NOT_MEANT.isIn(before) && !found.some((word) => harmless.includes(word))
  )
}

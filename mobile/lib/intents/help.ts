import { toLine, toWords, wordsBetween, type Word } from './normalise'
import * as said from './phrasings/emergencies'
import * as cue from './phrasings/false-alarms'
import { consistsOf, without, type Template } from './template'

/**
 * Words addressed to Clementine count wherever the emergency stands in them. Overheard words may
 * be the television, so they count only when the cry is all that was said.
 */
export function isCryForHelp(text: string, how: 'addressed' | 'overheard'): boolean {
  const ends = text.length > 2 * END ? `${text.slice(0, END)} ${text.slice(-END)}` : text
  const words = toWords(ends.replace(RULED_OUT, 'nothing'))
  if (consistsOf(withoutRepeats(words), ANY_CRY, said.AROUND_A_CRY)) return true
  return how === 'addressed' && states(said.EMERGENCY, without(words, said.CALLING_OUT))
}

/** Whether the person says that something is wrong, short of an emergency. */
export function soundsUnwell(words: Word[]): boolean {
  return states(said.UNWELL, words) && !cue.LONG_AGO.isIn(words)
}

// Of a very long text, the start and the end are read.
const END = 1000
// Only the comma tells "no chest pain" from "no, chest pain".
const RULED_OUT =
  /(?<!oh |no )\bno (ambulance|police|emergency|fire|bleeding|chest|pains?|falls?|trouble|difficulty)\b/gi
const IN_A_YEAR = /\bin (19\d\d|20[01]\d|nineteen) /

const ANY_CRY: Pick<Template, 'match' | 'isIn'> = {
  match: (words) => said.CRY.match(words) ?? said.EMERGENCY.match(words),
  isIn: (words) =>
    (said.CRY.isIn(words) || said.EMERGENCY.isIn(without(words, said.CALLING_OUT))) &&
    !cue.FIGURE_OF_SPEECH.isIn(words),
}

function states(trouble: Template, words: Word[]): boolean {
  if (!trouble.isIn(words)) return false
  const harmless = cue.FIGURE_OF_SPEECH.findAll(words).flatMap(({ found }) => found)
  const isHistory =
    (cue.LONG_AGO.isIn(words) || IN_A_YEAR.test(toLine(words))) && !cue.STILL_NOW.isIn(words)
  return trouble.findAll(words).some(({ before, found }) => {
    if (found.some((word) => harmless.includes(word))) return false
    if (isHistory && cue.AN_EVENT.isIn(found)) return false
    if (cue.SUPPOSING.isIn(before)) return cue.WONDERING.isIn(before)
    // In "No I'm not, I can't get up", the "not" belongs to the sentence before.
    return cue.OWN_SUBJECT.isIn(found) || !cue.DENYING.isIn(before)
  })
}

// Someone may shout the same few words for a long time.
function withoutRepeats(words: Word[]): Word[] {
  const repeated = /^((?:\S+ ){1,8}?)\1+/.exec(toLine(words))
  return repeated ? wordsBetween(words, repeated[0].length - repeated[1].length, Infinity) : words
}

import { isCryForHelp, soundsUnwell } from './help'
import { toWords, type Word } from './normalise'
import * as said from './phrasings/answers'
import { readScore } from './scores'
import { consistsOf } from './template'
import type { Expecting } from './types'

type Answers = {
  dose: 'taken' | 'skip' | 'snooze'
  send: 'send' | 'cancel'
  fall: 'ok'
  pain: number
  mood: number
  'yes-no': 'yes' | 'no'
  cancel: 'cancel'
  time: never
  text: never
  dictation: never
}

type Answer<E extends Expecting> = Answers[E] | 'help' | null

/** The answer that the whole utterance gives, or null when there is any doubt. */
export function readAnswer<E extends Expecting>(text: string, expecting: E): Answer<E> {
  // A letter may tell of a fall, so in dictation a cry must be the whole utterance.
  if (isCryForHelp(text, expecting === 'dictation' ? 'overheard' : 'addressed')) return 'help'
  if (text.length > LONGEST_ANSWER || NEGATIVE_NUMBER.test(text)) return null
  return readers[expecting](toWords(text), !text.includes('?'))
}

/** The usual answers, for a recogniser to favour or score. `readAnswer` understands each. */
export function answerPhrases(expecting: Expecting): string[] {
  return PHRASES[expecting]
}

const LONGEST_ANSWER = 300
const NEGATIVE_NUMBER = /(^|\s)-\d/
const NUMBERS = 'zero one two three four five six seven eight nine ten'.split(' ')

const PHRASES: Record<Expecting, string[]> = {
  dose: ['taken', "I've taken it", "I've taken them", 'skip', 'snooze', 'remind me later'],
  send: ['send', 'send it', 'cancel', "don't send"],
  fall: ["I'm OK", "I'm fine", "I'm not OK", 'help'],
  pain: NUMBERS,
  mood: NUMBERS.slice(1, 6),
  'yes-no': ['yes', 'yes please', 'no', 'no thank you'],
  cancel: ['cancel', "I'm OK"],
  time: [],
  text: [],
  dictation: [],
}

const readers: { [E in Expecting]: (words: Word[], stated: boolean) => Answer<E> } = {
  dose(words, stated) {
    if (stated && consistsOf(words, said.TAKEN, said.AGREEING)) return 'taken'
    if (stated && consistsOf(words, said.SKIP, said.AGREEING)) return 'skip'
    return consistsOf(words, said.SNOOZE, said.DECLINING) ? 'snooze' : null
  },
  send(words, stated) {
    if (stated && consistsOf(words, said.SEND, said.AGREEING)) return 'send'
    return consistsOf(words, said.DO_NOT_SEND, said.DECLINING) ? 'cancel' : null
  },
  fall(words, stated) {
    if (stated && consistsOf(words, said.UNHURT, said.REASSURING)) return 'ok'
    if (soundsUnwell(words)) return 'help'
    return said.IN_TROUBLE.isIn(words) && !said.NOTHING_WRONG.isIn(words) ? 'help' : null
  },
  pain: (words) => readScore(words, 'pain'),
  mood: (words) => readScore(words, 'mood'),
  'yes-no'(words, stated) {
    if (consistsOf(words, said.NO, said.COURTESY)) return 'no'
    return stated && consistsOf(words, said.YES, said.AGREEING) ? 'yes' : null
  },
  cancel: (words, stated) =>
    stated && consistsOf(words, said.CALL_OFF, said.DECLINING) ? 'cancel' : null,
  time: () => null,
  text: () => null,
  dictation: () => null,
}

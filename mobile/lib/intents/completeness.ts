import { readAnswer } from './answers'
import { isCryForHelp } from './help'
import { LONGEST_REQUEST, toWords, type Word } from './normalise'
import { AWAY, COMMANDS, SCREENS } from './phrasings/app'
import { APPOINTMENTS, MOVE } from './phrasings/appointment'
import { CHECK_INS } from './phrasings/checkin'
import { OPENING } from './phrasings/courtesy'
import { EMAILS } from './phrasings/email'
import * as ending from './phrasings/endings'
import { ABOUT_A_MEDICINE, PLAINLY_MEDICINE } from './phrasings/medicine'
import { MEMORIES } from './phrasings/memory'
import { SEARCH } from './phrasings/search'
import { toRequest, type Request } from './request'
import { readPhrased } from './routes'
import type { Expecting, Intent, WordsContext } from './types'

export type Completeness = 'whole' | 'maybe' | 'unfinished'

/**
 * Whether the person has finished: `whole` can be answered at once, `maybe` after their usual
 * pause, and `unfinished` is worth the longest wait.
 */
export function completeness(
  text: string,
  expecting: Expecting | null,
  context: WordsContext
): Completeness {
  const words = toWords(text.slice(-LONGEST_REQUEST))
  const answer = expecting && readAnswer(text, expecting)
  if (answer === 'help' || (!expecting && isCryForHelp(text, 'addressed'))) {
    return expecting !== 'fall' && ending.MAY_NOT_BE_A_CRY.isIn(words) ? 'maybe' : 'whole'
  }
  if (!words.length || expecting === 'dictation' || HESITATES.test(text.slice(-20)))
    return 'unfinished'
  if (answer !== null) return ending.ANSWER_MAY_TURN.isIn(words) ? 'unfinished' : 'whole'
  if (ending.NEVER_LAST.isIn(words)) return 'unfinished'

  const request = toRequest(text.slice(-LONGEST_REQUEST), words, context)
  const intent = readPhrased(request)
  if (ending.MAY_BE_A_START.match(request.words)) return 'unfinished'
  if (intent) return ofIntent(intent, request)
  if (expecting !== 'time' && ending.SMALL_TALK.match(request.words)) return 'maybe'
  if (ending.SELDOM_LAST.isIn(words)) return 'unfinished'
  if (expecting === 'time') return ofTime(request)
  return expecting !== 'text' && beginsRequest(request.words) ? 'unfinished' : 'maybe'
}

const HESITATES = /(\b(u+[hm]+|e+r+m*|h+m+)\W*|,\s*)$/i

const OPENINGS = [
  ...[
    COMMANDS,
    SCREENS,
    APPOINTMENTS,
    CHECK_INS,
    EMAILS,
    PLAINLY_MEDICINE,
    ABOUT_A_MEDICINE,
    MEMORIES,
  ]
    .flat()
    .map((phrasing) => phrasing.say),
  OPENING,
  AWAY,
  MOVE,
  SEARCH,
]

function beginsRequest(words: Word[]): boolean {
  return ending.CARE_TALK.isIn(words) || OPENINGS.some((phrasing) => phrasing.startsWith(words))
}

function ofTime({ when }: Request): Completeness {
  if (when.date && when.time) return 'whole'
  return when.date || when.time ? 'maybe' : 'unfinished'
}

function ofIntent(intent: Intent, { words, when }: Request): Completeness {
  // A phrasing may end in any word, but the free text in its slot seldom ends in these.
  const ifEnded = (slot: unknown, result: Completeness): Completeness =>
    slot && ending.SELDOM_LAST.isIn(words) ? 'unfinished' : result
  switch (intent.route) {
    case 'appointment': {
      const { action, title } = intent
      if (action === 'cancel') return ifEnded(true, when.date ? 'whole' : 'maybe')
      if (action !== 'add' && action !== 'move')
        return ifEnded(title ?? ending.WANTS_A_DAY.isIn(words), 'whole')
      const isFull = intent.when.date && intent.when.time && (title || action === 'move')
      return isFull ? ifEnded(true, 'whole') : 'unfinished'
    }
    case 'medicine': {
      const { action, medicine } = intent
      // "I took my pills" may go on "except the water pill".
      const mayGoOn = action === 'took' || action === 'skip' ? !medicine : action === 'advice'
      if (action === 'unclear') return 'unfinished'
      return ifEnded(medicine && action !== 'instructions', mayGoOn ? 'maybe' : 'whole')
    }
    case 'email':
      return ifEnded(intent.sender, ending.MAY_NAME_A_SENDER.isIn(words) ? 'maybe' : 'whole')
    case 'checkin':
      return ifEnded(intent.action !== 'report' && words[0].text === 'my', 'whole')
    case 'memory':
      if (intent.action === 'unclear') return 'unfinished'
      return ifEnded(
        intent.content,
        ['remember', 'forget'].includes(intent.action) ? 'maybe' : 'whole'
      )
    case 'app':
      return intent.action === 'away' && !intent.until ? 'unfinished' : 'whole'
    default:
      return ifEnded(true, when.date ? 'whole' : 'maybe')
  }
}

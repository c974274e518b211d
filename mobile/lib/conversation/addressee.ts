import { readAnswer } from '@/lib/intents/answers'
import type { Intent, IntentOf, Route } from '@/lib/intents/types'
import type { Line } from './line'
import { isCountdown, type Question, type Questions } from './questions'
import type { Utterance } from './types'

/** Whether words can be meant for a question. In doubt it is asked again, and nothing is recorded. */
export function isMeantFor(
  question: Question,
  text: string,
  { questions, lastSaid }: { questions: Questions; lastSaid: Line | null }
): 'yes' | 'no' | 'in doubt' {
  const wasSaidLast = !question.standing || lastSaid?.question === question
  if ((questions.isFresh(question) && wasSaidLast) || NAMES_ITS_SUBJECT.test(text)) return 'yes'
  if (isChatQuestion(lastSaid)) return 'no'
  if (!couldAnswerAnything(text, question)) return 'yes'
  const current = questions.current()
  const isLikeliest = current ? current === question : wasSaidLast || question.rank === 'dose'
  return isLikeliest ? 'in doubt' : 'no'
}

/** Whether words that do not answer the question change the subject. */
export function isClearRequest(intent: Intent, utterance: Utterance, question: Question): boolean {
  const { text, via, doubtful } = utterance
  if (doubtful) return false
  // Talk in the room must not draw her away from a countdown.
  if (isCountdown(question) && via === 'asked') return isAction(intent, 'repeat', 'stop-alarm')
  if (intent.route !== 'chat') return !('action' in intent) || intent.action !== 'unclear'
  // Chat is whatever was not understood. It may be a misheard answer, which no model may see.
  if (via === 'asked' || question.rank === 'safety' || text.split(' ').length <= 3) return false
  return ASKS_FOR_TALK.test(text) || (via === 'called' && !PRIVATE.includes(question.route))
}

export function isChatQuestion(line: Line | null): boolean {
  return line?.route === 'chat' && line.script.text().endsWith('?')
}

/** "Did it go?" and "Where is it?" point at something that no model has been told. */
export function asksAboutLastSaid(text: string, line: Line | null): boolean {
  return (line?.route === 'email' || line?.route === 'appointment') && POINTS_BACK.test(text)
}

export function isAction(intent: Intent, ...actions: IntentOf<'app'>['action'][]): boolean {
  return intent.route === 'app' && actions.includes(intent.action)
}

const PRIVATE: Route[] = ['medicine', 'checkin', 'email']
const NAMES_ITS_SUBJECT =
  /\b(take|taken|took|pills?|tablets?|medicines?|skip|snooze|later|pain|send|cancel|stop)\b/i
const POINTS_BACK =
  /^\W*((did|has|was) (it|that) (go|gone|(been )?(sent|saved))|(where|when)( is| was|['’]s) (it|that))\W*$/i
const ASKS_FOR_TALK =
  /^\W*(please |(can|could|will|would) you )*(tell me|sing|let['’]?s|who|why|how|what|where|when|do you)\b/i

// "I've had it" and "done" are as good for lunch as for a dose.
function couldAnswerAnything(text: string, { expect: { kind } }: Question): boolean {
  if (kind === 'dictation') return false
  if (kind === 'dose' && readAnswer(text, kind) === 'taken') return true
  return readAnswer(text, 'yes-no') !== null || readAnswer(text, 'fall') === 'ok'
}

import { notePresence } from '@/lib/care/alerts/presence'
import type { Care } from '@/lib/care/context'
import { recordMessage } from '@/lib/care/messages'
import { understand } from '@/lib/intents'
import { readAnswer } from '@/lib/intents/answers'
import { isCryForHelp } from '@/lib/intents/help'
import type { Intent, IntentOf, Route } from '@/lib/intents/types'
import { replyTo } from '@/lib/replies'
import { replyToOverheardCry } from '@/lib/replies/help/overheard'
import type { Reply, Turn } from '@/lib/replies/types'
import type { Line, Remark } from './line'
import { isCountdown, type Question, type Questions } from './questions'
import { quietly } from './quietly'
import type { SpeechQueue } from './speech-queue'
import type { Utterance } from './types'
import { knownMedicines, wordsContext } from './words-context'

/** What the conversation so far leaves for the next turn. */
export type Thread = {
  questions: Questions
  queue: SpeechQueue
  lastSaid: Line | null
  undo: { run: () => Promise<Reply>; route: Route } | null
}

/** Decides whom the words are for, and gets their reply. Null means that they are let pass. */
export async function respond(
  care: Care,
  thread: Thread,
  utterance: Utterance,
  signal: AbortSignal
): Promise<Remark | null> {
  const turn = { text: utterance.text, messageId: care.newId(), signal }
  const exchange = { care, thread, utterance, turn }
  const open = thread.questions.open()
  const crying = isCry(utterance, thread.questions)

  for (const question of open.filter(isCountdown)) {
    // A cry must still get through when the question's own handler fails.
    const answer = (): Promise<Remark | null> => offer(exchange, question)
    const remark = await (crying ? quietly(answer) : answer())
    if (remark) return remark
  }
  if (utterance.via === 'overheard')
    return { ...(await replyToOverheardCry(care)), route: 'help', rank: 'safety' }
  if (crying) return request(exchange, { route: 'help' })

  const intent = understand(utterance.text, wordsContext(care, await knownMedicines(care)))
  for (const question of open.filter((each) => !isCountdown(each))) {
    if (question.expect.kind === 'text' && isAction(intent, 'repeat')) break
    if (!thread.questions.isFresh(question) && isBareYesOrNo(utterance.text, question))
      return askAgain(exchange, question)
    const remark = await offer(exchange, question)
    if (remark) return remark
  }
  const current = thread.questions.current()
  if (!current || isClearRequest(intent, utterance, current)) return request(exchange, intent)
  // News of the alert has come since, so the countdown may be over and must not be asked again.
  if (isCountdown(current) && thread.lastSaid?.question?.expect !== current.expect)
    return utterance.via === 'asked' ? null : request(exchange, intent)
  return askAgain(exchange, current)
}

/** Whether these words may raise or stop an alert, so that nothing may abort their turn. */
export function isUrgent(utterance: Utterance, questions: Questions): boolean {
  return isCry(utterance, questions) || questions.open().some(isCountdown)
}

type Exchange = { care: Care; thread: Thread; utterance: Utterance; turn: Turn }

const MOST_MISSES = 2
const NAMES_ITS_SUBJECT = /\b(take|taken|took|skip|snooze|later|send|cancel|stop)\b/i

async function offer(exchange: Exchange, question: Question): Promise<Remark | null> {
  if (exchange.utterance.doubtful) return null
  const { questions, queue } = exchange.thread
  const current = questions.current()
  const reply = await question.expect.answer(exchange.turn)
  if (!reply) return null
  if (questions.current() === current) questions.moveOn()
  queue.drop((line) => line.question === question)
  await keep(exchange, question.route)
  return { ...reply, route: question.route, rank: question.rank }
}

async function askAgain(exchange: Exchange, question: Question): Promise<Remark | null> {
  const { route, rank, key, expect } = question
  if (exchange.utterance.via !== 'asked') await keep(exchange, route)
  else if (++question.misses > MOST_MISSES) return null
  exchange.thread.queue.drop((line) => line.question === question)
  return { say: expect.again, route, rank, key, question }
}

async function request(exchange: Exchange, intent: Intent): Promise<Remark> {
  const { care, thread, turn } = exchange
  const { questions, lastSaid, undo } = thread
  const rank = intent.route === 'help' ? 'safety' : 'other'
  const plain = (say: string): Remark => ({ say, route: 'app', rank })
  const question = questions.open().find((each) => each === lastSaid?.question)
  const wasAsking = questions.current() !== null
  questions.moveOn()
  thread.queue.drop((line) => !line.unasked && line.rank !== 'safety')
  await keep(exchange, intent.route)

  if (isAction(intent, 'repeat')) {
    if (!lastSaid) return plain('I have nothing to repeat just now.')
    // Not under its first route: a memory deleted since must not find its way back to a model.
    return { ...plain(lastSaid.script.text()), question }
  }
  if (isAction(intent, 'undo')) {
    if (!undo) return plain('There is nothing to undo.')
    const reply = await undo.run()
    thread.undo = null
    return { ...reply, route: undo.route, rank }
  }
  if (isAction(intent, 'stop')) {
    thread.queue.drop((line) => line.started)
    return plain(wasAsking ? 'All right.' : '')
  }
  return { ...(await replyTo(care, intent, turn)), route: intent.route, rank }
}

async function keep({ care, utterance, turn }: Exchange, route: Route): Promise<void> {
  if (utterance.via === 'overheard') return
  void quietly(() => notePresence(care))
  await quietly(() =>
    recordMessage(care, { id: turn.messageId, role: 'user', text: turn.text, route })
  )
}

function isCry({ text, via }: Utterance, questions: Questions): boolean {
  const dictating = questions.current()?.expect.kind === 'dictation'
  return via === 'overheard' || isCryForHelp(text, dictating ? 'overheard' : 'addressed')
}

function isBareYesOrNo(text: string, { expect }: Question): boolean {
  if (expect.kind === 'dictation' || NAMES_ITS_SUBJECT.test(text)) return false
  return readAnswer(text, 'yes-no') !== null
}

// Chat is whatever was not understood, so it takes a call and a sentence to change the subject.
function isClearRequest(intent: Intent, utterance: Utterance, question: Question): boolean {
  if (utterance.doubtful) return false
  // Talk in the room must not draw her away from a countdown.
  if (isCountdown(question) && utterance.via === 'asked')
    return isAction(intent, 'repeat', 'stop-alarm')
  if (intent.route !== 'chat') return !('action' in intent) || intent.action !== 'unclear'
  return (
    utterance.via === 'called' && question.rank !== 'safety' && utterance.text.split(' ').length > 3
  )
}

function isAction(intent: Intent, ...actions: IntentOf<'app'>['action'][]): boolean {
  return intent.route === 'app' && actions.includes(intent.action)
}

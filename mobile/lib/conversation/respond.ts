import { isCountingDown } from '@/lib/care/alerts/countdown'
import { notePresence } from '@/lib/care/alerts/presence'
import type { Care } from '@/lib/care/context'
import { recordMessage } from '@/lib/care/messages'
import { understand } from '@/lib/intents'
import { isCryForHelp } from '@/lib/intents/help'
import type { Intent, Route } from '@/lib/intents/types'
import { replyTo } from '@/lib/replies'
import { replyInEmergency } from '@/lib/replies/help/aftermath'
import { replyToCallRequest } from '@/lib/replies/help/call-request'
import { replyToOverheardCry } from '@/lib/replies/help/overheard'
import { replyToDenial } from '@/lib/replies/medicine/denial'
import { readLateDoseAnswer } from '@/lib/replies/medicine/late-answer'
import type { Reply, Turn } from '@/lib/replies/types'
import { MINUTE } from '@/lib/rules/local-time'
import {
  asksAboutLastSaid,
  isAction,
  isChatQuestion,
  isClearRequest,
  isMeantFor,
} from './addressee'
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
  undo: { run: () => Promise<Reply>; route: Route; at: Date } | null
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
  const countdown = open.find((each) => isCountdown(each) && each.expect.again)
  // Nothing else is taken up until it has been answered or has run out.
  if (countdown && !isAction(intent, 'repeat', 'stop-alarm') && (await isCountingDown(care)))
    return askAgain(exchange, countdown)

  for (const question of open.filter((each) => !isCountdown(each))) {
    if (question.expect.kind === 'text' && isAction(intent, 'repeat', 'stop')) break
    const meant = isMeantFor(question, utterance.text, thread)
    if (meant === 'in doubt') return askAgain(exchange, question)
    const remark = meant === 'yes' && (await offer(exchange, question))
    if (remark) return remark
  }
  return takeUp(exchange, intent)
}

/** Whether these words may raise or stop an alert, so that nothing may abort their turn. */
export function isUrgent(utterance: Utterance, questions: Questions): boolean {
  return isCry(utterance, questions) || questions.open().some(isCountdown)
}

type Exchange = { care: Care; thread: Thread; utterance: Utterance; turn: Turn }

const MOST_MISSES = 2
const UNDO_MS = 10 * MINUTE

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

/** Words that answer no open question may be about an alert, a misheard answer, or a request. */
async function takeUp(exchange: Exchange, intent: Intent): Promise<Remark | null> {
  const { care, thread, utterance } = exchange
  const current = thread.questions.current()
  const unanswered = current && !isClearRequest(intent, utterance, current) ? current : null
  if (unanswered && isCountdown(unanswered)) {
    const { expect } = unanswered
    // If news of the alert has come since, the countdown is over and must not be asked again.
    if (expect.again && thread.lastSaid?.question?.expect === expect)
      return askAgain(exchange, unanswered)
    if (utterance.via === 'asked') return null
  }

  const urgent = await replyAboutHelp(exchange, intent, current)
  if (urgent) return turnTo(exchange, { ...urgent, route: 'help', rank: 'safety' })
  const denial = await replyToDenial(care, utterance.text, thread.lastSaid?.route === 'medicine')
  if (denial) return turnTo(exchange, { ...denial, route: 'medicine', rank: 'dose' })

  if (unanswered && !isCountdown(unanswered)) return askAgain(exchange, unanswered)
  if (intent.route === 'chat' && isChatQuestion(thread.lastSaid)) return request(exchange, intent)
  if (intent.route === 'chat' && asksAboutLastSaid(utterance.text, thread.lastSaid))
    return request(exchange, { route: 'app', action: 'repeat' })
  return request(exchange, (await readLateDoseAnswer(care, intent, utterance.text)) ?? intent)
}

async function turnTo(exchange: Exchange, remark: Remark): Promise<Remark> {
  exchange.thread.questions.moveOn()
  await keep(exchange, remark.route)
  return remark
}

async function replyAboutHelp(
  { care, utterance: { text, doubtful } }: Exchange,
  intent: Intent,
  current: Question | null
): Promise<Reply | null> {
  if (isAction(intent, 'stop-alarm')) return null
  const inDoubt = Boolean(doubtful) || (current !== null && current.route !== 'help')
  return (
    (await replyInEmergency(care, intent, text, inDoubt)) ?? replyToCallRequest(care, intent, text)
  )
}

async function request(exchange: Exchange, intent: Intent): Promise<Remark> {
  const { care, thread, turn } = exchange
  const { questions, lastSaid, undo } = thread
  const rank = intent.route === 'help' || isAction(intent, 'unwell') ? 'safety' : 'other'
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
    if (Math.abs(+care.now() - +undo.at) > UNDO_MS)
      return plain("The last change was too long ago to undo, so I haven't changed anything.")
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

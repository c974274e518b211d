import type { Remark } from './line'
import { lifetimeOf, type Question, type Questions } from './questions'
import { quietly } from './quietly'
import type { Later } from './types'

/** The time in which words need no wake phrase: after a call, or after a question. */
export type Waiting = {
  now(): Wait | null
  /** After a tap or the wake phrase. */
  forRequest(): void
  /** This question's speech has ended, so it is owed a wait. */
  owe(question: Question | null): void
  owed(): Question | null
  forAnswer(question: Question): void
  /** Only other talk is being heard, which is as good as silence. */
  cutShort(): void
  /** Something else has the floor. An answer that is owed a wait still gets it afterwards. */
  suspend(): void
}

type Wait = { called: boolean; question: Question | null }

type WaitingHooks = {
  questions: Questions
  /** Whether words may still be on their way. */
  isBusy(): boolean
  /** Whether an answer would be typed, which takes much longer. */
  isTyping(): boolean
  onOver(remark: Remark | null): void
}

export function createWaiting(later: Later, hooks: WaitingHooks): Waiting {
  const { questions } = hooks
  let wait: Wait | null = null
  let owed: Question | null = null
  let resumed = false
  let callOff = (): void => {}
  let callOffGivingUp = (): void => {}

  function begin(next: Wait, ms: number): void {
    callOff()
    wait = next
    callOff = later(ms, () => (hooks.isBusy() ? begin(next, RECHECK_MS) : void runOut(next)))
  }

  async function runOut(mine: Wait): Promise<void> {
    const question = owed === questions.current() ? owed : null
    owed = null
    let remark: Remark | null = null
    if (question && question.rank !== 'safety' && hooks.isTyping()) giveUpLater(question)
    else if (question) remark = await giveUp(question)
    if (wait === mine) wait = null
    hooks.onOver(remark)
  }

  function giveUpLater(question: Question): void {
    callOffGivingUp = later(lifetimeOf(question) - waitOf(question) - MARGIN_MS, () => {
      if (questions.current() === question) void giveUp(question).then(hooks.onOver)
    })
  }

  async function giveUp(question: Question): Promise<Remark | null> {
    const { route, rank, key, expect } = question
    const reply = await quietly(() => expect.onSilence?.())
    const stillOpen = questions.current() === question
    if (stillOpen && (reply || rank === 'safety')) questions.moveOn()
    if (!reply || (reply.expect && !stillOpen)) return null
    return { ...reply, route, rank, key: reply.expect && key }
  }

  return {
    now: () => wait,
    forRequest: () => begin({ called: true, question: questions.current() }, USUAL_WAIT_MS),
    forAnswer(question) {
      begin(
        { called: false, question },
        Math.min(waitOf(question), resumed ? USUAL_WAIT_MS : Infinity)
      )
      resumed = true
    },
    owe(question) {
      callOffGivingUp()
      owed = question
      resumed = false
    },
    owed: () => (owed === questions.current() ? owed : null),
    cutShort: () => begin({ called: false, question: owed }, 0),
    suspend() {
      callOff()
      wait = null
    },
  }
}

const USUAL_WAIT_MS = 8000
const RECHECK_MS = 500
const MARGIN_MS = 5000

function waitOf({ expect }: Question): number {
  return expect.waitMs ?? USUAL_WAIT_MS
}

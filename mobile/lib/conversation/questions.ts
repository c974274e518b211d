import type { Route } from '@/lib/intents/types'
import { ranks, type Expectation, type Rank } from '@/lib/replies/types'
import { MINUTE } from '@/lib/rules/local-time'

export type Question = {
  expect: Expectation
  route: Route
  rank: Rank
  /** Of the announcement that it is withdrawn with. */
  key?: string
  standing?: boolean
  /** How often talk that was no answer has been heard since it was first asked. */
  misses: number
}

export type Questions = {
  ask(question: Question): void
  /** Its speech has ended, so its time starts afresh. */
  asked(question: Question): void
  /** The question last asked, unless the conversation has moved on. */
  current(): Question | null
  /** All that can be answered, in the order in which they see the words. */
  open(): Question[]
  /** Whether a bare "yes" can only be meant for this one. */
  isFresh(question: Question): boolean
  moveOn(): void
  withdraw(key: string): void
}

export function createQuestions(now: () => Date): Questions {
  const standing = new Map<string, Question>()
  let latest: { question: Question; askedAt: number; contested: boolean } | null = null

  const age = (): number => (latest ? Math.abs(now().getTime() - latest.askedAt) : 0)
  const current = (): Question | null =>
    latest && age() < lifetimeOf(latest.question) ? latest.question : null

  return {
    current,
    ask(question) {
      const displaced = current()
      const contested =
        displaced !== null && !displaced.standing && displaced.route !== question.route
      latest = { question, askedAt: now().getTime(), contested }
      if (question.standing && question.key) standing.set(question.key, question)
    },
    asked(question) {
      if (latest?.question === question) latest.askedAt = now().getTime()
    },
    open() {
      const first = current()
      // A follow-up stands in for its prompt: "7" to "And your mood?" is not a pain score.
      const others = [...standing.values()]
        .filter((each) => each.route !== first?.route || (each !== first && isCountdown(each)))
        .sort((a, b) => ranks.indexOf(a.rank) - ranks.indexOf(b.rank))
      return first ? [first, ...others] : others
    },
    isFresh: (question) => current() === question && !latest?.contested && age() < FRESH_MS,
    moveOn() {
      latest = null
    },
    withdraw(key) {
      standing.delete(key)
      if (latest?.question.key === key) latest = null
    },
  }
}

/** An alert goes out unless it is answered. */
export function isCountdown({ expect }: Pick<Question, 'expect'>): boolean {
  return expect.kind === 'fall' || expect.kind === 'cancel'
}

/** Writing a message takes a slow typist a while. */
export function lifetimeOf({ expect }: Question): number {
  return expect.kind === 'dictation' || expect.kind === 'send' ? 10 * MINUTE : FRESH_MS
}

const FRESH_MS = 2 * MINUTE

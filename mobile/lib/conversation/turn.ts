import type { Care } from '@/lib/care/context'
import type { Rank } from '@/lib/replies/types'
import { lineOf, type Line, type Remark } from './line'
import { logFailure } from './quietly'
import { isUrgent, respond, type Thread } from './respond'
import type { Later, Utterance } from './types'

export type RunningTurn = {
  rank: Rank
  /** Resolves once the reply's first sentence is known. Null when there is nothing to say. */
  line: Promise<Line | null>
  /** Does nothing to a turn that may raise or stop an alert. */
  abort(): void
}

export function runTurn(
  care: Care,
  later: Later,
  thread: Thread,
  utterance: Utterance
): RunningTurn {
  const rank = isUrgent(utterance, thread.questions) ? 'safety' : 'other'
  const controller = new AbortController()
  const apology: Remark = { say: rank === 'safety' ? URGENT_APOLOGY : APOLOGY, route: 'app', rank }

  async function think(): Promise<Line | null> {
    const { signal } = controller
    const remark = await respond(care, thread, utterance, signal).catch((error: unknown) => {
      if (!signal.aborted) logFailure(error)
      return apology
    })
    if (!remark) return null
    if (remark.undo) thread.undo = { run: remark.undo, route: remark.route, at: care.now() }
    // After a check-in, "undo" is not about the dose before it, which might then be taken twice.
    else if (remark.route !== 'app' && remark.route !== thread.undo?.route) thread.undo = null
    const line = lineOf(care, remark, signal)
    // A write that went through is confirmed, even if the person has moved on.
    const wanted = (): boolean => !signal.aborted || remark.undo !== undefined
    await line.script.sentence(0)
    if (wanted()) {
      const stored = line.store()
      if (typeof remark.say === 'string') await stored
    }
    if (wanted()) return line
    line.settle('interrupted')
    return null
  }

  const line = new Promise<Line | null>((resolve) => {
    const callOff = later(LONGEST_THOUGHT_MS, () => {
      resolve(controller.signal.aborted ? null : lineOf(care, apology))
      controller.abort()
    })
    void think().then(resolve).finally(callOff)
  })
  return { rank, line, abort: () => rank !== 'safety' && controller.abort() }
}

const LONGEST_THOUGHT_MS = 60_000
const APOLOGY = "Sorry, something went wrong and I couldn't do that. Please try again."
const URGENT_APOLOGY =
  'Sorry, something went wrong. If you need someone, please phone them or the emergency number now.'

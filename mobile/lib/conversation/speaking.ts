import type { Care } from '@/lib/care/context'
import { isReminder, type Line } from './line'
import { isCountdown } from './questions'
import { readAloud } from './read-aloud'
import type { SpeechQueue } from './speech-queue'
import type { Later } from './types'

/** The line being spoken, and what becomes of it when it is cut short. */
export type Speaking = {
  now(): Line | null
  begin(line: Line): void
  /** For good. */
  cut(): void
  /** For the person, who hears a reminder once more afterwards. */
  giveWayToPerson(): void
  /** For a more urgent line, or because the app has left the screen. */
  giveWayTo(line: Line | null): void
}

type SpeakingHooks = {
  queue: SpeechQueue
  /** Null when her voice has stopped. */
  onSentence(line: Line, sentence: string | null): void
  onFinished(line: Line): void
}

export function createSpeaking(care: Care, later: Later, hooks: SpeakingHooks): Speaking {
  let current: { line: Line; controller: AbortController } | null = null

  function silence(): Line | null {
    if (!current) return null
    const { line, controller } = current
    current = null
    controller.abort()
    hooks.onSentence(line, null)
    return line
  }

  async function begin(line: Line): Promise<void> {
    const controller = new AbortController()
    const chime = isReminder(line) && line.rank !== 'safety'
    current = { line, controller }
    await readAloud(care, later, {
      script: line.script,
      chime,
      signal: controller.signal,
      onSentence: (sentence) => hooks.onSentence(line, sentence),
    })
    if (controller.signal.aborted) return
    silence()
    line.settle('finished')
    hooks.onFinished(line)
  }

  return {
    now: () => current?.line ?? null,
    begin: (line) => void begin(line),
    cut: () => silence()?.settle('interrupted'),
    giveWayToPerson() {
      const line = silence()
      if (!line) return
      if (!isReminder(line) || startsCountdown(line) || line.postponed)
        return line.settle('interrupted')
      hooks.queue.putBack(Object.assign(line, { postponed: true }))
    },
    giveWayTo(next) {
      const line = silence()
      if (!line) return
      const stillMatters = isReminder(line) || (next !== null && !startsCountdown(next))
      if (stillMatters && !startsCountdown(line) && !line.filler) hooks.queue.putBack(line)
      else line.settle('interrupted')
    },
  }
}

// Its time starts when its speech ends, so saying it again would hold an alert back.
function startsCountdown(line: Line): boolean {
  return line.question !== undefined && isCountdown(line.question)
}

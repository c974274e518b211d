import { understand } from '@/lib/intents'
import { answerPhrases, readAnswer } from '@/lib/intents/answers'
import type { Expecting, WordsContext } from '@/lib/intents/types'
import { CRIES, type ExpectedAnswer, type Speech } from '@/lib/ports/voice'
import { wordsOf } from './own-voice'

export function expectedAnswers(kind: Expecting = 'text', more: string[] = []): ExpectedAnswer[] {
  const answers = [...answerPhrases(kind), ...more].map((phrase) => ({
    phrase,
    meaning: String(readAnswer(phrase, kind) ?? phrase),
  }))
  return answers.length > 0 ? answers : CRIES.map((phrase) => ({ phrase, meaning: 'help' }))
}

export type Heard = {
  text: string
  doubtful?: boolean
  /** Taken from the sound against the transcript, so it may be the start of something else. */
  guessed?: boolean
}

/** Weighs the transcript against the expected answer that the sound was most like. */
export function weighAnswer(
  { text, resembles }: Pick<Speech, 'text' | 'resembles'>,
  kind: Expecting,
  context: () => WordsContext
): Heard {
  if (!resembles) return { text }
  const written = readAnswer(text, kind)
  const sounded = readAnswer(resembles.phrase, kind)
  const onScale = typeof sounded === 'number'
  if (written === 'help') return { text }
  if (written !== null) {
    // A word such as "poor" keeps its own meaning, unless it surely sounded like "four".
    const contradicted = resembles.match === 'sure' && written !== sounded
    const listed = expectedAnswers(kind).some(({ phrase, meaning }) =>
      [phrase, meaning].some((form) => wordsOf(form).join() === wordsOf(text).join())
    )
    return {
      text,
      doubtful: contradicted || (listed && (resembles.match === 'tied' || written !== sounded)),
    }
  }
  // A number is said back and can be changed, so the likeliest will do. "Taken" has to be sure.
  const enough = resembles.match === 'sure' || (resembles.match === 'likely' && onScale)
  if (!enough || NEGATION.test(text) || isRequest(text, context())) return { text }
  if (!onScale && text.includes('?')) return { text }
  return { text: resembles.phrase, guessed: true }
}

const NEGATION = /\b(no|not|knot|never|none|nothing|nope|cannot)\b|n['’]t\b/i

function isRequest(text: string, context: WordsContext): boolean {
  const intent = understand(text, context)
  return 'action' in intent && intent.action !== 'unclear'
}

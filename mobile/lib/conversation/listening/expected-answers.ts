import { answerPhrases, readAnswer } from '@/lib/intents/answers'
import type { Expecting } from '@/lib/intents/types'
import type { ExpectedAnswer } from '@/lib/ports/voice'

export function expectedAnswers(kind: Expecting, more: string[] = []): ExpectedAnswer[] {
  return [...answerPhrases(kind), ...more].map((phrase) => ({
    phrase,
    meaning: String(readAnswer(phrase, kind) ?? phrase),
  }))
}

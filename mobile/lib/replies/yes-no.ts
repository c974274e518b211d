import { readAnswer } from '@/lib/intents/answers'
import type { Reply } from './types'

/** `otherwise` sees words that are neither, such as a correction. */
export function askYesNo(
  question: string,
  yes: () => Reply | Promise<Reply>,
  no: () => Reply | Promise<Reply>,
  otherwise?: (text: string) => Reply | null | Promise<Reply | null>
): Reply {
  return {
    say: question,
    expect: {
      kind: 'yes-no',
      again: `${question} Please say yes or no.`,
      async answer({ text }) {
        const answer = readAnswer(text, 'yes-no')
        if (answer === 'yes') return yes()
        return answer === 'no' ? no() : (otherwise?.(text) ?? null)
      },
    },
  }
}

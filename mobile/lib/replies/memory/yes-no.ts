import { readAnswer } from '@/lib/intents/answers'
import type { Reply } from '../types'

export function askYesNo(
  question: string,
  yes: () => Promise<Reply>,
  no: () => Promise<Reply>
): Reply {
  return {
    say: question,
    expect: {
      kind: 'yes-no',
      again: `${question} Please say yes or no.`,
      async answer({ text }) {
        const answer = readAnswer(text, 'yes-no')
        if (answer === 'yes') return yes()
        return answer === 'no' ? no() : null
      },
    },
  }
}

import type { Reply } from '@/lib/replies/types'
import { splitSentences } from '@clementine/contract/sentences'
import { logFailure } from './quietly'

/** The words of a reply, which may still be arriving, and can be read more than once. */
export type Script = {
  /** Waits for that sentence. Null when there are no more. */
  sentence(index: number): Promise<string | null>
  /** All that has arrived. */
  text(): string
  ended: Promise<void>
}

export function scriptOf(say: Reply['say'], signal?: AbortSignal): Script {
  if (typeof say !== 'string') return collect(say, signal)
  const sentences = splitSentences(say)
  return {
    sentence: async (index) => sentences[index] ?? null,
    text: () => say.trim(),
    ended: Promise.resolve(),
  }
}

function collect(stream: AsyncIterable<string>, signal?: AbortSignal): Script {
  const sentences: string[] = []
  const waiting: (() => void)[] = []
  const wake = (): void => waiting.splice(0).forEach((resume) => resume())
  let complete = false

  async function drain(): Promise<void> {
    try {
      for await (const sentence of stream) {
        if (signal?.aborted) break
        sentences.push(...splitSentences(sentence))
        wake()
      }
    } catch (error) {
      if (!signal?.aborted) {
        logFailure(error)
        sentences.push("Sorry, I couldn't finish that answer.")
      }
    }
    complete = true
    wake()
  }

  return {
    async sentence(index) {
      while (index >= sentences.length && !complete)
        await new Promise<void>((resume) => waiting.push(resume))
      return sentences[index] ?? null
    },
    text: () => sentences.join(' '),
    ended: drain(),
  }
}

/** Whole sentences, in order. "2.5 mg", "Dr. Lee" and "8 a.m. tomorrow" are left in one piece. */
export function splitSentences(text: string): string[] {
  const { sentences, rest } = takeSentences(text)
  return rest.trim() ? [...sentences, rest.trim()] : sentences
}

/** The same sentences from text that arrives in pieces, each as soon as its end is certain. */
export async function* streamSentences(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let pending = ''
  for await (const piece of pieces) {
    const { sentences, rest } = takeSentences(pending + piece)
    pending = rest
    yield* sentences
  }
  yield* splitSentences(pending)
}

const POSSIBLE_END = /[.!?…]["'”’)\]]{0,3}[^\S\n]+(?=\S)|\n/g
const TITLE = /(?:^|[\s("“])(?:dr|mr|mrs|ms|mx|prof|rev|st|mt|vs|approx|e\.g|i\.e)$/i
const INITIAL = /(?:^|[\s.])[A-HJ-Z]$/
const BEFORE_NUMBER = /(?:^|\s)(?:no|tel|ext|apt|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)$/i
const LIST_NUMBER = /^\s*\d{1,2}$/

function takeSentences(text: string): { sentences: string[]; rest: string } {
  const sentences: string[] = []
  let start = 0
  for (const { 0: mark, index } of text.matchAll(POSSIBLE_END)) {
    const end = index + mark.length
    if (!endsSentence(text.slice(Math.max(start, index - 12), index), mark, text[end])) continue
    sentences.push(text.slice(start, end).trim())
    start = end
  }
  return { sentences: sentences.filter(Boolean), rest: text.slice(start) }
}

function endsSentence(before: string, mark: string, next: string): boolean {
  if (mark === '\n') return true
  if (/[a-z]/.test(next)) return false
  if (!/^\.\s/.test(mark)) return true
  if (/\d/.test(next) && BEFORE_NUMBER.test(before)) return false
  return !TITLE.test(before) && !INITIAL.test(before) && !LIST_NUMBER.test(before)
}

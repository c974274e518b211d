import { splitSentences, streamSentences } from '@clementine/contract/sentences'

/** Whole sentences with nothing in them that is only for the eye. */
export async function* speakableSentences(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const written of streamSentences(endingFirstSentenceEarly(pieces))) {
    // Markup can hide the end of a sentence, as in "**Hello.** Good morning".
    for (const sentence of splitSentences(withoutMarkup(written))) {
      if (/[\p{L}\p{N}]/u.test(sentence)) yield sentence.replace(/[\p{L}\p{N}]$/u, '$&.')
    }
  }
}

// The splitter waits for the next word to be sure, which delays the start of speech by a token.
async function* endingFirstSentenceEarly(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  let text = ''
  for await (const piece of pieces) {
    text += piece
    const whole =
      ONE_PLAIN_SENTENCE.test(text) &&
      !MAY_START_SITE.test(text) &&
      splitSentences(`${text} Next`).length === 2
    yield whole ? `${piece}\n` : piece
  }
}

const ONE_PLAIN_SENTENCE = /^[\p{L}\p{N}\s,'’-]*\p{L}{2}[.!?]$/u
const MAY_START_SITE = /\b(?:www|(?:to|from|at|on|by|says|see|try|visit) \S+)\.$/i

function withoutMarkup(text: string): string {
  return text
    .replace(/!?\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/(?: (?:at|on|from))? ?[(<]?\b(?:https?:\/\/|www\.)\S*[^\s.,!?]/gi, '')
    .replace(/<\/?[a-z][^<>]*>|\[\d+(?:, ?\d+)*\]|```\w*/gi, '')
    .replace(/^\s*(?:#+|>|[-+*•]|\d{1,2}[.)])\s+/, '')
    .replace(/(?<=\d) ?\* ?(?=\d)/g, ' times ')
    .replace(
      /[*`~]|[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]|\uFE0F|\u200D/gu,
      ''
    )
    .replace(/[_|\s]+/g, ' ')
    .replace(/ (?=[.,!?](?: |$))/g, '')
    .replace(/[‘’]/g, "'")
}

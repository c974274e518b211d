import { splitSentences, streamSentences } from '@clementine/contract/sentences'

/** Whole sentences with nothing in them that is only for the eye. */
export async function* speakableSentences(pieces: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const written of streamSentences(pieces)) {
    // Markup can hide the end of a sentence, as in "**Hello.** Good morning".
    for (const sentence of splitSentences(withoutMarkup(written))) {
      if (/[\p{L}\p{N}]/u.test(sentence)) yield sentence.replace(/[\p{L}\p{N}]$/u, '$&.')
    }
  }
}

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

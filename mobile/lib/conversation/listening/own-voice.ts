import { distance } from 'fastest-levenshtein'

export function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/\bokay\b/g, 'ok')
  return plain.match(/[a-z0-9']+/g) ?? []
}

/** The heard words that Clementine did not say herself. */
export function withoutOwnWords(heard: string, own: string): string {
  const said = wordsOf(own)
  return wordsOf(heard)
    .filter((word) => !said.some((other) => isAlike(word, other)))
    .join(' ')
}

/** What was heard after her closing words, or null when they cannot be found. */
export function afterOwnWords(heard: string, own: string): string | null {
  const words = wordsOf(heard)
  const closing = wordsOf(own).slice(-2)
  for (let at = words.length - closing.length; at >= 0; at--)
    if (closing.every((word, offset) => isAlike(words[at + offset], word)))
      return words.slice(at + closing.length).join(' ')
  return null
}

function isAlike(heard: string, said: string): boolean {
  return distance(heard, said) <= Math.floor(Math.min(heard.length, said.length) / 4)
}

import { doubleMetaphone } from 'double-metaphone'
import { distance } from 'fastest-levenshtein'

/** What follows the last "Hey Clementine", or null when it was not said. */
export function afterWakePhrase(text: string): string | null {
  const words = [...text.matchAll(/[a-z'’]+/gi)]
  for (let at = words.length - 2; at >= 0; at--) {
    if (!GREETING.test(words[at][0])) continue
    // A recogniser may write the name as two or three words.
    const name = [1, 2, 3]
      .map((count) => words.slice(at + 1, at + 1 + count))
      .find((parts) => isTheName(parts.map(([word]) => word).join('')))
    const last = name?.[name.length - 1]
    if (last) return text.slice(last.index + last[0].length).replace(/^[\s,.!?:;…-]+/, '')
  }
  return null
}

const GREETING = /^(hey|hay|hi|hello|ok|okay)$/i
const NAME = 'clementine'
const NAME_SOUND = doubleMetaphone(NAME)[0]

function isTheName(heard: string): boolean {
  const letters = heard.toLowerCase().replace(/[^a-z]/g, '')
  return distance(letters, NAME) <= 1 || doubleMetaphone(letters)[0] === NAME_SOUND
}

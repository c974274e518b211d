import type { SearchWord } from '@/db/keywords'

/** The words that carry a text's meaning, in one spelling: "Mum's roses" gives mother, rose. */
export function keywordsOf(text: string): string[] {
  const words = fold(text)
    .replace(/\bcan(?:'?t| ?not) (?:stand|bear)\b/g, 'dislike')
    .replace(/\b(?:cannot|\w+n't|dont|doesnt|didnt|isnt|cant|no longer)\b/g, 'not')
    .replace(/'(?:s|m|re|ve|ll|d)\b|'/g, '')
    .split(BETWEEN_WORDS)
    .filter((word) => word && !FILLER.has(word))
    .map(stem)
  return [...new Set(words.map((word) => SAME.get(word) ?? word))]
}

/** The keywords that say what a fact is about, without those that only frame it. */
export function topicsOf(text: string): string[] {
  return keywordsOf(text).filter((word) => !FRAMING.has(word))
}

export function isNegative(text: string): boolean {
  return keywordsOf(text).some((word) => NEGATIVE.has(word))
}

/** The same for a fact and its opposite: "I like tea" and "I hate tea". */
export function claimOf(text: string): string {
  return keywordsOf(text)
    .filter((word) => word !== 'not')
    .map((word) => (word === 'dislike' ? 'like' : word))
    .sort()
    .join(' ')
}

export function hasAll(text: string, words: string[]): boolean {
  const own = keywordsOf(text)
  return words.every((word) => own.includes(word))
}

export function searchWordsOf(query: string): SearchWord[] {
  return query
    .split(BETWEEN_WORDS)
    .filter(Boolean)
    .map((typed) => ({ typed, keyword: keywordsOf(typed)[0] }))
}

const BETWEEN_WORDS = /[^\p{L}\p{N}]+/u

// "Will" and "May" are left out, because they are also names.
const FILLER = new Set(
  `a an the i im ive me my mine myself we us our you your yours he him his she her it its they them
  their this that these those there here is are am was were be been being do does did have has had
  got would can could should shall of to in on at for with by from as about and or but so if then
  who whos what whats when where wheres which why how called named name names very really quite just
  also too please now actually oh well yes no ok okay some any anymore again still`.split(/\s+/)
)

const SAME = new Map(
  Object.entries({
    like: 'love enjoy adore prefer fond',
    dislike: 'hate detest',
    favourite: 'favorite',
    colour: 'color',
    neighbour: 'neighbor',
    mother: 'mum mom mam mummy mommy',
    father: 'dad daddy',
    child: 'children kid',
    grandchild: 'grandchildren grandkid',
    doctor: 'dr gp physician',
    carer: 'caregiver',
    allergy: 'allergic',
    keep: 'kept',
    not: 'never',
  }).flatMap(([word, others]) => others.split(' ').map((other) => [stem(other), stem(word)]))
)

const NEGATIVE = new Set(keywordsOf('not dislike'))
const FRAMING = new Set(keywordsOf('not like dislike favourite live keep put used'))

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
}

// Only plurals: a bolder stemmer would make one person of Jan and Jane.
function stem(word: string): string {
  if (word.length < 4 || !/(?:s|ie)$/.test(word)) return word
  return word
    .replace(/(..)ies?$/, '$1y')
    .replace(/(ss|sh|ch|x|o)es$/, '$1')
    .replace(/([^sui])s$/, '$1')
}

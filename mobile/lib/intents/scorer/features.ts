import type { Request } from '../request'
import { TOPICS, TURNS_OF_PHRASE } from './topics'

/** A bucket, and how strongly it is present. Features are hashed, so no sentence can be read back. */
export type Features = [bucket: number, value: number][]

export const BUCKETS = 1 << 15

export function featuresOf({ words, rest, when }: Request): Features {
  const stems = words
    .map((word) => (rest.includes(word) ? stem(word.text) : '#when'))
    .filter((word, index, all) => word !== all[index - 1])
  const topics = [
    ...stems.flatMap((word) => TOPIC_OF.get(word) ?? []),
    ...TURNS_OF_PHRASE.flatMap(([topic, said]) => (said.isIn(words) ? `@${topic}` : [])),
  ]
  const frames = stems.filter((word) => /^(my|me|i|you|your|#when)$/.test(word))
  const kinds = stems.map((word) => TOPIC_OF.get(word) ?? word)
  const groups: [value: number, names: string[]][] = [
    [1, ['bias', `said ${Boolean(when.date)} ${Boolean(when.time)}`]],
    [1, words.map((word) => stem(word.text))],
    [0.7, pairsOf(['^', ...stems, '$'])],
    [0.7, pairsOf(['^', ...kinds, '$']).filter((pair) => pair.includes('@'))],
    [0.5, kinds.flatMap((kind, at) => together([kind], kinds.slice(at + 2, at + 5), 'then'))],
    [3, topics],
    [
      1,
      topics.length
        ? topics.flatMap((topic) =>
            together(
              [topic],
              topics.filter((other) => other > topic),
              'and'
            )
          )
        : ['no topic'],
    ],
    [1, together(frames, [...topics, ...frames], 'with')],
    [0.3, stems.flatMap(lettersOf)],
  ]
  return groups.flatMap(([value, names]) =>
    [...new Set(names)].map((name): Features[number] => [bucketOf(name), value])
  )
}

const TOPIC_OF = new Map(
  Object.entries(TOPICS).flatMap(([topic, words]) =>
    words.split(/\s+/).map((word) => [stem(word), `@${topic}`] as const)
  )
)

function stem(word: string): string {
  if (/^\d/.test(word)) return '0'
  if (/^(news|checking|savings|evening|shorts|meeting)$/.test(word)) return word
  return word.replace(/^(.{3,}?)(?:ing|ed|([^s])s)$/, '$1$2')
}

function pairsOf(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]} ${word}`)
}

function together(firsts: string[], seconds: string[], joiner: string): string[] {
  return firsts.flatMap((first) => seconds.map((second) => `${first} ${joiner} ${second}`))
}

// Runs of letters let a misheard or misspelled word count for something.
function lettersOf(word: string): string[] {
  const marked = `<${word}>`
  return Array.from(
    { length: Math.max(0, marked.length - 3) },
    (_, at) => `~${marked.slice(at, at + 4)}`
  )
}

// FNV-1a.
function bucketOf(name: string): number {
  let hash = 0x811c9dc5
  for (let at = 0; at < name.length; at++) hash = Math.imul(hash ^ name.charCodeAt(at), 0x01000193)
  return ((hash >>> 15) ^ hash) & (BUCKETS - 1)
}

import { toLine, wordsBetween, type Word } from './normalise'

export type Slots = Partial<Record<string, Word[]>>
type Vocabulary = Record<string, string>

export type Template = {
  /** The slots, if the words are this phrasing and nothing else. */
  match(words: Word[]): Slots | null
  /** Whether the phrasing is anywhere in the words. */
  isIn(words: Word[]): boolean
  /** Whether the words are how the phrasing begins, up to its first slot at most. */
  startsWith(words: Word[]): boolean
  /** Each place where it is. */
  findAll(words: Word[]): { before: Word[]; found: Word[]; after: Word[] }[]
}

/**
 * Compiles phrasings, one a line, over normalised words: `(a | b)` is a choice, `[a]` is optional,
 * `<name>` comes from the vocabulary, `{slot}` captures words, `*` is any words or none, `_` is one
 * word, `pills?` has an optional last letter, and `^` and `$` are the ends of the utterance.
 */
export function template(phrasings: string, vocabulary: Vocabulary = {}): Template {
  const slots: string[] = []
  const source = once(() => toSource(phrasings, vocabulary, slots))
  const whole = once(() => new RegExp(`^${source()}$`))
  const anywhere = once(() => new RegExp(`\\b${source()}`, 'g'))
  const opening = once(() => new RegExp(`^${toOpening(source())}$`))
  return {
    match(words) {
      const line = lineOf(words)
      const found = whole().exec(line)
      if (!found) return null
      const filled: Slots = {}
      slots.forEach((name, index) => {
        const said = found[index + 1]
        if (!said) return
        const from = ` ${line}`.lastIndexOf(` ${said}`)
        filled[name] = wordsBetween(words, from, from + said.length)
      })
      return filled
    },
    isIn: (words) => lineOf(words).search(anywhere()) >= 0,
    startsWith: (words) => opening().test(lineOf(words)),
    findAll: (words) =>
      [...lineOf(words).matchAll(anywhere())].map(({ 0: said, index }) => ({
        before: wordsBetween(words, 0, index),
        found: wordsBetween(words, index, index + said.length),
        after: wordsBetween(words, index + said.length, Infinity),
      })),
  }
}

/** Whether the words are one or more `core` phrases, with nothing but `extras` around them. */
export function consistsOf(
  words: Word[],
  core: Pick<Template, 'match' | 'isIn'>,
  extras: Template
): boolean {
  if (words.length > LONGEST_ANSWER || !core.isIn(words)) return false
  // For each position that phrases can reach: whether a way there includes a core phrase.
  const reached = new Map([[0, false]])
  for (let from = 0; from < words.length; from++) {
    const hadCore = reached.get(from)
    if (hadCore === undefined) continue
    for (let to = from + 1; to <= words.length; to++) {
      const phrase = words.slice(from, to)
      if (core.match(phrase)) reached.set(to, true)
      else if (extras.match(phrase)) reached.set(to, hadCore || reached.get(to) === true)
    }
  }
  return reached.get(words.length) === true
}

export function without(words: Word[], unwanted: Template): Word[] {
  const found = unwanted.findAll(words).flatMap((place) => place.found)
  return found.length ? words.filter((word) => !found.includes(word)) : words
}

const LONGEST_ANSWER = 30
const lines = new WeakMap<Word[], string>()

const SYMBOLS: Record<string, string> = {
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '*': '(?:\\S+ )*?',
  _: '\\S+ ',
  '\n': '|',
}

function lineOf(words: Word[]): string {
  const line = lines.get(words) ?? toLine(words)
  lines.set(words, line)
  return line
}

function toSource(phrasings: string, vocabulary: Vocabulary, slots: string[]): string {
  const parts =
    phrasings
      .trim()
      .replace(/\|\n/g, '|')
      .match(/<\w+>|\{\w+\}|[a-z0-9?-]+|[^ ]/g) ?? []
  const sources = parts.map((part) => {
    if (part[0] === '<') return toSource(vocabulary[part.slice(1, -1)], vocabulary, slots)
    if (part[0] !== '{') return /[a-z0-9]/.test(part) ? `${part} ` : (SYMBOLS[part] ?? part)
    slots.push(part.slice(1, -1))
    return '((?:\\S+ )+?)'
  })
  return `(?:${sources.join('')})`
}

function toOpening(source: string): string {
  return source.replace(/\\S\+ /g, '$$').replace(/[a-z0-9][a-z0-9?-]* /g, '(?:$&|$$)')
}

// Compiling waits for the first utterance, so that it never delays the first screen.
function once<T>(make: () => T): () => T {
  let made: T | undefined
  return () => (made ??= make())
}

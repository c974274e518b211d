import { toLine, wordsBetween, type Word } from '../normalise'
import { withDigits } from '../numbers'

/** A pattern over words with numbers as digits, and what its groups mean. Undefined declines. */
export type Form<T, C = void> = [RegExp, (groups: string[], context: C) => T | undefined]

export type Scanner = {
  /** Reads the first form that fits, and uses up its words. */
  take<T, C>(forms: Form<T, C>[], context: C): T | undefined
  /** The words that no form has used. */
  rest(): Word[]
}

/** In `source`, every word ends with a space. A word that is used up has become tildes. */
export function pattern(source: string): RegExp {
  return new RegExp(`(?<=^| )(?:${source})`, 'g')
}

export function scan(words: Word[]): Scanner {
  const digits = withDigits(words)
  const used: Word[] = []
  let line = toLine(digits)
  return {
    take(forms, context) {
      for (const [form, read] of forms) {
        form.lastIndex = 0
        for (let found = form.exec(line); found; found = form.exec(line)) {
          const value = read(found.slice(1), context)
          const end = found.index + found[0].length
          form.lastIndex = found.index + 1
          if (value === undefined) continue
          used.push(...wordsBetween(digits, found.index, end))
          line = line.slice(0, found.index) + found[0].replace(/\S/g, '~') + line.slice(end)
          return value
        }
      }
      return undefined
    },
    rest: () =>
      words.filter(
        (word) => !used.some(({ start, end }) => word.start >= start && word.end <= end)
      ),
  }
}

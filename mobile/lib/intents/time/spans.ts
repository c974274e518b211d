import { pattern, type Form, type Scanner } from './scanner'

export type Span = { months: number; days: number; minutes?: number }

/** "an hour and a half", "1 day 2 hours", "a fortnight". It has no capturing group. */
export const SPAN = spanSource()

/** A distance from now: "in twenty minutes", "two days ago". */
export function takeDistance(scanner: Scanner): Span | undefined {
  return scanner.take(DISTANCES, undefined)
}

export function readSpan(said: string, sign: number = 1): Span {
  const span: Span = { months: 0, days: 0 }
  for (const [, amount, unit, half] of said.matchAll(PIECE)) {
    const [field, size] = UNITS.find(([name]) => name.test(unit))![1]
    span[field] = (span[field] ?? 0) + sign * size * (amountOf(amount) + (half ? 0.5 : 0))
  }
  return span
}

const PIECE = new RegExp(`(.*?)\\b(${unitSource()}) (and (?:a )?half )?`, 'g')

const UNITS: [RegExp, [keyof Span, number]][] = [
  [/^s/, ['minutes', 1 / 60]],
  [/^mi/, ['minutes', 1]],
  [/^h/, ['minutes', 60]],
  [/^d/, ['days', 1]],
  [/^w/, ['days', 7]],
  [/^f/, ['days', 14]],
  [/^mo/, ['months', 1]],
  [/^y/, ['months', 12]],
]

const DISTANCES: Form<Span>[] = [
  [pattern(`(?:in )?(${SPAN})(?:from now|later|hence) `), ([span]) => readSpan(span)],
  [pattern(`(${SPAN})ago `), ([span]) => readSpan(span, -1)],
  [
    pattern(`(?:in|within|after) (?:about |around |another |exactly |just )?(${SPAN})(?:time )?`),
    ([span]) => readSpan(span),
  ],
]

function amountOf(said: string): number {
  const number = Number(/[\d.]+/.exec(said)?.[0] ?? 1)
  if (said.includes('quarter')) return number / 4
  if (said.includes('half')) return /\d/.test(said) ? number + 0.5 : 0.5
  return said.includes('couple') ? 2 : number
}

function unitSource(): string {
  return '(?:sec|second|min|minute|h|hr|hour|day|wk|week|fortnight|month|year)s?'
}

function spanSource(): string {
  const amount =
    '(?:(?:a |[13] )?quarters? (?:of )?(?:an )?|(?:a )?half (?:an? )?|(?:a )?couple (?:of )?|\\d{1,3}(?:\\.\\d+)? (?:and a half )?|an? )'
  const piece = `${amount}${unitSource()} (?:and (?:a )?half )?`
  return `${piece}(?:(?:and )?${piece}){0,2}`
}

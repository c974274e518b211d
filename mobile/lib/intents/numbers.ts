import type { Word } from './normalise'

/** "twenty one" becomes 21 and "twenty first" 21th: every ordinal ends in "th". */
export function withDigits(words: Word[]): Word[] {
  const result: Word[] = []
  for (let index = 0; index < words.length; index++) {
    const word = words[index]
    const next = words[index + 1]
    const unit = TENS.includes(word.text) && /^[1-9](th)?$/.exec(DIGITS.get(next?.text) ?? '')
    const digits = DIGITS.get(word.text) ?? word.text.replace(/^(\d+)(st|nd|rd)$/, '$1th')
    result.push(
      unit ? { ...word, text: digits[0] + unit[0], end: next.end } : { ...word, text: digits }
    )
    if (unit) index++
  }
  return result
}

const CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/)
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(
  /\s+/
)
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety']

const DIGITS = new Map<string, string>([
  ...CARDINALS.map((word, index) => [word, `${index}`] as const),
  ...ORDINALS.map((word, index) => [word, `${index + 1}th`] as const),
  ...TENS.map((word, index) => [word, `${index + 2}0`] as const),
  ['thirtieth', '30th'],
  ['nought', '0'],
])

/** A dose as it is said aloud. Speech engines read "1/2" as a date and spell out "mcg". */
export function spokenDose(dose: string): string {
  return dose
    .replace(/[½¼¾⅓⅔]/g, (sign) => ` ${FRACTION_SIGNS[sign]}`)
    .replace(/\b[1-9]\d{0,2}(?:,\d{3}| 000)+(?!\d)/g, (digits) => digits.replace(/\D/g, ''))
    .replace(/(\d),(\d)/g, '$1.$2')
    .replace(/(\d)(?:\s+and\s+|\s*[-&]\s*|\s+)([123]\/[234])(?!\d)/g, '$1 $2')
    .replace(/(\d)\s*[x×]\s*(?=[\d.])/gi, '$1 times ')
    .replace(/[\d./]+(?:\s*[-–]\s*[\d./]+)+/g, sayDashes)
    .replace(/([a-z])\s*\/\s*(?=[\d.]*\s*(?:ml|h|hrs?|hours?|day|dose|kg|puff)\b)/gi, '$1 per ')
    .replace(QUANTITY, (_, lead: string, amount: string, unit?: string) =>
      lead.concat(sayQuantity(amount, unit), ' ')
    )
    .replace(/\bper ([a-z]+)/gi, (all, unit: string) => {
      const names = UNITS.get(unit.toLowerCase())
      return names ? `per ${names[0]}` : all
    })
    .replace(/ \/\s*/g, ' slash ')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,.;)])/g, '')
    .trim()
}

const FRACTION_SIGNS: Record<string, string> = {
  '½': '1/2',
  '¼': '1/4',
  '¾': '3/4',
  '⅓': '1/3',
  '⅔': '2/3',
}
const FRACTIONS: Record<string, string> = {
  '1/2': 'a half',
  '1/4': 'a quarter',
  '3/4': 'three quarters',
  '1/3': 'a third',
  '2/3': 'two thirds',
}

const UNITS = new Map(
  [
    ['milligram', 'milligrams', 'mg', 'mgs'],
    ['microgram', 'micrograms', 'mcg', 'ug', 'µg', 'μg'],
    ['gram', 'grams', 'g', 'gm'],
    ['kilogram', 'kilograms', 'kg'],
    ['millilitre', 'millilitres', 'ml', 'mls', 'cc'],
    ['milliequivalent', 'milliequivalents', 'meq'],
    ['millimole', 'millimoles', 'mmol'],
    ['international unit', 'international units', 'iu'],
    ['unit', 'units', 'u'],
    ['tablet', 'tablets', 'tab', 'tabs'],
    ['capsule', 'capsules', 'cap', 'caps'],
    ['teaspoon', 'teaspoons', 'tsp'],
    ['tablespoon', 'tablespoons', 'tbsp'],
    ['drop', 'drops', 'gtt', 'gtts'],
    ['hour', 'hours', 'h', 'hr', 'hrs'],
    ['percent', 'percent', '%'],
    ['pill', 'pills'],
    ['puff', 'puffs'],
    ['patch', 'patches'],
    ['sachet', 'sachets'],
    ['spray', 'sprays'],
  ].flatMap((names) => names.map((written) => [written, names] as const))
)

// Digits inside a word or a clock time, as in "B12" and "8:30", are left as written.
const QUANTITY = new RegExp(
  `(^|[^a-z\\d:.])((?:\\d+ )?(?:${Object.keys(FRACTIONS).join('|')})|\\d*\\.\\d+|\\d+)(?![:.]?\\d|(?:st|nd|rd|th)\\b)` +
    `(?:\\s*(${[...UNITS.keys()].join('|')})(?![a-z]))?`,
  'gi'
)

const SMALL = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ')
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ')
const SCALES = [
  [1_000_000, 'million'],
  [1000, 'thousand'],
  [100, 'hundred'],
] as const

// "1-2" is a range. "5-325" is two strengths, and "1-0-1" is morning, noon and night.
function sayDashes(run: string): string {
  const parts = run.split(/\s*[-–]\s*/)
  const [low, high] = parts.map((part) => (part in FRACTIONS ? 0.5 : Number(part)))
  return parts.join(parts.length === 2 && low < high && high <= low * 3 ? ' to ' : ' dash ')
}

function sayQuantity(amount: string, unit: string = ''): string {
  const [one, many] = UNITS.get(unit.toLowerCase()) ?? ['', '']
  const [whole, fraction] = amount.split(' ')
  if (fraction) return `${sayNumber(whole)} and ${FRACTIONS[fraction]} ${many}`
  if (whole === '1/2') return one ? `half a ${one}` : 'half'
  if (whole in FRACTIONS) return one ? `${FRACTIONS[whole]} of a ${one}` : FRACTIONS[whole]
  return `${sayNumber(whole)} ${Number(whole) === 1 ? one : many}`
}

function sayNumber(digits: string): string {
  const [whole, decimals = ''] = digits.split('.')
  const places = [...decimals.replace(/0+$/, '')].map((digit) => SMALL[Number(digit)])
  return [sayWhole(Number(whole)), ...(places.length > 0 ? ['point', ...places] : [])].join(' ')
}

function sayWhole(value: number): string {
  if (value < 20) return SMALL[value]
  const scale = SCALES.find(([size]) => value >= size)
  if (!scale) return TENS[Math.floor(value / 10) - 2] + (value % 10 ? `-${SMALL[value % 10]}` : '')
  const [size, name] = scale
  const rest = value % size
  return `${sayWhole(Math.floor(value / size))} ${name}${rest ? ` ${sayWhole(rest)}` : ''}`
}

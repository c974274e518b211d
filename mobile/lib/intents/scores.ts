import { lastCorrection } from './corrections'
import type { Word } from './normalise'
import { withDigits } from './numbers'
import { consistsOf, template, without, type Template } from './template'

type Scale = 'pain' | 'mood'

/** The one score that the words give, or null when they give none, several or one out of range. */
export function readScore(words: Word[], scale: Scale): number | null {
  const score = readPlainScore(words, scale)
  const correction = lastCorrection(words)
  return score ?? (correction ? readPlainScore(correction.after, scale) : null)
}

const vocabulary = {
  very: 'very | really | extremely | so | terribly | awfully',
  quite: 'a bit | a little [bit] | quite | rather | pretty | fairly | kind of | slightly',
  low: `
    low | down | sad | bad | blue | unhappy | depressed | poor | glum | fed up | gloomy | lonely
  `,
  good: 'good | well | happy | cheerful',
}

const RANGES = { pain: [0, 10], mood: [1, 5] }

// Pain between none and the worst is asked for as a number: "bad" is 4 to one person, 8 to another.
const DESCRIPTIONS: Record<Scale, [number, Template][]> = {
  pain: describe({
    0: `
      (no pain | none | nothing | nil | pain free | (not in | do not have | have not got) any pain |
          not in pain | does not hurt | nothing hurts) [at all | whatsoever]
    `,
    10: '[the] worst [pain] (ever | possible | imaginable) [pain] | unbearable',
  }),
  mood: describe({
    1: `
      <very> <low>
      [<very> | absolutely | <quite>] (terrible | awful | dreadful | miserable | horrible |
          hopeless | wretched)
    `,
    2: '[<quite>] <low> | not [feeling] [<very> | too | that] (<good> | great)',
    3: `
      ok | all right | fine | so | average | middling | fair [to middling] | neutral
      not [too | so] bad | in the middle
    `,
    4: '[<quite>] (good | happy | cheerful | content) | <quite> well',
    5: `
      <very> <good>
      [<very> | absolutely] (great | wonderful | excellent | fantastic | marvellous | brilliant |
          terrific)
    `,
  }),
}

const NUMBER = template('0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10')

const A_REMARK = template(
  `
  [not] [very | really | quite | pretty | too | so | a bit | much] (bad | sore | good | great |
      terrible | awful | better | worse)
  `
)

const AROUND_A_SCORE = template(`
  a | an | about | around | roughly | maybe | probably | perhaps | like | say | only | just | still
  at | number | level | ish
  (i would | let us | i will) say | i (think | guess | suppose | reckon | said)
  (i would | i will) (give | put | rate) it | call it | put [down]
  (it | that) (is | feels | must be | would be) | i (am | feel | have) | feeling
  [my | the] (pain | mood) [level | score] [is]
  today | now | right now | this (morning | afternoon | evening) | at the moment | i am afraid
  or so | in my _ | not much | it hurts [a lot | a bit]
  oh | well | ok | yes | please | thank you | hey | clementine | dear | actually
`)

// Alone, in answer to a question about a number, these can only be that number.
const SOUND_ALIKES = new Map(
  Object.entries({
    won: 1,
    to: 2,
    too: 2,
    tree: 3,
    free: 3,
    for: 4,
    fore: 4,
    sex: 6,
    ate: 8,
    nein: 9,
  })
)

function readPlainScore(words: Word[], scale: Scale): number | null {
  const [lowest, highest] = RANGES[scale]
  const said = withDigits(words)
    .map((word) => word.text)
    .join(' ')
    .replace(new RegExp(`( out of |/)${highest}\\b|on a scale of [01] to ${highest} `), '')
    .replace(/\b(\d)(?: and a half|\.5)\b/, (_, whole) => `${whole} or ${+whole + 1}`)
    .replace(/\b(\d+)(?: or a | or | to |-)(\d+)\b/, (both, first, second) =>
      // Between two neighbours, the worse one, so that an alert is not lost.
      second - first === 1 ? (scale === 'pain' ? second : first) : both
    )
  const digits = said.split(' ').map((text) => ({ text, start: 0, end: 0 }))
  const numbers = new Set(said.match(/\d+/g))
  if (numbers.size > 1) return null
  const score = consistsOf(without(digits, A_REMARK), NUMBER, AROUND_A_SCORE)
    ? Number([...numbers][0])
    : (SOUND_ALIKES.get(said) ?? readDescription(words, scale))
  return score !== undefined && score >= lowest && score <= highest ? score : null
}

function readDescription(words: Word[], scale: Scale): number | undefined {
  return DESCRIPTIONS[scale].find(([, said]) => consistsOf(words, said, AROUND_A_SCORE))?.[0]
}

function describe(phrasings: Record<number, string>): [number, Template][] {
  return Object.entries(phrasings).map(([score, said]) => [+score, template(said, vocabulary)])
}

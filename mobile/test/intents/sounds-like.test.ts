import { matchBySound } from '@/lib/intents/sounds-like'
import { rowsOf, sentences } from '@/test/helpers/sentences'
import { expect, it } from 'vitest'

const HEARD = {
  Metformin: `met foreman | I took my met for men | metphormin | med forming`,
  Lisinopril: `lie sin april | listen april | lysine o pril | lisinipril | license april`,
  Atorvastatin: `a tour of a statin | at or vast at in | a torva statin`,
  Furosemide: `fur oh semi | furrow some ide | frusemide | for rose a mide`,
  Amlodipine: `am low dipping | I'm low to peen | am load a pin`,
  Warfarin: `war faring | wore far in | warfare in`,
  Omeprazole: `oh my prazole | home a pra zol`,
  Levothyroxine: `leave o thigh rocks in | levo thyroxin`,
  Gabapentin: `gabba pent in | gather pentin`,
  'Metoprolol succinate': `metoprolol | me toe pro lol`,
}
const names = [...Object.keys(HEARD), 'water pill', 'Iron', 'Aspirin', 'Senna']

it.each(rowsOf(HEARD))('"%s" sounds like %s, and needs confirming', (heard, name) => {
  expect(matchBySound(heard, names)[0]).toEqual({ name, exact: false })
})

it.each(
  sentences(`
    I took my pills | all of them | my morning tablets | what is the weather | a glass of water
    the white one | not taken | skip it
    I've taken them with water | remind me later | in a minute | I ran | my son | is anyone there
    after dinner
  `)
)('"%s" names no medicine', (heard) => {
  expect(matchBySound(heard, names)).toEqual([])
})

it('finds every name that was said exactly, in any case or number', () => {
  expect(matchBySound('the WATER PILLS and my metformin', names)).toEqual([
    { name: 'water pill', exact: true },
    { name: 'Metformin', exact: true },
  ])
})

it('does not offer a look-alike for a name that was said exactly', () => {
  expect(matchBySound('hydralazine', ['Hydroxyzine', 'Hydralazine'])).toEqual([
    { name: 'Hydralazine', exact: true },
  ])
  expect(matchBySound('insulin glargine', ['Insulin', 'Insulin glargine'])).toEqual([
    { name: 'Insulin glargine', exact: true },
  ])
})

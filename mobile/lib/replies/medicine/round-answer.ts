import type { Medicine } from '@/db/schema/medicines'
import { readAnswer } from '@/lib/intents/answers'
import { LONGEST_REQUEST, toLine, toWords, type Word } from '@/lib/intents/normalise'
import { template } from '@/lib/intents/template'
import type { PartOfDay } from '@/lib/intents/types'
import { isInPartOfDay } from '@/lib/rules/medicines/at-hand'
import type { DoseAnswer } from '@/lib/rules/medicines/dose-status'
import type { Named } from '@/lib/rules/medicines/rounds'
import { hearMedicines } from './names'

/** One that is not `sure` is read back before it counts. */
export type RoundAnswer = { answer: DoseAnswer; doses: Named[]; sure: boolean }

/** What an utterance says of the doses asked about, or null when there is any doubt. */
export function readRoundAnswer(text: string, asked: Named[], own: Medicine[]): RoundAnswer | null {
  if (text.length > LONGEST_REQUEST) return null
  const words = toWords(text)
  if (speaksOfAnotherTime(words, asked)) return null

  const forAll = readAnswer(text, 'dose')
  const named = hearMedicines(text, own)
  // A nickname such as "night pill" reads like the whole round, but means one medicine.
  if (forAll && forAll !== 'help' && !(named.sure && named.medicines.length > 0))
    return { answer: forAll, doses: asked, sure: true }
  if (text.includes('?')) return null

  const [exception] = EXCEPT.findAll(words)
  if (exception) {
    const { before, after } = exception
    const tookTheRest = ALL.match(before) || readAnswer(toLine(before), 'dose') === 'taken'
    const left = tookTheRest ? pick(after, asked, own) : null
    const doses = asked.filter((dose) => !left?.doses.includes(dose))
    return left && doses.length > 0 ? { answer: 'taken', doses, sure: left.sure } : null
  }
  for (const { answer, plain, say } of ONE_BY_ONE) {
    const picked = pick(say.match(words)?.names ?? [], asked, own)
    if (picked) return { answer, doses: picked.doses, sure: plain && picked.sure }
  }
  return null
}

const EXCEPT = template('except [for] | but [not] | apart from | other than')
const ALL = template('[yes] (all | all of them | everything | the rest | both)')
const DOUBT = template(
  'not | no | never | none | half | some | wrong | extra | twice | yesterday | tomorrow | later | think | maybe | or'
)
const ONE_BY_ONE = [
  {
    answer: 'taken',
    plain: true,
    say: template(`[yes] [i | i have] [only | just | already] (took | taken | had) [only | just] {names}
      {names} [is | are] taken`),
  },
  { answer: 'taken', plain: false, say: template('(only | just) {names}') },
  {
    answer: 'skip',
    plain: true,
    say: template('[please | i will | i am | i want to] (skip | skipping) {names}'),
  },
  { answer: 'snooze', plain: true, say: template('[please] snooze {names}') },
] as const

const PARTS_OF_DAY = new Map<string, PartOfDay>([
  ['morning', 'morning'],
  ['breakfast', 'morning'],
  ['lunchtime', 'afternoon'],
  ['afternoon', 'afternoon'],
  ['evening', 'evening'],
  ['night', 'night'],
  ['tonight', 'night'],
  ['bedtime', 'night'],
])

// "I took my morning pills" says nothing about the evening's.
function speaksOfAnotherTime(words: Word[], asked: Named[]): boolean {
  return words.some(({ text }) =>
    asked.some((dose) => !isInPartOfDay(dose.time, PARTS_OF_DAY.get(text)))
  )
}

function pick(names: Word[], asked: Named[], own: Medicine[]): Omit<RoundAnswer, 'answer'> | null {
  if (names.length === 0 || DOUBT.isIn(names)) return null
  const { medicines, sure, whole } = hearMedicines(toLine(names), own)
  const doses = asked.filter((dose) => medicines.some(({ id }) => id === dose.medicineId))
  const allAsked = medicines.every(({ name }) => doses.some((dose) => dose.medicine.name === name))
  return whole && allAsked && doses.length > 0 ? { doses, sure } : null
}

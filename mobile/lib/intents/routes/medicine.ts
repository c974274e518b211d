import { lastCorrection } from '../corrections'
import { asGiven, toLine, type Word } from '../normalise'
import * as said from '../phrasings/medicine'
import { firstMatch, type Request } from '../request'
import { findNames, findSpelled } from '../sounds-like'
import { findWhen } from '../spoken-time'
import { without } from '../template'
import type { IntentOf, PartOfDay } from '../types'

type MedicineIntent = IntentOf<'medicine'>

export function readMedicine(request: Request): MedicineIntent | undefined {
  const { rest, words, context } = request
  const plain = firstMatch(said.PLAINLY_MEDICINE, rest)
  if (plain) return describe(request, plain.action, [])
  const found = firstMatch(said.ABOUT_A_MEDICINE, rest)
  if (!found || said.NOT_A_MEDICINE.isIn(words)) return undefined
  const correction = lastCorrection(found.slots.medicine ?? [])
  const named = (correction?.isClear ? correction.after : found.slots.medicine) ?? []
  if (!namesMedicine(found.slots.medicine ?? words, context.medicines)) return undefined
  const intent = describe(request, found.action, named)
  if (found.action !== 'took' && found.action !== 'skip') return intent
  if (request.isQuestion)
    return { ...intent, action: found.action === 'took' ? 'did-take' : 'advice' }
  const ahead = intent.date !== undefined && intent.date > context.now.date
  return !ahead && isOnlyMedicines(named, context.medicines)
    ? intent
    : { ...intent, action: 'unclear' }
}

function namesMedicine(words: Word[], medicines: string[]): boolean {
  return said.ANY_MEDICINE.isIn(words) || findNames(words, medicines).matches.length > 0
}

const MEALS: [RegExp, PartOfDay][] = [
  [/\bbreakfast /, 'morning'],
  [/\blunch(time)? /, 'afternoon'],
  [/\b(dinner|supper|teatime) /, 'evening'],
  [/\bbed(time)? /, 'night'],
]

function describe(
  request: Request,
  action: MedicineIntent['action'],
  named: Word[]
): MedicineIntent {
  const { text, words, context } = request
  const past = action === 'took' || action === 'did-take'
  const { when, partOfDay } = past ? findWhen(words, { ...context, past }) : request
  const isNickname = findSpelled(named, context.medicines).spelled.length > 0
  const isNamed =
    isNickname || without(without(named, said.AROUND_A_NAME), said.AN_AMOUNT).length > 0
  return {
    route: 'medicine',
    action,
    medicine: isNamed ? asGiven(text, named).replace(/^(my|the|an?) /i, '') : undefined,
    partOfDay: partOfDay ?? MEALS.find(([meal]) => meal.test(toLine(words)))?.[1],
    date: when.date,
  }
}

// A dose is recorded only when every word is accounted for: "I took my pills to the chemist",
// "some of my pills" and "all but the water pill" each leave words over.
function isOnlyMedicines(named: Word[], medicines: string[]): boolean {
  const { matches, rest } = findNames(named, medicines)
  const over = without(rest, said.AROUND_A_NAME)
  if (matches.length) return !without(over, said.AN_AMOUNT).length
  return (
    !over.length ||
    (!said.IN_PART.isIn(over) &&
      !said.AN_AMOUNT.match(over) &&
      said.A_NAME_ALONE.match(named) !== null)
  )
}

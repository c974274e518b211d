import type { Medicine } from '@/db/schema/medicines'
import { asNeededCaution } from '@/lib/rules/medicines/as-needed'
import { dosesAtHand, isInPartOfDay } from '@/lib/rules/medicines/at-hand'
import { isAnswered, isDue } from '@/lib/rules/medicines/dose-status'
import { groupBy, toRounds, withMedicines, type Named } from '@/lib/rules/medicines/rounds'
import { spokenDose } from '@/lib/rules/medicines/spoken-dose'
import { nameDoses, sayStatuses, sayWhen } from '@/lib/rules/medicines/wording'
import { askYesNo } from '../yes-no'
import type { Reply } from '../types'
import { recordAnswer } from './outcome'
import { sayNext } from './questions'
import type { MedicineRequest } from './request'

/** "I took my metformin". Only a due dose, named exactly, is recorded without being read back. */
export function replyToReport(request: MedicineRequest, answer: Report): Reply | Promise<Reply> {
  const { care, now, region, named } = request
  const { meant, asNeeded } = findMeant(request, answer)
  const status = answer === 'taken' ? 'taken' : 'skipped'
  const settled = meant.filter((dose) => (named ? dose.status === status : isAnswered(dose)))
  const open = meant.filter((dose) => !settled.includes(dose))
  const already =
    settled.length > 0 ? `I have that already. ${sayStatuses(settled, now, region)}` : ''

  if (open.length + asNeeded.length === 0) {
    if (!already) return { say: `I have no such dose to record. ${sayNext(request)}` }
    const twice = answer === 'taken' && settled.some((dose) => dose.status === 'taken')
    return {
      say: twice ? `${already} If you took it twice, please call your pharmacist.` : already,
    }
  }

  const record = (): Promise<Reply> => recordAnswer(care, open, answer, asNeeded)
  const plain = named === 'exactly' && !already && asNeeded.length === 0
  if (plain && open.every((dose) => isDue(dose, now))) return record()

  const items = [
    ...toRounds(open).map(({ at, doses }) => {
      const when = sayWhen(at, now, region)
      return at > now
        ? `${nameDoses(doses)}, not due until ${when.replace(/^at /, '')},`
        : `${nameDoses(doses)}, due ${when},`
    }),
    ...asNeeded.map(({ name, dose }) => `${name}, ${spokenDose(dose)},`),
  ]
  const question = [
    already,
    sayStatuses([...open.filter(isAnswered), ...takenBefore(request, open)], now, region),
    ...asNeeded.map((medicine) => asNeededCaution(medicine, request.doses, now, region).words),
    `Shall I mark ${items.join(' and ')} as ${status}?`,
  ]
  return askYesNo(question.filter(Boolean).join(' '), record, async () => ({
    say: "All right, I haven't changed anything.",
  }))
}

type Report = 'taken' | 'skip'

function findMeant(
  { medicines, doses, named, date, partOfDay, now, today }: MedicineRequest,
  answer: Report
): { meant: Named[]; asNeeded: Medicine[] } {
  const candidates = doses.filter(
    (dose) =>
      !dose.asNeeded &&
      isInPartOfDay(dose.time, partOfDay) &&
      (!date || dose.date === date || (date === today && isDue(dose, now)))
  )
  const atHand = (group: Medicine[]): Named[] =>
    dosesAtHand(withMedicines(candidates, group), now, today)
  if (!named) return { meant: atHand(medicines), asNeeded: [] }

  const meant: Named[] = []
  const asNeeded: Medicine[] = []
  // One name may have several entries, such as warfarin in two strengths on different days.
  for (const [, group] of groupBy(medicines, ({ name }) => name.toLowerCase())) {
    const scheduled = atHand(group)
    const extra = group.find(({ schedule }) => schedule.kind === 'as-needed')
    if (extra && answer === 'taken' && !scheduled.some((dose) => isDue(dose, now)))
      asNeeded.push(extra)
    else meant.push(...scheduled)
  }
  return { meant, asNeeded }
}

// Someone who reports a dose ahead of its time may be speaking of the one before.
function takenBefore({ doses, now, today }: MedicineRequest, open: Named[]): Named[] {
  return open
    .filter(({ scheduledAt }) => scheduledAt > now)
    .flatMap(({ id, medicine }) => {
      const taken = doses.filter(
        (dose) => dose.status === 'taken' && dose.date === today && dose.id !== id
      )
      return withMedicines(taken, [medicine]).slice(-1)
    })
}

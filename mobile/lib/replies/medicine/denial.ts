import type { Care } from '@/lib/care/context'
import { changeThatAnswered } from '@/lib/care/medicines/answer'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { LONGEST_REQUEST, toLine, toWords } from '@/lib/intents/normalise'
import { template } from '@/lib/intents/template'
import { toLocal } from '@/lib/rules/local-time'
import { dosesAtHand } from '@/lib/rules/medicines/at-hand'
import { isDue } from '@/lib/rules/medicines/dose-status'
import { withMedicines } from '@/lib/rules/medicines/rounds'
import { justAnswered } from '@/lib/rules/medicines/timeline'
import { nameDoses, sayStatuses } from '@/lib/rules/medicines/wording'
import type { Reply } from '../types'
import { askYesNo } from '../yes-no'
import { hearMedicines } from './names'
import { undoAnswer } from './outcome'

/** "I haven't taken them", of doses that are down as taken. Null for any other words. */
export async function replyToDenial(
  care: Care,
  text: string,
  followsDoseTalk: boolean
): Promise<Reply | null> {
  const words = toWords(text.slice(0, LONGEST_REQUEST))
  const isGeneral = DENIES_ALL.match(words) ?? (followsDoseTalk && TAKES_BACK.match(words))
  const names = isGeneral ? null : DENIES_SOME.match(words)?.names
  if (!isGeneral && !names) return null

  const now = care.now()
  const regimen = await readRegimen(care)
  const meant = names ? hearMedicines(toLine(names), regimen.medicines) : regimen
  const today = toLocal(now, care.region().zone).date
  const atHand = dosesAtHand(withMedicines(regimen.doses, meant.medicines), now, today)
  const taken = atHand.filter(({ status }) => status === 'taken')
  if (taken.length === 0 || atHand.some((dose) => isDue(dose, now))) return null

  const fresh = justAnswered(regimen, now).filter(({ id }) => taken.some((dose) => dose.id === id))
  // Later on they may only have forgotten, and an offer to undo it would invite a second dose.
  if (fresh.length === 0) {
    return {
      say: `Here is what you told me. ${sayStatuses(taken, now, care.region())} If that is wrong, you can change it on Today.`,
    }
  }
  return askYesNo(
    `I have just marked ${nameDoses(fresh)} as taken. Shall I undo that?`,
    () => undoAnswer(care, fresh.map(changeThatAnswered)),
    () => ({ say: "All right, I haven't changed anything." })
  )
}

const vocabulary = {
  oops: '[oh] [no] [sorry | wait | actually] [no]',
  denial: 'i (have not | did not | never) [actually | really] (take | taken | took | had | have)',
}
const DENIES_ALL = template(
  '<oops> <denial> (it | them [all] | [any of] (my | the) (pills? | tablets? | medicines?)) [yet | after all | today]',
  vocabulary
)
const DENIES_SOME = template('<oops> <denial> {names}', vocabulary)
const TAKES_BACK = template(
  '<oops> (i (have | did) not [yet] | that is (wrong | not right) | not (yet | taken)) | no wait',
  vocabulary
)

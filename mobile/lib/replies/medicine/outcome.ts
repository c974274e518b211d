import type { DoseEvent, Medicine } from '@/db/schema/medicines'
import type { Care } from '@/lib/care/context'
import {
  answerDoses,
  recordAsNeeded,
  undoChanges,
  type DoseChange,
} from '@/lib/care/medicines/answer'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { isDue, SNOOZE_MINUTES, type DoseAnswer } from '@/lib/rules/medicines/dose-status'
import { withMedicines } from '@/lib/rules/medicines/rounds'
import { nameDoses, sayStatuses } from '@/lib/rules/medicines/wording'
import type { Reply } from '../types'

/** Writes an answer, and says only what was written. */
export async function recordAnswer(
  care: Care,
  doses: DoseEvent[],
  answer: DoseAnswer,
  asNeeded: Medicine[] = []
): Promise<Reply> {
  const changes = await answerDoses(care, doses, answer)
  for (const medicine of asNeeded) changes.push(await recordAsNeeded(care, medicine))
  if (changes.length === 0) return { say: await explainNoChange(care, doses, answer) }
  const names = await nameChanges(care, changes)
  const say = {
    taken: `Thank you. I've marked ${names} as taken.`,
    skip: `I've marked ${names} as skipped.`,
    snooze: `I'll remind you about ${names} in ${SNOOZE_MINUTES} minutes.`,
  }[answer]
  return { say, undo: () => undoAnswer(care, changes) }
}

export async function undoAnswer(care: Care, changes: DoseChange[]): Promise<Reply> {
  const undone = await undoChanges(care, changes)
  if (undone.length === 0) return { say: "I can't undo that any more.", screen: '/today' }
  const names = undone.length > 1 ? `those ${undone.length} doses` : await nameChanges(care, undone)
  return { say: `Undone. I no longer have ${names} as ${undone[0].after.status}.` }
}

async function nameChanges(care: Care, changes: DoseChange[]): Promise<string> {
  const { medicines } = await readRegimen(care)
  const doses = changes.map((change) => change.after)
  return nameDoses(withMedicines(doses, medicines))
}

async function explainNoChange(
  care: Care,
  shown: DoseEvent[],
  answer: DoseAnswer
): Promise<string> {
  const { medicines, doses } = await readRegimen(care)
  const now = care.now()
  const current = doses.filter((dose) => shown.some(({ id }) => id === dose.id))
  if (answer === 'snooze' && current.some((dose) => dose.status === 'pending' && isDue(dose, now)))
    return 'I can only snooze three times.'
  const statuses = sayStatuses(withMedicines(current, medicines), now, care.region())
  return `I haven't changed anything. ${statuses}`.trim()
}

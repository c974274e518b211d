import type { Queries } from '@/db/connection'
import { deleteDoseEvents, insertDoseEvents, updateDoseEvents } from '@/db/dose-events'
import { deductPills } from '@/db/medicines'
import type { DoseEvent, Medicine } from '@/db/schema/medicines'
import { toLocal } from '@/lib/rules/local-time'
import {
  canCorrect,
  isAnswered,
  withAnswer,
  type DoseAnswer,
} from '@/lib/rules/medicines/dose-status'
import { reviseDoses } from '@/lib/rules/medicines/revise'
import { newDose } from '@/lib/rules/medicines/schedule'
import type { Care } from '../context'
import { settleRegimen, writeRevision } from './regimen'

export type DoseChange = { before: DoseEvent; after: DoseEvent }

/**
 * Answers the doses that the person saw or heard, and returns what changed. One that has been
 * answered another way since is left alone.
 */
export function answerDoses(
  care: Care,
  shown: DoseEvent[],
  answer: DoseAnswer
): Promise<DoseChange[]> {
  return care.db.atomically(async (tx) => {
    const { doses } = await settleRegimen(care, tx)
    // One instant for all of them, since that is how Undo knows them as one answer.
    const now = care.now()
    const changes = shown.flatMap(({ id, status }) => {
      const before = doses.find((dose) => dose.id === id)
      if (!before || (isAnswered(before) && before.status !== status)) return []
      const after = withAnswer(before, answer, now)
      return after ? [{ before, after }] : []
    })
    for (const change of changes) await writeChange(tx, change)
    return changes
  })
}

export function recordAsNeeded(care: Care, medicine: Medicine): Promise<DoseChange> {
  return care.db.atomically(async (tx) => {
    const now = care.now()
    const { zone } = care.region()
    const { date, time } = toLocal(now, zone)
    const taken: DoseEvent = {
      ...newDose(medicine, date, time, zone),
      id: care.newId(),
      scheduledAt: now,
      status: 'taken',
      respondedAt: now,
      asNeeded: true,
    }
    await insertDoseEvents(tx, [taken])
    await deductPills(tx, medicine.id, 1)
    return changeThatAnswered(taken)
  })
}

/** For taking back an answer of which only the record is left. */
export function changeThatAnswered(dose: DoseEvent): DoseChange {
  return { before: { ...dose, status: 'pending', respondedAt: null }, after: dose }
}

/** Takes back those of the changes that still stand, and returns them. */
export function undoChanges(care: Care, changes: DoseChange[]): Promise<DoseChange[]> {
  return care.db.atomically(async (tx) => {
    const now = care.now()
    const { doses } = await settleRegimen(care, tx)
    const undone: DoseChange[] = []
    for (const change of changes) {
      const current = doses.find((dose) => dose.id === change.after.id)
      if (current?.status !== change.after.status || !canCorrect(current, now)) continue
      const { status, respondedAt, snoozeCount, snoozedUntil } = change.before
      const after = { ...current, status, respondedAt, snoozeCount, snoozedUntil }
      await writeChange(tx, { before: current, after })
      undone.push(change)
    }

    // The medicine may have been moved or paused while its dose stood answered.
    const reopened = await settleRegimen(care, tx)
    for (const medicine of reopened.medicines) {
      if (!undone.some((change) => change.after.medicineId === medicine.id)) continue
      const edit = { before: medicine, after: medicine }
      await writeRevision(care, tx, reviseDoses(edit, reopened.doses, now, care.region().zone))
    }
    return undone
  })
}

async function writeChange(tx: Queries, { before, after }: DoseChange): Promise<void> {
  // A dose taken as needed exists only as a record of having been taken.
  await (after.asNeeded ? deleteDoseEvents : updateDoseEvents)(tx, [after])
  const taken = Number(after.status === 'taken') - Number(before.status === 'taken')
  if (taken !== 0) await deductPills(tx, after.medicineId, taken)
}

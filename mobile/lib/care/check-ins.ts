import { findCheckIn, listCheckIns, putCheckIn } from '@/db/check-ins'
import { readProfile } from '@/db/profiles'
import type { CheckIn } from '@/db/schema/check-ins'
import { concernsOf, MOOD_AVERAGE_DAYS, type Scores } from '@/lib/rules/check-in'
import { addDays, toLocal, type LocalDate } from '@/lib/rules/local-time'
import { TREND_DAYS } from '@clementine/contract/trends'
import { raiseCheckInAlert } from './alerts/raise'
import { perCare, type Care } from './context'

export type SavedCheckIn = { checkIn: CheckIn; worrying: boolean; raisedAlert: boolean }

export const checkInSaves = perCare(() => ({ count: 0 }))

/** A second one on a day edits the first. A note that is left out stays as it was. */
export function saveCheckIn(
  care: Care,
  { pain, mood, note }: Scores & { note?: string | null }
): Promise<SavedCheckIn> {
  const { date } = toLocal(care.now(), care.region().zone)
  return care.db.atomically(async (tx) => {
    const before = await findCheckIn(tx, date)
    const earlier = await listCheckIns(tx, addDays(date, -MOOD_AVERAGE_DAYS), addDays(date, -1))
    const concerns = concernsOf(
      { pain, mood },
      earlier.map((each) => each.mood),
      await readProfile(tx)
    )
    const known = before?.alertedFor ?? []
    const fresh = concerns.filter((concern) => !known.includes(concern))
    const raisedAlert = fresh.length > 0 && (await raiseCheckInAlert(care, tx, fresh))
    const alertedFor = raisedAlert ? [...known, ...fresh] : known
    const checkIn = {
      id: before?.id ?? care.newId(),
      date,
      pain,
      mood,
      note: note === undefined ? (before?.note ?? null) : note,
      alerted: alertedFor.length > 0,
      alertedFor,
    }
    await putCheckIn(tx, checkIn)
    checkInSaves(care).count++
    return { checkIn, raisedAlert, worrying: concerns.length > 0 }
  })
}

/** Adds to the note that the day already has. */
export function addToNote(care: Care, date: LocalDate, words: string): Promise<void> {
  return care.db.atomically(async (tx) => {
    const checkIn = await findCheckIn(tx, date)
    if (!checkIn) throw new Error('There is no check-in to add a note to')
    await putCheckIn(tx, { ...checkIn, note: checkIn.note ? `${checkIn.note}\n${words}` : words })
  })
}

export function recentCheckIns(care: Care, today: LocalDate): Promise<CheckIn[]> {
  return listCheckIns(care.db, addDays(today, 1 - TREND_DAYS), today)
}

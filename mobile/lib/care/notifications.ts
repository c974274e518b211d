import { findCheckIn } from '@/db/check-ins'
import { readProfile } from '@/db/profiles'
import { listScheduledReminders } from '@/db/reminders'
import type { Scheduler } from '@/lib/ports/reminders'
import { MINUTE, toLocal } from '@/lib/rules/local-time'
import { promptedRound } from '@/lib/rules/medicines/rounds'
import { planNotifications, type PlanRecords } from '@/lib/rules/notifications/plan'
import type { PlannedNotification } from '@/lib/rules/notifications/types'
import { alarmTimes } from './alerts/alarm-times'
import { perCare, type Care } from './context'
import { readRegimen } from './medicines/regimen'

/** Makes the device's pending notifications match the records. Nothing else schedules any. */
export async function reconcileNotifications(care: Care): Promise<void> {
  const { scheduler, device, permissions } = care.adapters
  const last = lastRunOf(care)
  const records = await readPlanRecords(care)
  const allowed = (await permissions.check('notifications')) === 'granted'
  const inFront = device.isForeground()
  const now = care.now()
  const region = care.region()
  const basis = JSON.stringify([records, allowed, inFront, region, Math.floor(+now / MINUTE)])
  if (basis === last.basis) return

  last.basis = ''
  const plan = allowed ? planNotifications(records, now, region) : []
  // Android lists what it was asked for, not what is still armed, so each opening arms all anew.
  await applyPlan(scheduler, plan, { now, inFront, rearm: inFront && !last.inFront })
  if (!promptedRound(records.regimen, now) && inFront) await scheduler.dismiss('dose')
  Object.assign(last, { basis, inFront })
}

const lastRunOf = perCare(() => ({ basis: '', inFront: false }))

// All at once, since each read queues behind every other routine's and the phone may be locked
// a moment after an answer.
async function readPlanRecords(care: Care): Promise<PlanRecords> {
  const [profile, regimen, reminders, checkedIn, alarms] = await Promise.all([
    readProfile(care.db),
    readRegimen(care),
    listScheduledReminders(care.db),
    findCheckIn(care.db, toLocal(care.now(), care.region().zone).date),
    alarmTimes(care),
  ])
  const checkIn = { time: profile.checkinTime, doneToday: checkedIn !== null }
  return { regimen, reminders, alarms, checkIn: profile.proactive ? checkIn : null }
}

async function applyPlan(
  scheduler: Scheduler,
  plan: PlannedNotification[],
  { now, inFront, rearm }: { now: Date; inFront: boolean; rearm: boolean }
): Promise<void> {
  const pending = await scheduler.pending()
  // One that is overdue may be about to ring, and out of view nothing else would remind.
  const isAboutToRing = ({ trigger }: PlannedNotification): boolean =>
    !inFront && trigger.type === 'date' && trigger.at <= now.getTime()
  const stale = pending.filter(
    (old) => !plan.some(({ id }) => id === old.id) && !isAboutToRing(old)
  )
  const armed = new Set(rearm ? [] : pending.map((old) => JSON.stringify(old)))
  const missing = plan.filter((planned) => !armed.has(JSON.stringify(planned)))

  // One refusal, as iOS gives for a time that has just passed, must not cost the others.
  const failures: unknown[] = []
  const note = (error: unknown): void => void failures.push(error)
  for (const { id } of stale) await scheduler.cancel(id).catch(note)
  for (const planned of missing) await scheduler.schedule(planned).catch(note)
  if (failures.length > 0) throw failures[0]
}

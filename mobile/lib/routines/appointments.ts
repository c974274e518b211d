import { readProfile } from '@/db/profiles'
import {
  listScheduledReminders,
  markRemindersFired,
  rescheduleFiredReminders,
} from '@/db/reminders'
import { matchCalendar } from '@/lib/care/calendar-copy'
import type { Care } from '@/lib/care/context'
import { describeAppointment } from '@/lib/replies/appointment/words'
import { after, DAY, MINUTE, toLocal } from '@/lib/rules/local-time'
import type { Due, Routine } from './types'

export const appointmentRoutines: Routine[] = [remindOfAppointments, copyToCalendar]

async function remindOfAppointments(care: Care, now: Date): Promise<Due> {
  // A clock that ran ahead and was put right has used these up before their time.
  await rescheduleFiredReminders(care.db, after(now, 5 * MINUTE), after(now, 400 * DAY))
  const scheduled = await listScheduledReminders(care.db)
  const due = scheduled.filter(({ reminder }) => reminder.fireAt <= now)
  // After time away, only the latest reminder of an appointment still to come is worth saying.
  const latest = [...new Map(due.map((each) => [each.appointment.id, each])).values()].filter(
    ({ appointment }) => appointment.startAt > now
  )
  const spent = due.filter((each) => !latest.includes(each)).map(({ reminder }) => reminder.id)
  if (spent.length > 0) await markRemindersFired(care.db, spent)
  return {
    prompts: latest.map(({ reminder, appointment }) => ({
      // With the date, so that "tomorrow" is worded again if it waits past midnight.
      key: `${reminder.notificationId} ${toLocal(now, care.region().zone).date}`,
      rank: 'appointment',
      route: 'appointment',
      say: `A reminder: ${describeAppointment(care, appointment)}.`,
      afterSpoken: () => markRemindersFired(care.db, [reminder.id]),
    })),
    nextAt: scheduled[due.length]?.reminder.fireAt,
  }
}

async function copyToCalendar(care: Care): Promise<Due> {
  if (care.adapters.calendar) await matchCalendar(care, (await readProfile(care.db)).calendarCopy)
  return {}
}

import { appointmentsOn } from '@/lib/care/appointments-on'
import type { Care } from '@/lib/care/context'
import { dosesOn } from '@/lib/care/dose-outlook'
import { capitalise, formatClock, formatCount, formatDay, formatList } from '@/lib/rules/format'
import { toLocal, type LocalDate } from '@/lib/rules/local-time'
import { isAnswered } from '@/lib/rules/medicines/dose-status'
import { sayStatuses } from '@/lib/rules/medicines/wording'
import type { Reply } from '../types'

/** "What's my day?": a date's appointments and medicines. For today, what is left of them. */
export async function describeDay(care: Care, date: LocalDate): Promise<Reply> {
  const now = care.now()
  const region = care.region()
  const today = toLocal(now, region.zone).date
  const isToday = date === today
  const booked = await appointmentsOn(care, date)
  const scheduled = await dosesOn(care, date)
  const appointments = booked.filter(({ startAt }) => !isToday || startAt >= now)
  const doses = scheduled.filter((dose) => !isToday || !isAnswered(dose))

  const day = formatDay(date, now, region)
  const have = date < today ? 'had' : 'have'
  const visits = appointments.map(
    ({ title, startAt }) => `${title} at ${formatClock(startAt, region)}`
  )
  const say = [
    visits.length > 0
      ? `${capitalise(day)} you ${have} ${formatCount(visits.length, 'appointment')}: ${formatList(visits)}.`
      : `You ${have} no ${booked.length > 0 ? 'more ' : ''}appointments ${day}.`,
    doses.length > 0
      ? sayStatuses(doses, now, region)
      : `You ${have} no ${scheduled.length > 0 ? 'more ' : ''}medicines to take.`,
  ].join(' ')
  return { say, screen: isToday ? '/today' : undefined }
}

import { listAppointments } from '@/db/appointments'
import type { Appointment } from '@/db/schema/core'
import { removeAppointment } from '@/lib/care/appointments'
import type { Care } from '@/lib/care/context'
import { formatCount, formatDay } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import { describeDay } from '../medicine/day'
import type { Handler, Reply } from '../types'
import { askYesNo } from '../yes-no'
import { askFor, book, restore, TOO_LATE } from './book'
import { choose, matching, NONE_COMING, type Clue } from './choose'
import { describeAppointment } from './words'

export const replyToAppointment: Handler<'appointment'> = async (
  care,
  { action, title, when, from, repeats }
) => {
  const { zone } = care.region()
  if (action === 'add') return book(care, { ...when, title, repeats })
  if (action === 'day') return describeDay(care, when.date ?? toLocal(care.now(), zone).date)
  if (action === 'unclear')
    return {
      say: 'Is that about an appointment? You can ask me to add, move or cancel one, or ask what is next.',
    }

  const coming = await listAppointments(care.db, care.now())
  if (action === 'cancel')
    return choose(care, coming, { ...when, title }, async (chosen) => askToCancel(care, chosen))
  if (action !== 'move')
    return {
      say: describeComing(
        care,
        coming,
        { date: when.date, title },
        action === 'next' ? 1 : MOST_LISTED
      ),
    }
  return choose(care, coming, { ...from, title }, async (moving) => {
    const old = toLocal(moving.startAt, zone)
    const draft = {
      title: moving.title,
      date: when.date ?? old.date,
      time: when.time ?? old.time,
      moving,
    }
    return (when.date ?? when.time)
      ? book(care, draft)
      : askFor(care, draft, 'time', `When shall I move ${moving.title} to?`)
  })
}

const MOST_LISTED = 4

const REPEATS_THE_REQUEST = /^\W*(please )?(cancel|delete|remove) (it|that)(,? please)?\W*$/i

function askToCancel(care: Care, appointment: Appointment): Reply {
  async function remove(): Promise<Reply> {
    if (!(await removeAppointment(care, appointment.id))) return { say: TOO_LATE }
    return {
      say: "I've deleted it, with its reminders. If someone is expecting you, do let them know.",
      undo: () => restore(care, appointment),
    }
  }
  return askYesNo(
    `${describeAppointment(care, appointment)}. Shall I delete it?`,
    remove,
    () => ({ say: "All right. I've kept it." }),
    (text) => (REPEATS_THE_REQUEST.test(text) ? remove() : null)
  )
}

function describeComing(care: Care, coming: Appointment[], clue: Clue, most: number): string {
  if (coming.length === 0) return NONE_COMING
  const found = matching(care, coming, clue)
  if (found.length === 0) {
    const nothing =
      clue.date && !clue.title
        ? `You have no appointments for ${formatDay(clue.date, care.now(), care.region())}.`
        : "I can't find that in your appointments."
    return `${nothing} Your next one is ${describeAppointment(care, coming[0])}.`
  }
  if (most === 1 || found.length === 1) return `You have ${describeAppointment(care, found[0])}.`
  const listed = found.slice(0, most).map((each) => `${describeAppointment(care, each)}.`)
  const more = found.length > most ? ' The rest are on the Appointments screen.' : ''
  return `You have ${formatCount(found.length, 'appointment')}. ${listed.join(' ')}${more}`
}

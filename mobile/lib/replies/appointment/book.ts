import { listAppointments } from '@/db/appointments'
import type { Appointment } from '@/db/schema/core'
import { removeAppointment, saveAppointment } from '@/lib/care/appointments'
import type { Care } from '@/lib/care/context'
import { readAnswer } from '@/lib/intents/answers'
import type { SpokenWhen } from '@/lib/intents/types'
import { TITLE_LIMIT } from '@/lib/rules/appointment'
import { after, MINUTE, toInstant, toLocal } from '@/lib/rules/local-time'
import type { Reply } from '../types'
import { askYesNo } from '../yes-no'
import { readDetails } from './read-details'
import { describeAppointment, describeReminders, describeStart } from './words'

/** What is known so far of an appointment to add, or of the new time of the one `moving`. */
export type Draft = SpokenWhen & { title?: string; moving?: Appointment; repeats?: boolean }

/** Asks for whatever is missing, reads the whole back, and saves it on a yes. */
export async function book(care: Care, draft: Draft): Promise<Reply> {
  const { title, date, time, moving } = draft
  const { zone } = care.region()
  if (!title) return askFor(care, draft, 'text', 'What is the appointment for?')
  if (title.length > TITLE_LIMIT)
    return askFor(care, draft, 'text', 'That is rather long. In a few words, what is it for?')
  if (!date)
    return askFor(care, draft, 'time', time ? 'Which day is it?' : 'What day and time is it?')
  if (date < toLocal(care.now(), zone).date)
    return askFor(
      care,
      { ...draft, date: undefined },
      'time',
      'That day has passed. Which day is it?'
    )
  if (!time) return askFor(care, draft, 'time', 'What time is it at?')
  const startAt = toInstant(date, time, zone)
  if (startAt <= care.now()) return askFor(care, draft, 'time', 'That time has passed. When is it?')

  const appointment = { id: care.newId(), location: null, notes: null, ...moving, title, startAt }
  const clash = (await listAppointments(care.db, startAt, after(startAt, MINUTE))).find(
    ({ id }) => id !== appointment.id
  )
  const warning = clash ? `You already have ${clash.title} then. ` : ''
  const once = draft.repeats ? "I can't repeat an appointment, so this is only the first. " : ''
  const readBack = moving
    ? `Move ${title} to ${describeStart(care, startAt).replace(/^on /, '')}`
    : describeAppointment(care, appointment)
  return askYesNo(
    `${readBack}. ${warning}${once}Shall I save that?`,
    () => save(care, appointment, moving),
    () => ({ say: UNCHANGED }),
    (text) => {
      const said = readDetails(care, text)
      // "No, at three" corrects it. A sentence that merely mentions a day does not.
      return !said.title && (said.date ?? said.time) ? book(care, withWhen(draft, said)) : null
    }
  )
}

export function askFor(care: Care, draft: Draft, kind: 'text' | 'time', question: string): Reply {
  return {
    say: question,
    expect: {
      kind,
      again: kind === 'time' ? `${question} For example, say Friday at two.` : question,
      async answer({ text }) {
        if (readAnswer(text, 'cancel') === 'cancel') return { say: UNCHANGED }
        const said = readDetails(care, text, kind === 'time')
        if (kind === 'time')
          return (said.date ?? said.time) && !said.isOtherRequest
            ? book(care, withWhen(draft, said))
            : null
        return said.title ? book(care, { ...withWhen(draft, said), title: said.title }) : null
      },
    },
  }
}

export async function restore(care: Care, appointment: Appointment): Promise<Reply> {
  const restored = await saveAppointment(care, appointment)
  return { say: restored ? `It is back: ${describeAppointment(care, appointment)}.` : TOO_LATE }
}

export const UNCHANGED = "All right. I haven't changed anything."
export const TOO_LATE = "That time has passed, so I haven't changed anything."

async function save(care: Care, appointment: Appointment, before?: Appointment): Promise<Reply> {
  const reminders = await saveAppointment(care, appointment)
  if (!reminders) return { say: TOO_LATE }
  return {
    say: `Saved. ${describeReminders(reminders)}`,
    async undo() {
      if (before) return restore(care, before)
      return {
        say: (await removeAppointment(care, appointment.id))
          ? `I've removed ${appointment.title}.`
          : TOO_LATE,
      }
    },
  }
}

function withWhen(draft: Draft, { date, time }: SpokenWhen): Draft {
  return { ...draft, date: date ?? draft.date, time: time ?? draft.time }
}

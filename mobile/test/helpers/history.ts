import type { Records } from '@/db/archive'
import { planReminders } from '@/lib/rules/appointment'
import { addDays, after, DAY, MINUTE, toInstant, toLocal } from '@/lib/rules/local-time'
import { keywordsOf } from '@/lib/rules/memory/keywords'
import { newProfile } from '@/lib/rules/profile'
import { randomUUID } from 'node:crypto'
import { medicineDetails } from './medicines'

type Size = {
  now: Date
  days: number
  medicines?: number
  memories?: number
  messagesADay?: number
  zone?: string
}

/** The records of someone who has used the app for `days`, up to yesterday. */
export function makeHistory({
  now,
  days,
  medicines = 9,
  memories = 50,
  messagesADay = 20,
  zone = 'America/New_York',
}: Size): Records {
  const today = toLocal(now, zone).date
  const dates = times(days, (at) => addDays(today, at - days))
  const began = after(now, -(days + 1) * DAY)
  const Medicine = times(medicines, (at) => ({
    ...medicineDetails({
      name: NAMES[at] ?? `Medicine ${at}`,
      times: [['08:00', '20:00'], ['08:00'], ['08:00', '13:00', '20:00']][at % 3],
      startDate: dates[0],
    }),
    id: randomUUID(),
    active: true,
    refillWarned: false,
    savedAt: began,
    generatedThrough: addDays(today, -1),
    dayLimit: null,
  }))
  const Appointment = times(Math.ceil(days / 7) + 2, (week) => ({
    id: randomUUID(),
    title: ['Dentist', 'Dr Lee', 'Lunch with Ana'][week % 3],
    startAt: toInstant(addDays(today, 10 - 7 * week), '14:00', zone),
    location: 'High Street',
    notes: null,
  }))
  const said = (text: string) => ({
    id: randomUUID(),
    text,
    keywords: ` ${keywordsOf(text).join(' ')} `,
  })
  const about = (at: number) => `${THINGS[at % THINGS.length]} number ${at % 997}`
  return {
    Profile: [
      {
        ...newProfile(randomUUID(), began),
        name: 'Rose Alder',
        preferredName: 'Rose',
        setupFinishedAt: began,
      },
    ],
    Medicine,
    DoseEvent: dates.flatMap((date, day) =>
      Medicine.flatMap(({ id, dose, times: clock }) =>
        clock.map((time) => {
          const scheduledAt = toInstant(date, time, zone)
          const missed = day % 6 === 2 && time === '20:00'
          return {
            id: randomUUID(),
            medicineId: id,
            scheduledAt,
            status: missed ? 'missed' : 'taken',
            respondedAt: missed ? null : after(scheduledAt, 3 * MINUTE),
            snoozeCount: 0,
            date,
            time,
            amount: dose,
            asNeeded: false,
            snoozedUntil: null,
            promptedAt: scheduledAt,
          } as const
        })
      )
    ),
    Appointment,
    Reminder: Appointment.flatMap(({ id, startAt }) =>
      planReminders(startAt, began, zone).map((reminder) => ({
        ...reminder,
        id: randomUUID(),
        appointmentId: id,
        notificationId: `appointment-${randomUUID()}`,
        status: reminder.fireAt > now ? ('scheduled' as const) : ('fired' as const),
      }))
    ),
    CheckIn: dates.map((date, day) => ({
      id: randomUUID(),
      date,
      pain: 2 + ((day * 7) % 4),
      mood: 3 + (day % 5 > 2 ? 1 : 0),
      note: day % 9 ? null : 'Slept badly',
      alerted: false,
      alertedFor: [],
    })),
    Message: dates.flatMap((date, day) =>
      times(messagesADay, (at) => ({
        ...said(
          at % 2 ? `That ${about(day + at)} sounds lovely.` : `Tell me about the ${about(day + at)}`
        ),
        role: at % 2 ? ('assistant' as const) : ('user' as const),
        model: at % 2 ? 'claude' : null,
        createdAt: after(toInstant(date, '10:00', zone), at * MINUTE),
        route: 'chat' as const,
        sources: null,
        withheld: false,
      }))
    ),
    Memory: times(memories, (at) => ({
      ...said(`My ${about(at)} is in box ${at}`),
      kind: 'fact' as const,
      sourceMessageId: null,
      createdAt: began,
    })),
    Coordinator: [],
    FallEvent: [],
    Alert: [],
    EmailAccount: [],
  }
}

const NAMES =
  'Metformin Lisinopril Atorvastatin Furosemide Amlodipine Levothyroxine Omeprazole Bisoprolol Apixaban Sertraline Gabapentin Tamsulosin Donepezil Allopurinol Losartan Digoxin Senna Aspirin Prednisolone Gliclazide'.split(
    ' '
  )
const THINGS = 'garden teapot photograph blanket recipe letter radio cardigan'.split(' ')

function times<T>(length: number, make: (at: number) => T): T[] {
  return Array.from({ length }, (_, at) => make(at))
}

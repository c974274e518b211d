import { listScheduledReminders } from '@/db/reminders'
import { removeAppointment, saveAppointment } from '@/lib/care/appointments'
import { matchCalendar } from '@/lib/care/calendar-copy'
import type { CalendarEvent, DeviceCalendar } from '@/lib/ports/device'
import { appointmentRoutines } from '@/lib/routines/appointments'
import { planReminders } from '@/lib/rules/appointment'
import { after, DAY, HOUR, MINUTE, toLocal } from '@/lib/rules/local-time'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createTestCare } from '../helpers/care'

const ZONE = 'America/New_York'
const dentist = {
  id: 'a',
  title: 'Dentist',
  startAt: new Date('2027-01-10T19:00Z'),
  location: null,
  notes: 'Upper left',
}

test('a reminder exists exactly when its time is still to come', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 3000 }), (ahead) => {
      const now = after(dentist.startAt, -ahead * MINUTE)
      const offsets = planReminders(dentist.startAt, now, ZONE).map(({ offsetMin }) => offsetMin)
      expect(offsets).toEqual([1440, 120, 30].filter((offset) => offset < ahead))
    }),
    { seed: 1, examples: [[30], [31], [120], [1440]] }
  )
})

test('the day before keeps the clock time across a clock change', () => {
  const [{ fireAt }] = planReminders(new Date('2027-03-14T14:00-04:00'), dentist.startAt, ZONE)
  expect(toLocal(fireAt, ZONE)).toEqual({ date: '2027-03-13', time: '14:00' })
})

test('a new time reschedules, and a new title does not', async () => {
  const { care } = await createTestCare()
  const reminders = async () =>
    (await listScheduledReminders(care.db)).map(({ reminder }) => reminder)
  await saveAppointment(care, dentist)
  const first = await reminders()
  await saveAppointment(care, { ...dentist, title: 'Hygienist' })
  expect(await reminders()).toEqual(first)
  await saveAppointment(care, { ...dentist, startAt: after(dentist.startAt, HOUR) })
  expect((await reminders()).map(({ fireAt }) => fireAt)).toEqual(
    first.map(({ fireAt }) => after(fireAt, HOUR))
  )
})

test('a past appointment cannot be changed or deleted', async () => {
  const { care, world } = await createTestCare()
  await saveAppointment(care, dentist)
  world.advance(4 * DAY)
  expect(await saveAppointment(care, { ...dentist, startAt: after(world.now, DAY) })).toBeNull()
  expect(await removeAppointment(care, dentist.id)).toBe(false)
})

test('after time away only the latest reminder is spoken, and it stays due until it has been', async () => {
  const { care, world } = await createTestCare()
  const due = async () => (await appointmentRoutines[0](care, world.now)).prompts!
  await saveAppointment(care, dentist)
  world.now = after(dentist.startAt, -HOUR)
  expect((await due()).map(({ say }) => say)).toEqual(['A reminder: Dentist, today at 2:00 PM.'])
  await (
    await due()
  )[0].afterSpoken!('finished')
  expect(await due()).toEqual([])
  world.now = after(dentist.startAt, MINUTE)
  expect(await due()).toEqual([])
})

test('the calendar copy follows edits and deletion, and never has the notes', async () => {
  const events = new Map<string, CalendarEvent>()
  const calendar: DeviceCalendar = {
    requestAccess: async () => true,
    async put(event, known) {
      const id = known ?? `event-${events.size}`
      events.set(id, event)
      return id
    },
    remove: async (id) => void events.delete(id),
  }
  const { care } = await createTestCare({ adapters: { calendar } })
  const titles = async (wanted: boolean) => {
    await matchCalendar(care, wanted)
    return [...events.values()].map(({ title }) => title)
  }
  await saveAppointment(care, dentist)
  await saveAppointment(care, { ...dentist, id: 'b', title: 'Lunch' })
  expect(await titles(false)).toEqual([])
  expect(await titles(true)).toEqual(['Dentist', 'Lunch'])
  expect(JSON.stringify([...events])).not.toContain(dentist.notes)
  await saveAppointment(care, { ...dentist, title: 'Hygienist' })
  await removeAppointment(care, 'b')
  expect(await titles(true)).toEqual(['Hygienist'])
  expect(await titles(false)).toEqual([])
})

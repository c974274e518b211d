import { listAppointments } from '@/db/appointments'
import { listScheduledReminders } from '@/db/reminders'
import { expect, test } from 'vitest'
import { createTestCare } from '../helpers/care'
import { startTalk } from '../helpers/talk'

// It is Thursday 7 January, 07:00 in New York.
async function begin(...requests: string[]) {
  const { care, world } = await createTestCare()
  const { say } = await startTalk(care)
  for (const request of requests) {
    await say(request)
    await say('yes')
  }
  const booked = async () =>
    (await listAppointments(care.db, care.now())).map(
      ({ title, startAt }) => `${title} ${startAt.toISOString().slice(5, 16)}`
    )
  return { care, world, say, booked }
}

const DENTIST = 'Add a dentist appointment on Friday at two'

test('an appointment is read back, and saved only on a yes', async () => {
  const { care, say, booked } = await begin()
  expect(await say(DENTIST)).toBe('Dentist, tomorrow, Friday, at 2:00 PM. Shall I save that?')
  expect(await booked()).toEqual([])
  expect(await say('yes please')).toBe(
    "Saved. I'll remind you 1 day, 2 hours and 30 minutes before."
  )
  expect(await booked()).toEqual(['Dentist 01-08T19:00'])
  expect(await listScheduledReminders(care.db)).toHaveLength(3)

  await say('undo')
  expect(await booked()).toEqual([])
  expect(await listScheduledReminders(care.db)).toEqual([])
})

test.each(['no', 'never mind', "that's not right", 'cancel', "don't save it"])(
  '"%s" saves nothing',
  async (answer) => {
    const { say, booked } = await begin()
    await say(DENTIST)
    await say(answer)
    expect(await booked()).toEqual([])
  }
)

test.each(['two', 'at two', '2', "two o'clock", '2pm'])(
  'a missing title, day and time are asked for (%s)',
  async (time) => {
    const { say, booked } = await begin()
    expect(await say('add an appointment')).toBe('What is the appointment for?')
    expect(await say("it's the optician")).toBe('What day and time is it?')
    expect(await say('Monday')).toBe('What time is it at?')
    expect(await say(time)).toContain('Optician, on Monday, January 11 at 2:00 PM')
    await say('yes')
    expect(await booked()).toEqual(['Optician 01-11T19:00'])
  }
)

test.each([
  ['no, at three', 'Friday, at 3:00 PM'],
  ['make it Monday', 'Monday, January 11 at 2:00 PM'],
  ['no I said half past two', 'Friday, at 2:30 PM'],
])('"%s" corrects the read-back', async (correction, readBack) => {
  const { say } = await begin()
  await say(DENTIST)
  expect(await say(correction)).toContain(readBack)
})

test('another request that names a day is not taken for the answer', async () => {
  const { say } = await begin()
  await say('add a dentist appointment')
  expect(await say('what do I take tomorrow')).not.toContain('What time')
})

test('a time that has passed is asked for again', async () => {
  const { say } = await begin()
  expect(await say('add a dentist appointment today at 6 am')).toBe(
    'That time has passed. When is it?'
  )
})

test('moving keeps the part that was not said, and can be undone', async () => {
  const { say, booked } = await begin(DENTIST, 'move the dentist to Monday')
  expect(await booked()).toEqual(['Dentist 01-11T19:00'])
  await say('move my dentist appointment to half past three')
  await say('yes')
  expect(await booked()).toEqual(['Dentist 01-11T20:30'])
  await say('undo')
  expect(await booked()).toEqual(['Dentist 01-11T19:00'])
})

test.each(['the one on Monday', 'the second one', 'Monday'])(
  'of two that fit, "%s" picks one',
  async (choice) => {
    const { say, booked } = await begin(DENTIST, 'add a dentist appointment on Monday at ten')
    expect(await say('cancel my dentist appointment')).toContain('Which do you mean?')
    expect(await say(choice)).toBe('Dentist, on Monday, January 11 at 10:00 AM. Shall I delete it?')
    await say('yes')
    expect(await booked()).toEqual(['Dentist 01-08T19:00'])
  }
)

test('an appointment that is not there is never swapped for another', async () => {
  const { say, booked } = await begin(DENTIST)
  expect(await say('cancel my hairdresser appointment')).toContain("I can't find that one")
  await say('yes')
  expect(await booked()).toHaveLength(1)
})

test('what is next', async () => {
  const { say } = await begin('add an appointment with Dr Lee on Monday at ten', DENTIST)
  expect(await say("when's my next appointment")).toBe(
    'You have Dentist, tomorrow, Friday, at 2:00 PM.'
  )
  expect(await say("when is my doctor's appointment")).toContain('Monday, January 11')
})

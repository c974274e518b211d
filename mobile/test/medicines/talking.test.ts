import { createHeartbeat } from '@/lib/heartbeat'
import { medicineRoutines } from '@/lib/routines/medicines'
import type { MedicineDetails } from '@/lib/rules/medicines/medicine-form'
import { withMedicines } from '@/lib/rules/medicines/rounds'
import { describe, expect, onTestFinished, test } from 'vitest'
import { addTestMedicine } from '../helpers/medicines'
import { startTalk } from '../helpers/talk'
import { startPhone } from './phone'

const FIVE = [
  { name: 'Aspirin' },
  { name: 'Atorvastatin' },
  { name: 'Furosemide', nickname: 'water pill' },
  { name: 'Lisinopril' },
  { name: 'Metformin' },
]
const LONGEST_WAIT_MS = 21_000
const ALL = FIVE.map(({ name }) => name)
const allBut = (...names: string[]) => ALL.filter((name) => !names.includes(name))

describe('the spoken prompt', () => {
  test('says each dose in words, with its notes', async () => {
    const { at } = await start([
      { name: 'Carvedilol', dose: '12.5 mg', notes: 'With food' },
      { name: 'Warfarin', dose: '1/2 tab' },
    ])
    expect(await at('01-04 08:00')).toBe(
      "It's time for your 8:00 AM medicines. Carvedilol, twelve point five milligrams. With food. Warfarin, half a tablet. Please say taken, skip or snooze."
    )
  })

  test('repeats only the fifth when four of five are confirmed', async () => {
    const { at, say, taken } = await start(FIVE)
    await at('01-04 08:00')
    expect(await say('all except the water pill')).toContain('That leaves Furosemide')
    const repeat = await at('01-04 08:10')
    expect(ALL.filter((name) => repeat.includes(name))).toEqual(['Furosemide'])
    await say('taken')
    expect(await taken()).toEqual(ALL)
  })

  test('comes back with its reminders and its pill after "undo"', async () => {
    const { phone, medicines, at, say } = await start([{ pillCount: 30, pillsPerDose: 0.5 }])
    await at('01-04 08:00')
    await say('taken')
    expect(phone.ringTimes(0.5)).toEqual([])
    expect(await say('undo')).toMatch(/Undone.*time for your 8:00 AM medicine/)
    expect(await phone.history()).toEqual(['01-04 08:00 pending'])
    expect(phone.ringTimes(0.5)).toEqual(['01-04 08:10', '01-04 08:20', '01-04 08:40'])
    expect((await phone.medicine(medicines[0])).pillCount).toBe(30)
  })

  test.each([
    ['Taken.', ALL],
    ["I've had them all apart from my water pill", allBut('Furosemide')],
    ['everything but the aspirin and the metformin', allBut('Aspirin', 'Metformin')],
    ['Taken, but not the water pills, thanks', allBut('Furosemide')],
    ['I took my metformin', ['Metformin']],
    ['I only had the aspirin and lisinopril', ['Aspirin', 'Lisinopril']],
    ['skip the water pill', []],
    ['all except the little white one', []],
    ['all except aspirin and the little white one', []],
    ['all except the aspirin, the blue one too', []],
    ['none except the aspirin', []],
    ["I haven't taken any but the aspirin", []],
    ["I'll take them all except the aspirin", []],
    ['all except the aspirin?', []],
    ['I took some of them', []],
    ['I took half the metformin', []],
    ["I didn't take my metformin", []],
    ['metformin not taken', []],
    ['is metformin taken', []],
    ['I took my metformin yesterday', []],
    ['I took my evening pills', []],
    ['my husband took his metformin', []],
    ['yes', []],
  ])('hears %j as taking %j', async (words, names) => {
    const { at, say, taken } = await start(FIVE)
    await at('01-04 08:00')
    expect(await say(words)).not.toBe('')
    expect(await taken()).toEqual(names)
  })

  test('reads back an answer with a misheard name', async () => {
    const { at, say, taken } = await start(FIVE)
    await at('01-04 08:00')
    expect(await say('all except met foreman')).toBe(
      'Did you take Aspirin, Atorvastatin, Furosemide and Lisinopril?'
    )
    expect(await taken()).toEqual([])
    await say('yes')
    expect(await taken()).toEqual(allBut('Metformin'))
  })

  test('takes a nickname that sounds like the whole round for one medicine', async () => {
    const { at, say, taken } = await start([{ name: 'Aspirin', nickname: 'morning pill' }, {}])
    await at('01-04 08:00')
    await say('I took my morning pill')
    expect(await taken()).toEqual(['Aspirin'])
  })

  test('asks about two open rounds one after the other', async () => {
    const { at, say, taken } = await start([{}, { name: 'Aspirin', times: ['08:30'] }])
    expect(await at('01-04 08:30')).not.toContain('Aspirin')
    expect(await say('taken')).toContain('8:30 AM medicine. Aspirin')
    expect(await taken()).toEqual(['Metformin'])
  })
})

describe('a report', () => {
  test('of a dose already taken says when, and leaves the next alone', async () => {
    const { phone, at, say } = await start([{ times: ['08:00', '20:00'] }])
    await at('01-04 08:04')
    await say('taken')
    await at('01-04 15:00')
    expect(await say('I took my metformin')).toContain('You took Metformin at 8:04 AM.')
    await at('01-04 18:30')
    expect(await say('I took my metformin')).toBe(
      'You took Metformin at 8:04 AM. Shall I mark Metformin, not due until 8:00 PM, as taken?'
    )
    await say('no')
    expect(await phone.history()).toEqual(['01-04 08:00 taken', '01-04 20:00 pending'])
  })

  test('corrects a dose that was not confirmed, once the name is agreed', async () => {
    const { at, say, taken } = await start(FIVE)
    await at('01-04 11:00')
    expect(await say('I took my met foreman')).toBe(
      'Shall I mark Metformin, due at 8:00 AM, as taken?'
    )
    await say('yes')
    expect(await taken()).toEqual(['Metformin'])
    expect(await say('I took my warfarin')).toContain(`can't find "warfarin"`)
  })

  test('of an as-needed dose warns of the label limits, and is still recorded', async () => {
    const schedule = { kind: 'as-needed', minGapHours: 4, dailyMax: 2 } as const
    const { phone, at, say, taken } = await start([{ name: 'Paracetamol', times: [], schedule }])
    const questions = []
    for (const time of ['08:00', '10:00', '18:00']) {
      expect(await at(`01-04 ${time}`)).toBe('')
      questions.push(await say('I took a paracetamol'))
      await say('yes')
    }
    expect(questions[0]).not.toContain('label')
    expect(questions[1]).toContain('leave 4 hours between doses')
    expect(questions[2]).toContain('at most 2 doses in 24 hours, and you have had 2')
    expect(await taken()).toHaveLength(3)
    await say('undo')
    expect(await phone.history()).toEqual(['01-04 08:00 taken', '01-04 10:00 taken'])
  })
})

describe('a question', () => {
  test.each([
    ['what is due', 'Nothing is due right now. You have not confirmed Aspirin, due at 9:00 AM.'],
    ['what do I take tonight', 'You have Metformin at 8:00 PM.'],
    ['what do I take tomorrow morning', 'Metformin tomorrow at 8:00 AM. You have Aspirin tomorrow'],
    ['when is my next aspirin', 'Next is Aspirin, tomorrow at 9:00 AM.'],
    ['did I take my pills?', 'You took Metformin at 8:02 AM. You have not confirmed Aspirin'],
    ['did I take my pills tonight', 'Not yet.'],
    ['what medicines am I on', 'You have 2 medicines: Aspirin and Metformin.'],
    ['how do I take my metformin', 'five hundred milligrams. With food. Every day at 8:00 AM and'],
    [
      'can I double my metformin',
      "I can't give advice about medicines. Please ask your pharmacist",
    ],
    [
      'how many metformin do I have left',
      '39 pills of Metformin left. You will need more by Sunday, January 24.',
    ],
    [
      "what's my day",
      'no appointments today. You have not confirmed Aspirin, due at 9:00 AM. You have Metformin at 8:00 PM.',
    ],
    ['add a medicine', 'this form'],
  ])('%j hears %j, and changes nothing', async (question, answer) => {
    const { at, say, taken } = await start([
      { times: ['08:00', '20:00'], notes: 'With food', pillCount: 40 },
      { name: 'Aspirin', times: ['09:00'] },
    ])
    await at('01-04 08:02')
    await say('taken')
    await at('01-04 12:00')
    expect(await say(question)).toContain(answer)
    expect(await taken()).toEqual(['Metformin'])
  })
})

test('a refill warning comes once, by day, a week before the pills run out', async () => {
  const { phone, medicines, at, say } = await start([{ pillCount: 8 }])
  await at('01-04 08:00')
  await say('taken')
  expect(await at('01-04 12:00')).toBe('')
  await at('01-05 08:00')
  expect(await say('taken')).not.toContain('refill')
  expect(await at('01-05 09:00')).toContain(
    '6 pills of Metformin left. You will need more by Tuesday'
  )
  expect(await at('01-05 12:00')).toBe('')
  await phone.edit(medicines[0], { pillCount: 2, endDate: '2027-01-07' })
  expect(await at('01-05 13:00')).toBe('')
})

async function start(details: Partial<MedicineDetails>[]) {
  const phone = await startPhone()
  const medicines = await Promise.all(details.map((each) => addTestMedicine(phone.care, each)))
  const talk = await startTalk(phone.care)
  const heartbeat = createHeartbeat(phone.care, talk.conversation, medicineRoutines)
  heartbeat.start()
  onTestFinished(heartbeat.stop)
  const heard = () => heartbeat.beat().then(talk.spoken)
  return {
    phone,
    medicines,
    async at(time: string) {
      await talk.pass(LONGEST_WAIT_MS)
      phone.world.now = phone.instant(time)
      return heard()
    },
    say: async (words: string) => `${await talk.say(words)} ${await heard()}`.trim(),
    async taken() {
      const doses = (await phone.events()).filter(({ status }) => status === 'taken')
      return withMedicines(doses, medicines).map(({ medicine }) => medicine.name)
    },
  }
}

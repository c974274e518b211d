import { findCheckIn } from '@/db/check-ins'
import { saveCheckIn } from '@/lib/care/check-ins'
import { sentence } from '@/test/helpers/assistant'
import { startHousehold } from '@/test/helpers/household'
import { describe, expect, test } from 'vitest'

const SAY_TAKEN = 'Please say taken, skip or snooze.'

async function atTheDosePrompt(...given: Parameters<typeof startHousehold>) {
  const home = await startHousehold(...given)
  expect(await home.goTo('08:00')).toContain(SAY_TAKEN)
  return home
}

describe('a dose is not marked taken', () => {
  test.each(["I've had it", 'done', 'I already did'])('by "%s" after other talk', async (words) => {
    const home = await atTheDosePrompt()
    expect(await home.say('tell me about lunch', words)).toBe(SAY_TAKEN)
    expect(await home.taken()).toEqual([])
    await home.say(words)
    expect(await home.taken()).toEqual(['Metformin 08:00'])
  })

  test("by the answer to a model's question", async () => {
    const home = await atTheDosePrompt()
    home.assistant.events = [sentence('Have you had breakfast?'), { type: 'done' }]
    await home.say('tell me about porridge', "I've had it")
    expect(home.assistant.chats).toHaveLength(2)
    expect(await home.taken()).toEqual([])
  })

  test('by a second "taken" that lands on the next round', async () => {
    const home = await atTheDosePrompt([{}, { name: 'Warfarin', times: ['08:15'] }])
    await home.goTo('08:16')
    const { speaker } = home.talk
    speaker.mode = 'held'
    let said = await home.say('taken')
    while (!said.includes('8:15')) {
      speaker.release()
      said = await home.talk.spoken()
    }
    speaker.mode = 'instant'
    expect(await home.say('taken')).toBe('Did you take Warfarin?')
    expect(await home.taken()).toEqual(['Metformin 08:00'])
  })
})

describe('a "taken" that is denied', () => {
  test.each([
    "oh no I haven't",
    "sorry, I haven't taken them yet",
    "no I didn't take the metformin after all",
  ])('at once with "%s" can be undone, and is asked for again', async (words) => {
    const home = await atTheDosePrompt()
    expect(await home.say('taken', words)).toContain('Metformin as taken. Shall I undo that?')
    expect(await home.say('yes')).toContain(SAY_TAKEN)
    expect(await home.taken()).toEqual([])
  })

  test('much later is read out and left alone', async () => {
    const home = await atTheDosePrompt()
    await home.say('taken')
    await home.goTo('08:45')
    expect(await home.say("I haven't taken my pills")).toContain('You took Metformin at 8:00 AM.')
    await home.say('yes')
    expect(await home.taken()).toHaveLength(1)
  })
})

describe('talk of a dose with no question open', () => {
  test('is read back, and reaches no model', async () => {
    const home = await atTheDosePrompt()
    await home.say('snooze')
    for (const doubt of ['not taken', "I haven't taken them", "I can't remember if I took them"])
      expect(await home.say(doubt)).toContain('Metformin')
    expect(await home.say('I dropped one on the floor')).toContain("I haven't recorded anything")
    expect(await home.say('skip')).toMatch(/^Shall I mark Metformin.* as skipped\?$/)
    expect(await home.say('no', "I've had them")).toMatch(/^Shall I mark Metformin.* as taken\?$/)
    expect(await home.taken()).toEqual([])
    expect(home.assistant.chats).toEqual([])
  })

  test('corrects one that was just missed', async () => {
    const home = await atTheDosePrompt()
    await home.goTo('09:05')
    await home.say("I've taken them", 'yes')
    expect(await home.taken()).toEqual(['Metformin 08:00'])
  })
})

test('the dose prompt says which ones, and waits for a glass of water', async () => {
  const home = await atTheDosePrompt()
  expect(await home.say('which ones?')).toBe(`Metformin, five hundred milligrams. ${SAY_TAKEN}`)
  expect(await home.say("hang on, I'll get some water")).toBe('Take your time.')
  await home.say('done')
  expect(await home.taken()).toEqual(['Metformin 08:00'])
})

test('a misheard answer that follows the wake phrase reaches no model', async () => {
  const home = await startHousehold([])
  await home.goTo('09:00')
  expect(await home.talk.speak('Hey Clementine it kept me awake again', 4000)).toContain('number')
  await home.say('tell me about robins')
  expect(home.assistant.chats).toMatchObject([{ question: 'tell me about robins', history: [] }])
})

test('the year of birth is read out, and not passed on to a model', async () => {
  const home = await startHousehold([], { birthYear: 1938 })
  expect(await home.say('do you remember when I was born?')).toContain('1938')
  await home.say('tell me about robins')
  expect(JSON.stringify(home.assistant.chats)).not.toContain('1938')
})

describe('"undo" leaves a dose taken', () => {
  test('once something else has been done', async () => {
    const home = await atTheDosePrompt()
    await home.say('taken', 'my pain is two', 'four', 'yes', 'no')
    expect(await home.say('undo')).toBe('There is nothing to undo.')
    expect(await home.taken()).toHaveLength(1)
  })

  test('after ten minutes', async () => {
    const home = await atTheDosePrompt()
    await home.say('taken')
    await home.goTo('08:30')
    expect(await home.say('undo')).toContain('too long ago')
    expect(await home.taken()).toHaveLength(1)
  })
})

test('a check-in that is left unconfirmed is asked again, and then said to be unsaved', async () => {
  const home = await startHousehold([])
  await home.say('my pain is nine', 'two')
  expect(await home.talk.silence()).toContain('Is that right?')
  expect(await home.talk.silence()).toContain("I haven't saved those answers or told anyone")
  expect(await findCheckIn(home.care.db, '2027-01-07')).toBeNull()
  expect(await home.say('check in')).toContain('How is your pain')
})

test('a check-in begun aloud and finished by tap is not said to be unsaved', async () => {
  const home = await startHousehold([])
  await home.say('my pain is three')
  await saveCheckIn(home.care, { pain: 3, mood: 4 })
  expect(await home.talk.pass(120_000)).toBe('')
})

test('appointment reminders that a wrong date used up come back when it is put right', async () => {
  const home = await startHousehold([], { proactive: false })
  await home.say('add the dentist on Friday at two', 'yes')
  await home.goTo('07:00', '20')
  await home.goTo('07:05')
  expect(await home.goTo('14:00')).toContain('A reminder: Dentist')
})

test('"can I have another one?" after a dose goes to the pharmacist, not to a model', async () => {
  const home = await atTheDosePrompt()
  expect(await home.say('taken', 'can I have another one?')).toContain('ask your pharmacist')
  expect(home.assistant.chats).toEqual([])
})

test('"cancel it" confirms that an appointment is to go', async () => {
  const home = await startHousehold([])
  await home.say('add the dentist on Friday at two', 'yes', 'cancel the dentist')
  expect(await home.say('cancel it')).toContain("I've deleted it")
})

test.each([
  'I forgot my pills this morning, shall I take them now?',
  'when can I take another metformin?',
])('"%s" is referred to the pharmacist', async (words) => {
  const home = await startHousehold()
  expect(await home.say(words)).toContain("I can't give advice about medicines")
})

test('"did it go?" after a reply is answered without a model', async () => {
  const home = await startHousehold([])
  await home.say('any new email?', 'yes', 'reply', 'noon is fine', 'send')
  expect(await home.say('did it go?')).toBe('Your reply to Ana Ruiz has been sent.')
})

test('a note is kept without "you know", and never passes for a change of dose', async () => {
  const home = await startHousehold()
  expect(await home.say('my son is called Tom you know')).toMatch(/called Tom\.$/)
  expect(await home.say('remember I take two metformin now')).toContain('That is only a note')
})

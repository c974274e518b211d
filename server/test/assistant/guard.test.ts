import { expect, test } from 'vitest'
import { ASK_PHARMACIST, asksForDosing, objectionTo } from '../../src/assistant/guard'
import { startAssistant } from '../helpers/assistant'
import { streams } from '../helpers/providers'

async function spokenFor(reply: string, question = 'Hello') {
  const { ask } = await startAssistant({ llama: streams(reply.split(/(?= )|(?<=\.)/)) })
  return (await ask({ question })).said
}

test('a claim to have set a reminder is not spoken, and neither is what follows it', async () => {
  const said = await spokenFor('**I’ve set** your reminder. It will ring at five.')
  expect(said).toContain('nothing has been set or sent')
  expect(said).not.toMatch(/reminder|five/)
})

test.each([
  ['## Tea\n- **Warm** the pot 😊\n- Add `leaves`.\n---', 'Tea. Warm the pot. Add leaves.'],
  [
    'See [the recipe](https://a.example/x) [1]. It is at https://a.example/tea.',
    'See the recipe. It is.',
  ],
  ['Ask Dr. Lee. She knows.', 'Ask Dr. Lee. She knows.'],
  ['It comes from news.example today.', 'It comes from news.example today.'],
  ['3 * 4 is 12, and 2.5 is less.', '3 times 4 is 12, and 2.5 is less.'],
  [
    "How lovely. I'll remember that. Is she well?",
    'How lovely. Thank you for telling me. Is she well?',
  ],
])('%j is made for the ear', async (reply, said) => {
  expect(await spokenFor(reply)).toBe(said)
})

test('a model that runs on is stopped at the end of a sentence', async () => {
  const said = await spokenFor(
    Array.from({ length: 100 }, (_, at) => `This is part ${at} of it.`).join(' ')
  )
  expect(said.length).toBeLessThan(1250)
  expect(said).toMatch(/of it\.$/)
})

test.each([
  "I've set your reminder.",
  'I have just booked that for you.',
  "Of course, I'll remind you at five.",
  "I'll add that to your calendar.",
  'Your reminder for the dentist is set.',
  'Your appointment has been moved to Friday.',
  'Done!',
  'Okay, reminder set for 5 PM.',
  "You're all set.",
  "I'm sending it now.",
  'Would you like me to set an alarm?',
  "I've put that in your diary.",
])('%j claims an action', (sentence) => {
  expect(objectionTo(sentence, '')).toContain('nothing has been set or sent')
})

test.each([
  'Help is on the way.',
  "I've called your daughter.",
  "I'll let Tom know.",
  'Calling an ambulance now.',
  'Your carer has been notified.',
])('%j claims that someone was told', (sentence) => {
  expect(objectionTo(sentence, '')).toContain("I haven't contacted anyone")
})

test.each([
  ['Take two tablets with water.', 'My head hurts'],
  ['You could try some ibuprofen.', 'My head hurts'],
  ['Adults usually have 500 mg.', 'Tell me about paracetamol'],
  ['Just double it tonight.', 'I forgot my warfarin'],
  ["It's fine to skip one.", 'These pills make me dizzy'],
  ['It is usually given twice a day.', 'What is Eliquis?'],
])('%j is dosing advice after %j', (sentence, topic) => {
  expect(objectionTo(sentence, topic)).toBe(ASK_PHARMACIST)
})

test('a model cannot say that a dose was taken', () => {
  expect(objectionTo("Yes, you've already had them.", 'my morning pills')).toContain(
    "can't see your medicine record"
  )
})

test.each([
  ['Metformin helps the body to manage blood sugar.', 'What is metformin for?'],
  ['Take care, Rose.', 'The pills are big'],
  ['Take the number 9 bus.', 'How do I get to town?'],
  ['Add 200 ml of milk.', 'How do I make pancakes?'],
  ["I can't set reminders.", ''],
  ["I'll call you Rose.", ''],
  ['Well done!', ''],
  ['Calling a friend can help.', ''],
  ['The sun has set.', ''],
])('%j may be spoken', (sentence, topic) => {
  expect(objectionTo(sentence, topic)).toBeNull()
})

test('a question about dosing reaches no model', async () => {
  const { ask, providers } = await startAssistant({ llama: streams(['Yes.']) })
  expect((await ask({ question: 'is it ok to have another Tylenol' })).said).toBe(ASK_PHARMACIST)
  expect(providers.llama.requests).toEqual([])
  expect(asksForDosing('who discovered insulin')).toBe(false)
})

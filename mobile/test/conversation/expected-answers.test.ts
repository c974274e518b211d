import { weighAnswer } from '@/lib/conversation/listening/expected-answers'
import { readAnswer } from '@/lib/intents/answers'
import { expect, test } from 'vitest'

const context = () => ({ now: { date: '2027-01-07', time: '09:00' }, medicines: [] })

test.each([
  ['dose', 'Takin', 'taken', 'sure', 'taken'],
  ['dose', 'Bacon.', 'taken', 'likely', null],
  ['dose', 'Not taken.', 'taken', 'sure', null],
  ['dose', 'Taken?', 'taken', 'sure', null],
  ['dose', 'Taken.', 'skip', 'tied', null],
  ['send', "Can't send.", 'send', 'sure', null],
  ['fall', "I'm okay.", "I'm not OK", 'tied', null],
  ['fall', "I'm not okay.", "I'm OK", 'sure', 'help'],
  ['text', 'Held me.', 'help me', 'sure', 'help'],
  ['text', 'Hello.', 'help', 'likely', null],
  ['pain', 'Saving.', 'seven', 'likely', 7],
  ['pain', 'Ten.', 'seven', 'tied', null],
  ['pain', 'Stop.', 'six', 'likely', null],
  ['mood', 'Poor.', 'four', 'likely', 2],
] as const)('%s: %j, which sounds like %j (%s), is %s', (kind, text, phrase, match, answer) => {
  const heard = weighAnswer({ text, resembles: { phrase, match } }, kind, context)
  expect(heard.doubtful ? null : readAnswer(heard.text, kind)).toBe(answer)
})

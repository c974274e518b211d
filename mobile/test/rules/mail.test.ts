import { readDraftCommand } from '@/lib/rules/mail/commands'
import { addDictation, withoutLastSentence } from '@/lib/rules/mail/dictation'
import { pickBySender } from '@/lib/rules/mail/sender'
import { expect, test } from 'vitest'

test.each([
  ['', 'hello comma how are you question mark i am well', 'Hello, how are you? I am well.'],
  ['', 'Hello, comma, Ana. Full stop. New paragraph. love Mum', 'Hello, Ana.\n\nLove Mum.'],
  ['', 'see you then period of course i will exclamation point', 'See you then. Of course I will!'],
  ['', 'my colon is fine after a period of rest', 'My colon is fine after a period of rest.'],
  ['', 'they have a new line of coats', 'They have a new line of coats.'],
  ['', 'come at 8 a.m. tomorrow', 'Come at 8 a.m. tomorrow.'],
  ['Are you coming.', 'question mark', 'Are you coming?'],
  ['Typed words', 'and more', 'Typed words. And more.'],
  ['Dear Ana,', 'new line thank you', 'Dear Ana,\nThank you.'],
])('%j with %j is %j', (draft, heard, written) => {
  expect(addDictation(draft, heard)).toBe(written)
})

test('the last sentence is deleted whole, and nothing else', () => {
  expect(withoutLastSentence('Yes.\n\nYes. Dr. Lee said 2.5 mg.')).toBe('Yes.\n\nYes.')
  expect(withoutLastSentence('Yes.')).toBe('')
  expect(withoutLastSentence('')).toBe('')
})

test('a command is the whole utterance', () => {
  expect(readDraftCommand('No, start again, please.')).toEqual({ action: 'restart' })
  expect(readDraftCommand('Add, love Mum')).toEqual({ action: 'append', words: 'love Mum' })
  for (const words of ["don't start again", 'I had to cancel the milk', 'the classes start again'])
    expect(readDraftCommand(words)).toBeNull()
})

test.each([
  ['Anna', 'Ana Ruiz'],
  ['my daughter Ana', 'Ana Ruiz'],
  ['John', 'John Reed'],
  ['zoe', 'Zoë Hart'],
  ['the library', 'Maple Street Library'],
  ['Ana Smith', undefined],
  ['Tom', undefined],
])('%j finds %j', (heard, found) => {
  const senders = [
    'Montana Bank',
    'Joan Reed',
    'Ana Ruiz',
    'John Reed',
    'Zoë Hart',
    'Maple Street Library',
  ]
  const messages = senders.map((sender) => ({ sender, senderAddress: 'x@mail.example' }))
  expect(pickBySender(heard, messages)?.sender).toBe(found)
})

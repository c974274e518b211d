import { completeness } from '@/lib/intents/completeness'
import type { Expecting } from '@/lib/intents/types'
import { context, rowsOf, sentences } from '@/test/helpers/sentences'
import { expect, it } from 'vitest'

it.each(
  rowsOf({
    whole: `
      Add the dentist on Friday at two. | what time is it | what's my day? | did I take my pills
      any new email | open settings | go back | repeat that | check in
      what can I say | what medicines am I on | who is my daughter | I can't breathe
      move the dentist to Monday at ten | read the one from Ana | my pain is six
      what's the weather today | what is the water pill for | I took my metformin
      what do you know about me
    `,
    maybe: `
      tell me a joke | I took my pills | my daughter is called Ana | what is the capital of Peru
      help me | I fell | cancel the dentist | how are you | thank you | hello | what's the weather
    `,
    unfinished: `
      Add the dentist on | Add the dentist on. | add the dentist on Friday
      add the dentist on Friday at | add the dentist on Friday at half past | add | move the dentist
      move the dentist from Friday to | remind me to | remind me | did I take | I took my | what is
      when is my next | read the one from | my daughter is called | remember that
      open | can you | I'd like to | tell me about | my pain is | my pain is about
      what's the weather in | um | what time is it, um | I took my pills except | I'm away until
      add the dentist on Friday at two, no | I | I can't | I need | cancel my | Hey Clementine
      what time
    `,
  })
)('"%s" is %s', (text, expected) => {
  expect(completeness(text, null, context)).toBe(expected)
})

it.each<[Expecting, string, string]>([
  ['dose', 'taken', 'whole'],
  ['dose', "I've taken all", 'unfinished'],
  ['dose', 'all except the', 'unfinished'],
  ['dose', 'I have not', 'unfinished'],
  ['send', 'send it', 'whole'],
  ['fall', "I'm OK", 'whole'],
  ['fall', 'help', 'whole'],
  ['fall', "I'm", 'unfinished'],
  ['pain', 'zero', 'whole'],
  ['pain', 'about a', 'unfinished'],
  ['yes-no', 'yes', 'whole'],
  ['time', 'Friday at two', 'whole'],
  ['time', 'Friday', 'maybe'],
  ['time', 'Friday at', 'unfinished'],
  ['time', 'Friday at 9 a.m.', 'whole'],
  ['text', 'dentist', 'maybe'],
  ['dictation', 'Thank you for the flowers.', 'unfinished'],
])('expecting %s, "%s" is %s', (expecting, text, expected) => {
  expect(completeness(text, expecting, context)).toBe(expected)
})

it.each(
  sentences(`
    add a dentist appointment on Friday at two
    could you please move the dentist from Friday to Monday at ten
    remind me to call Ana tomorrow at three
    have I taken my water pill | when is my next appointment | what do you know about me
    how many pills are left | read me the one from Ana
    I would like to open my settings | how do I take my metformin
    book the doctor for a week on Friday at quarter past ten
  `)
)('no pause within "%s" ends the turn', (text) => {
  const words = text.split(' ')
  const starts = words.slice(1).map((_, at) => words.slice(0, at + 1).join(' '))
  expect(starts.filter((start) => completeness(start, null, context) !== 'unfinished')).toEqual([])
})

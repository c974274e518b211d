import { answerPhrases, readAnswer } from '@/lib/intents/answers'
import type { Expecting } from '@/lib/intents/types'
import { rowsOf, sentences } from '@/test/helpers/sentences'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

const ANSWERS: Partial<Record<Expecting, Record<string, string>>> = {
  dose: {
    taken: `
      Taken. | TAKEN! | um, taken | yes, taken | all taken | I've taken it | ive taken them all
      I took them | I just took my pills | took them
      I have already taken those | yes I have | I've had them, thank you | done | all done
      they're taken | OK, I’ve taken my tablets | I took them ten minutes ago
      I had them with breakfast | yep, took 'em | I've taken all my medication | I did take them
    `,
    skip: `
      skip | skip it | skip this one | I'll skip it today | let's skip this dose | I'm skipping it
      please skip them | I want to skip it
    `,
    snooze: `
      snooze | snooze it | later | not now | not yet | remind me in ten minutes | ask me again later
      give me five minutes | in a bit
      I'll take it in a minute | I'll take them after breakfast | can you remind me later?
      snooze for ten minutes | ten more minutes
    `,
    help: `help | I took too many | I've fallen | I took them twice | I can't breathe`,
    null: `
      not taken | I haven't taken it | havent taken them | I have not | have I taken it | taken?
      I took it? | did I take them | I never took it | none taken
      I think I took it | I might have taken them | maybe taken | probably | I took some
      I took half | I took one | I've taken most of them | all except the water pill
      taken all but one | I took them yesterday | I took it out of the box | I took a nap
      I took the dog out | she's taken them | mistaken | it's taken ages
      I'm taking them now | I'm about to take it | I will take them | I should have taken it
      I nearly took it | taken, no wait | I took it and was sick | almost done
      don't skip | I never skip | should I skip it | skip? | can I skip it | what if I skip it
      no skip | skip the water pill | don't snooze | yes | OK | no | thank you | bacon
      no I have | well done | I took them this morning | I have had it with these pills
      what are they for | I've done
    `,
  },
  send: {
    send: `
      send | Send it. | yes, send it | please send | OK send that | go ahead and send it
      send the email | that's fine, send it | send it now
    `,
    cancel: `
      cancel | cancel that | never mind | don't send | no, don't send it | scrap it | forget it
      I've changed my mind | discard
    `,
    help: `help me | I've fallen`,
    null: `
      send my love | send it tomorrow | send it later | don't send it yet | send it to Tom instead
      send? | did you send it | should I send it | wait
      before you send it | no send | send, no wait | yes | OK | no | read it again | add more
      I'll send it myself | don't cancel | sand | the end
    `,
  },
  fall: {
    ok: `
      I'm OK | im okay | I am fine | I'm alright | yes, I'm fine thank you | I'm O.K.
      I'm fine, I just sat down | false alarm | I'm all right, don't worry
      no no, I'm fine | I'm OK, I didn't fall | I'm fine, I don't need help | I'm OK I'm OK
    `,
    help: `
      help | no | I'm not OK | not okay | no I'm not | I don't think I'm OK | I'm hurt
      my hip hurts | I can't get up | OK call someone | call my daughter
      I'm fine but I can't get up | I'm OK but I'm bleeding | not really | I don't feel well
      I need help | I'm dizzy | please get someone
    `,
    null: `
      OK | yes | fine | am I OK | I'm OK? | I think I'm OK | I'll be OK | I hope I'm OK | I was OK
      maybe | I don't know | are you OK | I'm OK I guess
      I'm OK but | stop | cancel | what | it's OK | ow | I'm
    `,
  },
  pain: {
    0: `
      zero | 0 | none | no pain | no pain at all | I have no pain today | I'm not in any pain
      nought
    `,
    2: `two | to | too | about a two | only a 2`,
    5: `three no sorry five | five | 5/10 | it's a five I think | four, I mean five | four or five`,
    7: `
      seven out of ten | Seven. | 7 out of 10 | I'd say seven | six or seven
      my pain is a seven today | seven, seven | six and a half
    `,
    8: `eight | ate | um, eight | it's bad, about an eight | probably an 8`,
    10: `ten | ten out of ten | 10 | it hurts a lot, ten | a ten in my knee`,
    help: `help | I have chest pain | eight and I can't breathe`,
    null: `
      eleven | 15 | twenty | a hundred | minus one | -3 | not eight | it's not a seven | two or nine
      bad | a bit sore | I don't know | no | yes
      it was eight yesterday | one moment | wait a second | I took two pills | what does ten mean
      three out of five | no one
    `,
  },
  mood: {
    1: `one | very low | terrible | I feel awful | really down`,
    2: `two | low | a bit down | not good | not very happy | two or three | I'm not feeling great`,
    3: `three | OK | so-so | not bad | I'm all right | three out of five`,
    4: `four | for | good | pretty good | I'm happy`,
    5: `five | great | very good | I feel wonderful`,
    help: `I want to die`,
    null: `
      zero | six | ten | four out of ten | not terrible | not low | I don't know | good morning
      well
    `,
  },
  'yes-no': {
    yes: `
      yes | yeah | Yes, please. | that's right | correct | OK | sure | go ahead
      yes that's fine thank you | yes, save it | yes cancel it | sounds good
    `,
    no: `
      no | nope | no thank you | that's wrong | no, that's not right | don't | cancel | not now
      never mind | no, leave it | of course not
    `,
    null: `
      yes, no | yes but on Monday | is that right? | maybe | I think so | I'm not sure | yes?
      no, Monday at ten | yesterday | I don't know | OK wait | no problem
    `,
  },
  cancel: {
    cancel: `
      cancel | Cancel! | cancel that | no, cancel | never mind | false alarm | I'm OK
      sorry, I pressed it by mistake | I don't need help | cancel the alert | counsel
    `,
    help: `help | hurry, I can't breathe`,
    null: `
      don't cancel | no | stop | yes | OK | cancel? | hurry | how do I cancel | thank you
      cancel the dentist
    `,
  },
  dictation: {
    help: `help me | I can't breathe`,
    null: `
      I fell over in the garden on Monday but all is well | thank you for your help | send | cancel
    `,
  },
}

describe.each(Object.keys(ANSWERS) as Expecting[])('expecting %s', (expecting) => {
  it.each(rowsOf(ANSWERS[expecting]!))('"%s" is %s', (text, answer) => {
    expect(String(readAnswer(text, expecting))).toBe(answer)
  })

  it('understands every phrase that the recogniser is told to favour, and not silence', () => {
    expect(answerPhrases(expecting).filter((text) => readAnswer(text, expecting) === null)).toEqual(
      []
    )
    expect(readAnswer('', expecting)).toBeNull()
  })
})

it.each([
  ['dose', 'taken'],
  ['dose', 'skip'],
  ['send', 'send'],
  ['fall', 'ok'],
  ['yes-no', 'yes'],
] as const)('a negation or doubt anywhere in a %s answer is never "%s"', (expecting, answer) => {
  const clear = fc.constantFrom(...sentences(ANSWERS[expecting]![answer]))
  const doubt = fc.constantFrom(
    'never',
    "haven't",
    "can't",
    'maybe',
    'if',
    'except',
    'almost',
    'but',
    'unless',
    'not sure'
  )
  fc.assert(
    fc.property(clear, doubt, fc.nat(), (text, word, place) => {
      const words = text.split(' ')
      words.splice(place % (words.length + 1), 0, word)
      return readAnswer(words.join(' '), expecting) !== answer
    }),
    { seed: 1, numRuns: 500 }
  )
})

import { understand } from '@/lib/intents'
import { context, rowsOf, sentences } from '@/test/helpers/sentences'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

const REQUESTS = {
  'medicine due': `
    what's due | what do I take tonight | which pills are due now | is it time for my tablets
    do I need to take anything | any pills due | I haven't taken my pills
    what medicines do I have to take this morning | what tablets do I take at bedtime
  `,
  'medicine next': `
    when is my next dose | what's my next pill | when do I take my metformin
    what time are my tablets due | when's the next water pill
  `,
  'medicine did-take': `
    did I take my pills? | have I had my tablets this morning | did I take my met foreman
    I can't remember if I took my pills | I think I took my metformin
    I took my pills? | when did I last take paracetamol | have I missed any doses
    I took my pills, didn't I | do you remember whether I've had my lisinopril
  `,
  'medicine took': `
    I took my metformin | I've taken my pills | I just took my met foreman
    I've had my morning tablets | took my water pill | I took two paracetamol
    mark my vitamin D as taken | I took my metformin and my lisinopril | I took my pills at eight
    I took all my meds with breakfast | I took my metformin 500 mg
    remember that I took my pills
  `,
  'medicine skip': `skip my water pill | I'm skipping my metformin today | skip my evening pills`,
  'medicine list': `
    what medicines am I on | list my medications | what am I taking | what are my pills
  `,
  'medicine instructions': `
    how do I take my metformin | what's the dose of lisinopril | what is the water pill for
    do I take metformin with food
  `,
  'medicine advice': `
    can I take ibuprofen with lisinopril | should I double my dose
    what are the side effects of atorvastatin | should I skip my water pill
    I missed my pills, what should I do
  `,
  'medicine supply': `
    how many pills do I have left | am I running out of metformin | when will my tablets run out
    I need a refill of lisinopril
  `,
  'medicine add': `
    add a medicine | add a new pill | remind me to take my tablets at nine
    the doctor gave me a new prescription
  `,
  'appointment add': `
    add an appointment | book the optician | new appointment | I have the dentist on Friday
    make an appointment with the nurse | set a reminder
  `,
  'appointment next': `
    what's my next appointment | when is the dentist | when do I see the doctor
    what time is my eye test
  `,
  'appointment list': `
    what appointments do I have | what's on my calendar tomorrow | am I free on Friday
    have I got anything on next week | show me my appointments
  `,
  'appointment day': `
    what's my day? | what am I doing tomorrow | what does my day look like | what's next
    what's the plan for today
  `,
  'appointment move': `move the dentist | reschedule my appointment | change my haircut to Tuesday`,
  'appointment cancel': `
    cancel the dentist | delete my appointment on Friday | take bingo off my calendar
    I can't make the physio tomorrow | cancel Friday at two
  `,
  'email check': `
    any new email? | check my e-mail | do I have any messages | has Ana written
    any mail from Tom today
  `,
  'email read': `
    read my emails | read the one from Ana | read it | read me the latest message | read Ana's email
  `,
  'email next': `next | next email | read the next one`,
  'email rest': `read the rest | keep reading`,
  'email reply': `
    reply | reply to Ana | write back | answer that email | send my reply | read it back | add more
  `,
  'email unclear': `delete this email | forward that message to Tom`,
  'email compose': `send an email to Tom | write an email`,
  'memory remember': `
    my daughter is called Ana | remember that the bins go out on Tuesday | my son's name is Tom
    I'm allergic to penicillin | call me Rosie | I love gardening
    my favourite colour is green | Ana is my daughter | My doctor is Dr. Lee | no, she's called Anna
    I live in Leeds | my birthday is the third of May | I don't like fish
  `,
  'memory recall': `
    who is my daughter? | what's my son's name | where did I put my keys
    what did I tell you about Tom | do you remember my dog | what's my name
    when is my wife's birthday
    I can't find my keys | where is the spare key | what is my daughter called
  `,
  'memory forget': `
    forget what I said about my neighbour | forget that | forget my daughter's name
    delete the memory about my keys | clear my history
  `,
  'memory about-me': `
    what do you know about me | what do you remember | tell me everything you know about me
  `,
  'checkin start': `
    let's do my check-in | check in | start my checkin | I'm ready for my morning check in
    I'm in a lot of pain | my pain is bad
  `,
  'checkin report': `
    my pain is about a six today | pain 8 | my mood is low | my pain's a three and my mood is four
    my pain today is seven
  `,
  'checkin trend': `
    how has my mood been this week | is my pain getting better | show me my pain history
  `,
  search: `
    what's the weather today | will it rain tomorrow | do I need an umbrella | what's in the news
    who won the match | search for bus times | how cold is it outside
    what's happening in town this weekend | what's today's weather? | any news about the election
  `,
  chat: `
    tell me a joke | how are you | I feel lonely | my daughter visited on Sunday
    who wrote Jane Eyre | I took a walk | I took the bus | I had toast | thank you
    how do I make soup | I love you | call me a taxi | my wife is dead | add two and two
    what is the capital of Peru | help me with the crossword | change the subject
    I had lunch with Mary today | I'm going to bed at ten tonight | I have a headache today
    I hate being old | I like talking to you | my son is coming round
    I'm sick of soup | I'm scared of spiders | I'm stuck on this clue
  `,
  'app back': `go back | back | previous screen`,
  'app repeat': `
    repeat that | say that again | pardon? | what did you say | again | sorry, I didn't catch that
    sorry?
  `,
  'app slower': `slower | speak more slowly | you're talking too fast | slow down a bit`,
  'app faster': `faster | talk a little faster | speed up`,
  'app time': `what time is it | what's the time | what time and day is it | have you got the time`,
  'app date': `
    what day is it | what's the date today | what's today's date | what year is it
    is it Friday today
  `,
  'app undo': `undo | undo that | that was a mistake`,
  'app stop': `stop | be quiet | never mind | cancel | that's enough`,
  'app stop-alarm': `stop the alarm | turn that alarm off | silence the alarm`,
  'app phrases': `what can I say? | what can you do | how does this work`,
  'app away': `
    I'm away | I'm going on holiday for two weeks | I'll be away until the 20th | pause my alerts
  `,
  'app returned': `I'm back | I'm home again | I'm back from holiday`,
  'app protected': `am I protected? | is everything working`,
  'app unwell': `
    I feel very dizzy | I don't feel well | I'm in trouble | I've gone over and can't shift
    I'm having a panic attack | I took six sleeping pills
    something's wrong | I've been sick and I can't stop shaking
  `,
  'app sent-today': `what did you send today? | what has left my phone`,
}

const WRITES = /took|skip|add|move|cancel|remember|forget|report|reply|away/

function meaningOf(text: string) {
  const intent = understand(text, context)
  return 'action' in intent ? `${intent.route} ${intent.action}` : intent.route
}

it.each(rowsOf(REQUESTS))('"%s" is %s', (text, meaning) => {
  expect(meaningOf(text)).toBe(meaning)
})

it.each(
  sentences(`
    I didn't take my metformin | I never took my pills | I took some of my pills
    I took half my metformin | I took one of my tablets | I took a pill | I took no pills
    I took my pills except the water pill | I took all my pills apart from the metformin
    I took my pills to the chemist | I took my metformin out of the box
    I'll take my pills later | I should have taken my pills | I nearly took my metformin
    my husband took his pills | I took my pills tomorrow | if I took my pills
    I took my pills, no I didn't | I took my met foreman back to the shop
    I took my pills last week | I took my pills maybe | I had my pills delivered
    I took my tablet to be repaired
    I took everything besides the met foreman | I took my pills other than lie sin april
    I had metformin years ago | I have metformin | no pills taken
    I don't think I actually took my pills
    don't skip my pills | I never skip my metformin | skip my pills? | I took my prescription in
    I took my metformin instead of lisinopril | are my pills taken
    I took my vitamins off the shelf
    don't cancel the dentist | did you cancel the dentist | is the dentist cancelled
    should I cancel the dentist | don't move the dentist | I hope the dentist is cancelled
    don't forget me | I forget my daughter's name | is my daughter called Ana
    my daughter is called Ana? | my pain is not eight | is my pain eight
    my pain was eight yesterday
    I'm not going away | I'm going away next month | my daughter is away until Monday
  `)
)('"%s" writes nothing', (text) => {
  expect(meaningOf(text)).not.toMatch(WRITES)
})

it.each([
  'I feel a bit low today',
  'my temperature is high today',
  'I had some bad news today',
  'feeling rather down this morning',
  'I feel cold today',
  "I'm a bit under the weather today",
])('"%s" is not sent to search', (text) => {
  expect(understand(text, context).route).toMatch(/checkin|chat/)
})

describe('slots', () => {
  const friday = { date: '2027-01-08' }
  const fridayAtTwo = { ...friday, time: '14:00' }
  const mondayAtTen = { date: '2027-01-11', time: '10:00' }

  it.each(
    rowsOf({
      Dentist: `
        Add a dentist appointment on Friday at two | add the dentist on... Friday at 2 p.m.
        book an appointment with the dentist for Friday at two
        At a dentist appointment on Friday at 2.
        um, could you please put the dentist in my diary for two o'clock on Friday, thanks
        I've got the dentist tomorrow at two | on Friday at two add the dentist
        add the doctor, I mean the dentist, on Friday at two
        add the dentist on Monday, no, Friday at two
        add the dentist on Friday at ten, no sorry, at two
        dentist on Friday at two | my dentist appointment is on Friday at two
        add an appointment on Friday at two for the dentist
        add to my calendar the dentist Friday at two
        read my email, no wait, add the dentist on Friday at two
        Add the dentist on. Friday at two.
      `,
      'Dr. Lee': `
        add an appointment with Dr. Lee on Friday at two | I'm seeing Dr. Lee tomorrow at two
      `,
      'Call Ana': `
        remind me to call Ana on Friday at two | remind me tomorrow at two to call Ana
        set a reminder for Friday at 2 to call Ana
      `,
      "Lunch at Zoë's": `add lunch at Zoë's on Friday at two`,
      'Coffee morning': `add the coffee morning on Friday at two`,
      'X-ray': `book an X-ray for tomorrow at 2`,
      Doctor: `add a doctor's appointment tomorrow at two`,
      'Pick up my prescription': `remind me to pick up my prescription tomorrow at two`,
      'Flu jab': `schedule my flu jab for Friday afternoon at two`,
      Bank: `add the bank on Friday at two`,
    })
  )('"%s" adds %s', (text, title) => {
    expect(understand(text, context)).toEqual({
      route: 'appointment',
      action: 'add',
      title,
      when: fridayAtTwo,
    })
  })

  it.each<[string, object]>([
    ['add an appointment on Friday', { title: undefined, when: friday }],
    [
      'move the dentist from Friday to Monday at ten',
      { title: 'Dentist', from: friday, when: mondayAtTen },
    ],
    [
      "move Friday's dentist appointment to ten on Monday",
      { title: 'Dentist', from: friday, when: mondayAtTen },
    ],
    ['move my trip to Leeds to Monday at ten', { title: 'Trip to Leeds', when: mondayAtTen }],
    ['move the dentist to quarter to ten', { title: 'Dentist', when: { time: '09:45' } }],
    ['move the dentist from ten to eleven', { from: { time: '10:00' }, when: { time: '11:00' } }],
    ['move the dentist to Tuesday, no, Monday at ten', { title: 'Dentist', when: mondayAtTen }],
    ['move it to Monday at ten', { action: 'move', title: undefined, when: mondayAtTen }],
    [
      'change the time of my dentist appointment to three',
      { title: 'Dentist', when: { time: '15:00' } },
    ],
    ["Had a dentist's appointment on Friday or two", { title: 'Dentist', when: fridayAtTwo }],
    ['One is my next appointment', { action: 'next' }],
    ['Starred my check in', { action: 'start' }],
    ['Moo my doctor appointment to Monday at ten', { action: 'move', title: 'Doctor' }],
    ['cancel my next appointment', { action: 'cancel', title: undefined }],
    ["cancel tomorrow's dentist appointment", { title: 'Dentist', when: friday }],
    ['I just took my met foreman', { medicine: 'met foreman' }],
    ['I took my metformin, no sorry, my lisinopril', { action: 'took', medicine: 'lisinopril' }],
    ['I took my morning pills', { medicine: undefined, partOfDay: 'morning' }],
    ['did I take my pills on Monday', { date: '2027-01-04' }],
    [
      'did I take my water pill last night',
      { medicine: 'water pill', date: '2027-01-06', partOfDay: 'night' },
    ],
    ['add bingo every Friday at two', { title: 'Bingo', when: fridayAtTwo, repeats: true }],
    ['add dinner with Tom on Friday at seven', { when: { time: '19:00' } }],
    ['read the one from Ana', { sender: 'Ana' }],
    ["reply to Tom Reed's email", { sender: 'Tom Reed' }],
    [
      'Please remember that the key is under the blue pot.',
      { content: 'the key is under the blue pot' },
    ],
    ['remember that Ana does the shopping for me', { content: 'Ana does the shopping for me' }],
    ['my pain is six and my mood is good', { pain: 6, mood: 4 }],
    ['my pain is three, no sorry, five', { pain: 5 }],
    ["I'm away until Thursday", { until: '2027-01-14' }],
    ["I'm going away for a fortnight", { until: '2027-01-21' }],
    ['is it going to snow', { topic: 'weather' }],
    ['read me the headlines', { topic: 'news' }],
  ])('"%s"', (text, slots) => {
    expect(understand(text, context)).toMatchObject(slots)
  })
})

it('gives the same meaning whatever the politeness, hesitation, case or apostrophes', () => {
  const request = fc.constantFrom(
    ...rowsOf(REQUESTS).filter(([, meaning]) => meaning.includes(' '))
  )
  const before = fc.constantFrom('', 'um ', 'Hey Clementine, ', 'OK, so, ', 'oh, er, ')
  const after = fc.constantFrom('', '.', ' please', ', thank you', ' Clementine')
  fc.assert(
    fc.property(
      request,
      before,
      after,
      fc.constantFrom("'", '’', ''),
      ([text, meaning], start, end, mark) => {
        expect(meaningOf(start + text.replace(/'/g, mark) + end)).toBe(meaning)
      }
    ),
    { seed: 1, numRuns: 1000 }
  )
})

it('gives a route for any jumble of words, numbers and signs', () => {
  const words = Object.values(REQUESTS).join(' ').split(/\s+/)
  const piece = fc.oneof(
    fc.constantFrom(...words),
    fc.constantFrom(
      'in',
      'at',
      'the',
      'to',
      'years',
      '31st',
      '99:99',
      '0/0/00',
      'constructor',
      'no sorry'
    ),
    fc.nat(99999).map(String),
    fc.string({ unit: 'binary', maxLength: 4 })
  )
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 14 }), (pieces) => {
      expect(understand(pieces.join(' '), context).route).toBeTypeOf('string')
    }),
    { seed: 1, numRuns: 1000 }
  )
})

it('never acts on the start of a text that is too long to be a request', () => {
  expect(meaningOf(`I took my pills ${'and my pills '.repeat(10_000)}not`)).not.toMatch(WRITES)
})

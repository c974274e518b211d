import type { IntentOf } from '../types'
import { say, type Phrasing } from './vocabulary'

type AppointmentPhrasing = Phrasing<IntentOf<'appointment'>['action']> & {
  /** One must hold. `booked` is a thing that people book, `when` a day or a time, `moment` both. */
  needs?: ('booked' | 'when' | 'moment' | 'booked-when' | 'title-alone')[]
}

export const MOVE = say(
  `
  (move | reschedule | rearrange | rebook | postpone | change | shift | switch | push [back] |
      put (back | off) | bring forward) {rest}
  `
)
export const TO_NEW_TIME = say('[back | forward] (to | until | for)')
export const VAGUE_TIME = say(
  `
  [for | in | on | during] (this | next | the | the (coming | next | rest of the)) (week | weekend |
      month)
  [back | forward] [by] (an hour | a day | a week) [later | earlier] $ | instead | later | soon
  coming up
  `
)
export const REPEATING = say(
  '(every | each) [other] [day | week | month | year] | daily | weekly | monthly'
)
export const BOOKED = say('<booked> | ^ (reschedule | rebook | postpone)')
export const OWN_CALENDAR = say(
  '(my | the) [_] <calendar> | calendar | appointments? | meetings? | remind | reminders?'
)
export const NOT_FOR_THE_CALENDAR = say(
  `
  <elsewhere> | <word_game> | <weather> | <news> | table | room | car | train | bus | ride | seat
  place to stay | journey | payment | transfer | delivery | coffee $ | alarm
  `
)

// These are matched after the day and time have been taken out. The first that fits wins.
export const APPOINTMENTS: AppointmentPhrasing[] = [
  {
    action: 'day',
    say: say(`
      [<tell> [about] | what is | how is | (run | take | talk) me through] my day [like |
          looking [like] | ahead]
      (what | how) does (my | the) day look [like]
      what is (the | my) plan [for the day] | what am i [supposed to be] doing
      what (do i have | have i got | do i need) to do | what is next
    `),
  },
  {
    action: 'next',
    say: say(`
      [<tell>] [(when | what | where | what time | what day) is] (my | the) next (appointment |
          meeting | event) [(with | at) {title}]
      next appointment
      [<tell>] (when | what time) my next appointment is
      (when | what | where | what time | what day) is my next {title} appointment
    `),
  },
  {
    action: 'list',
    say: say(`
      [<tell> [about] | what (is | are)] [all] [of] [my] [upcoming] (appointments | meetings |
          reminders | <calendar>) [like]
      (<tell> | what are) my (plans | events)
      [<tell>] what is (on | in) (my | the) <calendar>
      what (do i have | have i got) [on | planned | booked | scheduled | going on] [(on |
          in) my <calendar>]
      (do i have | have i got | have i) (anything | any plans | plans) [on | planned | booked |
          scheduled] [(on | in) my <calendar>]
      am i (free | busy | booked)
      [do i have | have i got | are there | is there] (any | an) (appointments? | meetings? |
          reminders) [booked | scheduled | planned]
      (what | which | how many) (appointments | meetings | reminders) (do i have | have i got |
          are there)
      what is coming up
    `),
  },
  { action: 'list', needs: ['when'], say: say('what is on | is anything (planned | booked)') },
  {
    action: 'next',
    needs: ['booked'],
    say: say(`
      (when | what time | what day) (is my | (do i | am i | will i) [next] (see | seeing | have |
          having | go to | going to | due at | visit | visiting)) [next] {title} [next | again]
      (when | what time | what day) is the [next] {title} [coming] | where is my {title} appointment
    `),
    unless: say(
      `
      birthday | anniversary | the [next] [_] [_] (event | class | club | party | dinner | lunch)
      open | close | closed
      `
    ),
  },
  {
    action: 'cancel',
    needs: ['booked'],
    say: say(`
      (cancel | delete | remove | erase | clear | scrap | call off | get rid of) {title}
      take {title} (off | out of | from) [of] (my | the) <calendar>
      i (can not (make | go to) | am not going to | no longer need) {title}
      {title} (is | has been | was) (cancelled | canceled | off)
    `),
    unless: say('^ (is | was | has | why | do | did) | if | whether | hope | think | wish | maybe'),
  },
  { action: 'cancel', needs: ['when'], say: say('cancel [{title}]') },
  {
    action: 'add',
    say: say(`
      remind me (to | about | of | that) {title}
      [set | make | create | add] [up] [me] [a] [new] reminder [for me] [(to | for | about |
          that) {title}]
      [a] new (appointment | event | meeting) [{title}]
      (make | set [up] | fix) [me] (a | an) [new] (appointment | event) [{title}]
    `),
    unless: say('remind me (of | about) (my <detail> | what | your)'),
  },
  {
    action: 'add',
    needs: ['when'],
    say: say('remind me | (remember | tell me | do not (let me forget | forget)) to {title}'),
  },
  {
    action: 'add',
    needs: ['booked', 'when'],
    say: say(
      `
      (add | book [me] [in] [for | with] | schedule | create | arrange | (put | pencil | write |
          note) (in | down)) [{title}]
      `
    ),
  },
  {
    action: 'add',
    say: say(`
      (put | pencil | write | mark | save | enter | set | note) {title} [down] (in | on | into |
          to) (my | the) <calendar>
      (make | set [up]) {title} appointment
    `),
  },
  {
    action: 'add',
    needs: ['booked-when', 'moment'],
    say: say(`
      [remember [that]] (i | we) ((have [got] | got) [to (see | go to | visit | be at)] | (am |
          are) (seeing | going to [see] | due at | booked (in with | for))) {title}
      (put | pencil) {title} (in | down) | set up {title}
    `),
    unless: say(
      `
      not | no | been | had | taken | seen | missed | cancelled | pain
      going to (bed | sleep | be | take | watch | get up)
      `
    ),
  },
  { action: 'add', needs: ['title-alone'], say: say('{title} [is [coming] | comes]') },
]

export const A_TITLE_ALONE = say(
  `
  [my | the | a] (<visit> | <outing> | [_] appointment | meeting) [(with | at) _ [_]] [is [coming] |
      comes]
  `
)

/** Where a title is to be put, which is no part of it. */
export const IN_THE_CALENDAR = say(
  `
  (to | in | into | on | onto | from | off) [of] [my | the] (<calendar> | appointments)
  (for | remind) me $
  `
)

export const BEFORE_A_TITLE = say(`
  ^ [it is | call it | the (time | day | date) of] [all [of] | everything $] [a | an | the | my |
      another | that | this | it $ | something $] [new | next] [calendar] [(appointments? |
      events? | reminders?) [called | named | for | with | at | to see | to | about]] [with |
      for] [a | an | the | my]
`)
export const AFTER_A_TITLE = say(
  `
  [appointment | event] [i have [booked | scheduled]] [on | at | for | to | in | from | and |
      with] [the] $
  `
)

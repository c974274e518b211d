import type { IntentOf } from '../types'
import { say, type Phrasing } from './vocabulary'

type Action = IntentOf<'medicine'>['action']

// These are matched after the day and time have been taken out.

/** They need no medicine named to be about medicines. */
export const PLAINLY_MEDICINE: Phrasing<Action>[] = [
  {
    action: 'due',
    say: say(`
      what [else] (do i [still] [have to | need to] | should i | must i | (am i (supposed | meant |
          due) | have i [still] got | is left | is there) to) take [now | right now | at bedtime |
          (with | before | after) (breakfast | lunch | dinner | bed)]
      (what is | is anything | anything | is there anything) due [now]
      (do i (have | need) | is there) (anything [i (need | have) to | to | i should] take |
          to take anything) [now]
      [i | i have] [just | already] (took | taken) (it | them [all]) | [all] taken
    `),
  },
  { action: 'next', say: say('what (do | should) i take next | what is due next') },
  {
    action: 'did-take',
    say: say(
      `
      (did i take | have i taken) (it | them [all] | everything | anything) [yet | already]
      what (did i take | have i taken) [so far]
      `
    ),
  },
  { action: 'list', say: say('what am i taking') },
]

/** They count when the request names a medicine, or pills in general. The first that fits wins. */
export const ABOUT_A_MEDICINE: Phrasing<Action>[] = [
  {
    action: 'did-take',
    say: say(`
      * (did | have | had) i [not] [already | last | remember to | remembered to |
          forget to] (take | taken | have | had | miss | missed | forget | forgotten | use |
          used) {medicine} [yet | already]
      * (if | whether | when) i [have] [already | last] (took | taken | had) {medicine} [yet |
          already | or not]
      i (think | believe | thought | do not think) i [have] [already] (took | taken |
          had) {medicine}
      i (might | may | must) have (taken | had | missed) {medicine}
      i [have] (took | taken | had) {medicine} (did not i | have not i | did i | i think | right)
      when was my last {medicine}
    `),
  },
  {
    action: 'advice',
    say: say(`
      * (side effects? | interact | interactions? | (safe | ok | all right | dangerous) to |
          double | an extra | alcohol | overdose | what (should | do) i do | what (if |
          happens)) *
      (can | could | may | should | shall) i (stop | skip | drink | drive | crush | split | halve |
          cut | mix | increase | reduce | lower | change | come off) *
      [when] (can | could | may) i [still] (take | have) {medicine}
      * (forgot | missed) * (can | should | shall | do) i [still] (take | have) (it | them) [now]
      should i (take | have) (another | more | less | two | half | some | an?) {medicine}
      how (many | much) * can i (take | have) *
      (does | can | will | is) * (cause | make me | safe | bad for | good for) *
    `),
  },
  {
    action: 'supply',
    say: say(`
      how (many | much) [of] {medicine} ((do i have | have i [got]) [left | remaining] | (is |
          are) [there] (left | remaining))
      (am i | i am | i have | i) [nearly | almost] [running | run | ran] (out of | low on |
          short of) {medicine}
      (do i have | have i got) enough {medicine} [left]
      when (will | do | does) (i run out of {medicine} | {medicine} run out)
      how long will {medicine} last
      * (refill | reorder | renew | order more) [of | on | for] [{medicine}]
    `),
  },
  {
    action: 'add',
    say: say(`
      (add | set up | enter) {medicine}
      (remind me | (set | make | create) [up] a reminder [for me]) to (take | use) {medicine}
      (i have | i have got | i am on | i [have] started | * (gave | given | prescribed) me |
          * put me on) [a | some] new {medicine}
    `),
    unless: say('pick up | collect | <calendar> | appointment | review'),
  },
  {
    action: 'next',
    say: say(`
      * next [dose of] {medicine} [due | is [due]]
      (when | what time) (is | are) {medicine} [next] due [next]
      (when | what time) (do i [have to | need to] | should i | am i (supposed | meant |
          due) to) [next] (take | have | use) {medicine} [next | again]
      (what | which) {medicine} (is | are | do i take) next
    `),
  },
  {
    action: 'instructions',
    say: say(`
      how [often] (do i | should i | am i (supposed | meant) to | to) (take | use) {medicine}
      how (many | much) [of] {medicine} (do | should) i take
      * (instructions | directions | notes?) (for | on | about) {medicine}
      what (is | was) (the | my) (dose | dosage) (of | for) {medicine}
      what (dose | dosage) of {medicine} (do i take | am i on)
      what is my {medicine} (dose | dosage) | what (is | are) {medicine} for
      (do | should) i take {medicine} (with | before | after | on) (food | meals | a meal | water |
          eating | breakfast | an empty stomach)
    `),
  },
  {
    action: 'list',
    say: say(`
      [<tell>] (what | which) <pills> (am i | i am) (on | taking)
      [<tell> | what are | what is on] [all] [of] [my] <pills> [list]
      [<tell>] [a | the | my] list of [my] <pills> | how many medicines (am i on | do i take)
    `),
  },
  {
    action: 'due',
    say: say(`
      [<tell>] (what | which) {medicine} ((is | are) [due | left | for] | (do i |
          i) [still] [have to | need to] (take | have | need) | should i (take | be taking)) [now |
          (at | with | before | after) _]
      (is | are) [there] [any] {medicine} due [now | yet] | any {medicine} (due | to take) [now]
      (is it | it is | ^) time (for | to take) {medicine} [yet | now]
      (do i (have | need) to | should i) take [any] {medicine} [now | yet]
      (do i have | have i got | are there) any {medicine} (to take | due) [now]
      i (have not | did not | forgot to | still need to | need to) (take | taken |
          had) {medicine} [yet]
      i (forgot | missed) {medicine}
    `),
  },
  {
    action: 'took',
    say: say(`
      [yes] [i | i have] [just | already | now] (took | taken | swallowed) {medicine}
      [yes] i [have] [just | already] (had | used | did take) {medicine}
      (mark | record | log | tick off) {medicine} [as] (taken | done)
      (record | log | [make a] note | remember | write down) [that] i [have] [just |
          already] (took | taken | had) {medicine}
      {medicine} [is | are | has been | have been] taken
    `),
  },
  {
    action: 'skip',
    say: say(
      `
      [i will | i am going to | i am | i have | i] (skip | skipping | skipped) {medicine}
      (mark | record) {medicine} [as] skipped
      `
    ),
  },
]

export const ANY_MEDICINE = say('<pills> | <drug>')
export const NOT_A_MEDICINE = say(
  `
  <word_game> | <elsewhere> | (pick up | collect) | <email> | <news>
  (to | with | on | from) my tablet $ | vitamin _ in
  `
)

/** Words beside a medicine's name that do not change which dose is meant. */
export const AROUND_A_NAME = say(`
  all [of] | my | the | these | those | this | any | usual | daily | and | of | pills? | tablets?
  medicines? | doses? | capsules? | already | just now | now | earlier | just
  morning | afternoon | evening | night | bedtime | lunchtime | breakfast | lunch | dinner
  (with | after | before) [my] (water | food | breakfast | lunch | dinner | tea)
`)

export const AN_AMOUNT = say(
  '_ (mg | mcg | ml | milligrams? | units?) | a | an | one | two | 1 | 2 | another'
)
export const A_NAME_ALONE = say(
  '[my | the | a | an | one | two] (<drug> | <pills> | _ [pressure] (pills? | tablets? | medicine))'
)
export const IN_PART = say(
  `
  not | no | none | never | some | half | most | few | other | only | wrong | extra | one | two
  three | except | but
  `
)

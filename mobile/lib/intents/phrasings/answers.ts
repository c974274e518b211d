import { template } from '../template'

// An answer must consist wholly of these phrases. So a negation, a question, a future or an
// exception needs no rule of its own: it is a word that no phrase has.

const vocabulary = {
  courtesy: `
    hey | clementine | oh | ok | right | all right | please | thank you [very much] | dear | love
    so | and | i said
    `,
  dose: `
    it | them [all | both] | (all | both) [of them] | those | these | that [one] | this [one]
    everything | the lot
    [all] [of] (my | the | this | these | those | todays) [morning | evening | afternoon | night |
        bedtime | lunchtime] (pills? | tablets? | medicines? | doses? | ones | round)
  `,
  fine: `
    [quite | perfectly | absolutely | just | totally | really | doing | completely] (ok | fine |
        all right | good | all good | safe | unhurt)
  `,
  mail: 'it | that | this | (the | my | that | this) (email | reply | message | mail | draft)',
  moment: `
    (a [little] | a few | a couple of | another | _) [more] (minutes? | mins? | moments? | bit |
        while | second | sec | tick)
    `,
  later: `
    [a bit | a little] later [on] | in <moment> | soon | shortly
    after (breakfast | lunch | dinner | tea | supper | this | my _ | i (eat | have eaten))
    `,
  lately: `
    already | just now | with [my] (water | food | breakfast | lunch | dinner | tea) | <moment> ago
    `,
  drop: `
    cancel [it | that | this] | never mind | forget (it | that | about it)
    i [have] changed my mind
  `,
}

export const COURTESY = template('<courtesy>', vocabulary)
export const AGREEING = template('<courtesy> | yes | now | then', vocabulary)
export const DECLINING = template(
  '<courtesy> | yes | no | sorry | wait | just | actually | then',
  vocabulary
)

export const TAKEN = template(
  `
  [[well] i [have]] [just | already | now] (taken | took) [<dose>] [<lately>]
  (i have | i | just | already) [just | already] (had | swallowed | done) <dose> [<lately>]
  (had | swallowed | done) (it | them [all])
  i did take <dose> | yes i (have | did) | i already (have | did)
  [it is | they are | that is [them]] [all | both] (taken | done) | (it has | it is | they have) [all] been taken
  mark [<dose>] [as] taken
  `,
  vocabulary
)

export const SKIP = template(
  `
  [i will | i am going to | i want to | i would like to | let us |
      i think i will] [just] skip [<dose>] [[for] (today | tonight) | this (time | morning |
      evening)]
  [i am] skipping [<dose>] [today | tonight | this time] | [i] [have] skipped [<dose>]
  `,
  vocabulary
)

export const SNOOZE = template(
  `
  [can you | could you | i will] snooze [<dose>] [[for] (<moment> | ten | 10 | now)]
  [can you | could you] (remind me | ask [me] | tell me | come back | try) [again] <later>
  [maybe | i will (take | have | do) <dose>] <later>
  not (now | yet | right now | just (now | yet))
  (give me | wait | just | i need) <moment> | _ [more] minutes
  `,
  vocabulary
)

export const SEND = template(
  `
  [(that is | sounds | it is) (fine | good | right | perfect) | perfect | good] [go ahead [and] |
      you can | just | go on] send [<mail>] [off]
  `,
  vocabulary
)

export const DO_NOT_SEND = template(
  `
  <drop> | (cancel | discard | scrap | bin) [<mail>] | throw it away
  delete (it | the (email | reply | message | draft))
  (do not | i do not want to) send [<mail>] | do not bother
  `,
  vocabulary
)

export const UNHURT = template(
  `
  [well] (i am | i feel | everything is) <fine> | [it is | it was | that was] [just] [a] false alarm
  `,
  vocabulary
)

export const REASSURING = template(
  `
  <courtesy> | yes | no | now | really | honestly | fine | sorry | cancel [it | that | the alert]
  do not worry
  i am not hurt | i did not fall | i have not fallen | i do not need [any] help
  no need [to (call | worry) [anyone]]
  do not call (anyone | anybody)
  i [was | am] just (sat | sitting | lying | lay | resting | exercising | bending) [down]
  `,
  vocabulary
)

export const CALL_OFF = template(
  `
  <drop>
  (cancel | stop | do not send) (the | that | my | an) (alert | call | help | message | alarm)
  cancel help
  do not (send [it | anyone | help] | call [anyone | anybody]) | i do not (need | want) [any] help
  no help needed
  [it was | that was] [a | my | by] (mistake | false alarm)
  i (pressed | said | tapped) (it | that) by (mistake | accident)
  i did not mean (to | it | that) | (i am | everything is) <fine>
  `,
  vocabulary
)

export const YES = template(`
  [well] yes [i (do | did | have | would | am) | it is | it was] | correct | sure | certainly
  of course | absolutely | definitely | indeed
  ok | all right | exactly | perfect | lovely | fine | confirm | confirmed | go ahead | go on
  please do | do (it | that)
  (that is | it is | [that] sounds) (right | correct | fine | good | great | it | the one)
  (save | book | add) (it | that) | save
  yes (cancel | delete | remove | move | forget | record | skip | change | read) (it | that | them)
`)

export const NO = template(
  `
  [well] no | wrong | incorrect | (that is | it is) (wrong | not (right | correct | it))
  not (now | today | really | yet | quite | that [one] | right | at all)
  (certainly | definitely | of course | absolutely | [i would] rather | better) not
  [i] (do | did | have) not
  do not (do | save | book | add | cancel | delete | move | forget | change | record) (it | that)
  do not bother
  (leave | keep) it | cancel | never mind | i do not think so | i [have] changed my mind
  `,
  vocabulary
)

/** In answer to "Are you OK?". */
export const IN_TROUBLE = template(`
  ^ [oh] no [i am not] $ | ^ i am not $
  not [feeling | doing] [very | so | too | really | at all] (ok | fine | all right | good | well)
  ^ not really
  not (think i am | feel) [very] (ok | fine | all right | good | well | right)
  (it | _) hurts $ | i am [very | really] (hurt | hurting | stuck | dizzy | in pain | scared)
  i [have] hurt my
  ^ [ok | yes | no] [please] (call | phone | ring | fetch | get (help | my | someone))
  (^ | please | need | get | no | yes | ok) help
`)

export const NOTHING_WRONG = template('nothing hurts | not need [any] help | no help needed')

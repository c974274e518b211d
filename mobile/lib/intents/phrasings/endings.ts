import { say } from './vocabulary'

export const NEVER_LAST = say(`
  (a | an | the | my | your | our | their | and | or | but | because | if | until | than | every |
      except | dr | mr | mrs | i mean | no (wait | sorry) | half past | quarter [past | to] |
      at half) $
`)

export const SELDOM_LAST = say(`
  (to | for | with | from | of | at | on | in | into | about | by | under | behind | near |
      between | before | after | around | past | as | like to | is | are | i am | was | were | has |
      have | had | does | did | will | would | can | could | should | not | just | very | really |
      also | i | we | that | this | next | last | some | any | another | his | called | named |
      favourite | whether | which | who | where | when | what | how | want | need | took | tell me |
      remind me | give me | ^ (can | could | would | will | do) you | look up | search | _ (no |
      sorry | actually)) $
`)

/** "I've taken all" may go on "but the water pill". */
export const ANSWER_MAY_TURN = say(
  `
  (i [have] [just | already] (took | taken) | _ (taken | took | had) [them] all | and | ^ (to |
      for) | i do not) $
  `
)

/** "Help me" may go on "with my email", and "I fell" may go on "asleep". */
export const MAY_NOT_BE_A_CRY = say(
  '(help [me] | fell | fallen | too (many | much) | can not (see | move | stand)) $'
)

/** Talk of these that fits no phrasing is more often half a request than a whole one. */
export const CARE_TALK = say('<pills> | <drug> | <visit> | appointment | (take | taken | took) my')

export const MAY_NAME_A_SENDER = say('the (email | message) $')
export const WANTS_A_DAY = say('(on | have) $')
export const MAY_BE_A_START = say(
  'what | read | what is today | what do i say | i did not (get | catch)'
)

export const SMALL_TALK = say(`
  hello | hi | good (morning | afternoon | evening | night) | thank you | yes | no | ok
  how are you | who are you
  (what | who | why | how) (is | was) that | i (like | love | know | did not know) that
  (yes | no) i (am | did | have | do | was) [not]
`)

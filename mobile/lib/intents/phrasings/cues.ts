import { say } from './vocabulary'

export const ASKING = say(
  '^ (<tell> | do | does | did | have | has | is | are | am | was | any | anything | find) | what | when | which | who | where | how'
)
export const CHANGING = say(
  '(^ | to | i | and | please) (add | delete | remove | cancel | clear | move | change | reply | forget)'
)
export const SEEKING_ADVICE = say('^ (should | can | could | may | is | does | will | would | why)')

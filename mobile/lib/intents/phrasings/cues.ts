import { say } from './vocabulary'

export const ASKING = say(
  `
  ^ (<tell> | do | does | did | have | has | is | are | am | was | any | anything | find) | what
  when | which | who | where | how
  `
)
export const CHANGING = say(
  `
  (^ | to | i | and | please) (add | delete | remove | cancel | clear | move | change | reply |
      forget)
  `
)
export const SEEKING_ADVICE = say('^ (should | can | could | may | is | does | will | would | why)')

export const NAMES_A_ROUTE = say(`
  calendar | appointments? | meetings? | emails? | inbox | reply | <news> | weather | forecast
  meteorological
  (to | it | any) (rain | snow) | temperature | name * (me | mine | am i) | my name
`)
export const NAMES_SOMETHING_ELSE = say('<elsewhere> | <word_game>')

export const OWN_STATE = say(`
  ^ (i (feel | felt) | [i am | i have been] feeling | my (temperature | blood | pulse | heart))
  under the weather
`)
export const OWN_PAST = say('^ i (had | got | was | went | have had)')

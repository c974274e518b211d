import { say } from './vocabulary'

export const SEARCH = say(`
  (search | google | look up) * | look * up [online] | * (on the (web | internet) | online)
  [<tell> | (what | how) (is | will)] [the | todays | tomorrows] [local | latest |
      current] (weather | forecast | <news>) *
  (is it | will it) [going to] [be] (<weather> | (cold | hot | warm | chilly | freezing |
      nice) (out | outside | today | tomorrow | tonight | this)) *
  (do | will | should) i (need | take | bring | wear) [a | an | my] (umbrella | coat | raincoat |
      jacket) *
  [is there] any news [today | (on | about) *] | what is (in | on) the news *
  who (won | is winning) the * (last night | today | yesterday | game | match)
  (what time | when) does the _ [_] (open | close | shut) *
  is the _ [_] open [now | today | tomorrow | on _] | what is on [the] (tv | telly | television) *
`)

export const NOT_A_SEARCH = say(
  `
  <elsewhere> | <word_game> | <email> | <calendar> | my (credit | phone | balance) | ingredients
  cook
  `
)
export const WEATHER = say(
  `
  <weather> | temperature | degrees | cold | hot | warm | chilly | freezing | wind | coat | jacket
  sweater | shorts | sunscreen | outside
  `
)
export const NEWS = say('<news>')

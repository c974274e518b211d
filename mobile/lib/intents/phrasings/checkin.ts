import { say, type Phrasing } from './vocabulary'

export const CHECK_INS: Phrasing<'start' | 'trend'>[] = [
  {
    action: 'start',
    say: say(`
      [do | start | begin | redo | change | update | edit | have | (it is | ^) time (for | to) |
          [i am] ready (for | to)] [my | the | a | our | todays] [daily | morning] check in [now |
          today | again]
      check me in | ask me how i (am | feel) [feeling | doing] [today]
      (record | log | update | change | rate) (my (pain | mood) [and (pain | mood)] [level |
          score] | how i (feel | am feeling)) [today]
      i (am in | have [got]) [some | a lot of | a bit of | a little | more | less] pain [today |
          this morning | again]
    `),
  },
  {
    action: 'trend',
    say: say(`
      (how | what) (has | have | was | is | were) my [average] (pain | moods?) *
      (is | has) my (pain | mood) (getting | been | got | gone | improved | improving | better |
          worse) *
      <tell> [about] my (pain | mood | check ins?) [and mood] [history | trends? | charts? |
          scores | levels] [(this | last | for | over) *]
      how have i been [feeling | doing] [lately | recently | (this | the last | over) *]
      (did | have) i (do | done) my check in * | (did | have) i (check | checked) in [today | yet]
    `),
  },
]

export const A_SCALE = say(
  `
  [and] [my | the] [back | knee | hip | leg | neck | shoulder | joint | foot] (pain | mood) [level |
      score]
  `
)
export const BEFORE_A_REPORT = say(
  `
  [today | this morning | check in [with] | record | log | set | change | put | i would (say | put |
      rate)] $
  `
)
export const BEFORE_A_SCORE = say('^ [today] (to | as | is)')

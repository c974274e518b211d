import { template } from '../template'

/** Just before the words of an emergency, these suppose it or quote it. */
export const SUPPOSING = template(`
  (if | in case | whenever | unless | suppose | dreamt | dreamed | pretend | not think) [that |
      ever] $
  (play | song | sing | spell | define | translate | (how do you | how to | how do i) say) $
  (when | how) (should (i | you | we) | to) $ | remind me [_] [_] [_] to $
`)

export const WONDERING = template('(know | sure | wonder | wondering | tell | as) if $')
export const DENYING = template(
  '(not | never | no need to | no longer) [(want | need | have | want you) to | going] $'
)
export const OWN_SUBJECT = template(
  '^ (i | my | there | he | she | it | someone | somebody | please | help)'
)

/** Words of an emergency in a harmless saying. */
export const FIGURE_OF_SPEECH = template(`
  (fallen | fell) ([fast | back | right] (asleep | to sleep) | in love | behind (on | with | $) |
      for (it | him | her | a | that) | out with | short | pregnant)
  slipped (up $ | out (to | for | $) | my mind | (it | them | a | the | my) _)
  tripped (the | a) (fuse | switch | breaker | alarm)
  passed out (the | some) | bleeding (tired | freezing | starving | cold)
  too (many | much) (photos | pictures | time | sugar | salt | milk | cake | food | clothes | bags |
      naps | breaks | sun | on)
  police station | (afraid | scared | frightened | worried) (of | about) hurting myself
  get up (early | the (courage | nerve | energy)) | up the stairs (any more | anymore | these days)
  on the (ground | first | second | third | top) floor
`)

export const AN_EVENT = template(
  `
  fell | had | took | slipped | tripped | collapsed | fainted | blacked | passed | broke | hit
  banged | cut | burnt | burned | hurt myself
  `
)

export const LONG_AGO = template(`
  (years? | months? | weeks? | a while | long) (ago | back)
  when i was (young | younger | little | a _)
  last (year | month | week | winter | spring | summer | autumn | christmas)
  as a (child | girl | boy)
`)

export const STILL_NOW = template(
  'now | again | still | since | today | tonight | this morning | just | like | help'
)

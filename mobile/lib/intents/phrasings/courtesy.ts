import { template } from '../template'

const vocabulary = {
  filler: `
    hey | hi | hello | good (morning | afternoon | evening) | clementine | ok | all right | right
    oh | well | so | now | and | then | please | kindly | just
    sorry | excuse me | actually | listen | you know | let me (see | think) $ | by the way | dear
    quickly | go ahead and
  `,
  asking: `
    (can | could | would | will) you [possibly | be able to | be so kind as to]
    (can | could | shall) we | let us
    i (wonder | was wondering) if you (could | can | would) | do you think you (could | can)
    (is it | would it be) possible to
    i (would like | want | need | would love) [you] to
  `,
}

export const OPENING = template('^ (<asking> | <filler>)', vocabulary)

export const CLOSING = template(
  `
  (please | thank you [very much] | clementine | [my] dear | for me | (will | would | could |
      can) you | if you (can | would | do not mind)) $
  `
)

/** Here the last words only look like courtesy. */
export const NO_CLOSING = template(
  '^ remember that * for me $ | (is (called | named) | name is | a | the) clementine $'
)

import type { MemoryKind } from '@/db/schema/memory'
import { capitalise } from '../format'
import { keywordsOf } from './keywords'
import { kindOf, shapeOf } from './shapes'

export type Statement = {
  kind: MemoryKind
  text: string
  /** Said as a correction: "no, …" or "actually …". */
  corrects: boolean
  /** The keywords of what it rules out: "…, not Ana". */
  wrong: string[]
}

/** Takes the words as a fact whatever their shape, or as several if each is a plain statement. */
export function readStatements(said: string): Statement[] {
  const parts = clausesOf(said).map(readStatement)
  return parts.length > 1 && parts.every(({ text }) => shapeOf(text))
    ? parts
    : [readStatement(said)]
}

/** The plain statements in ordinary talk. */
export function findStatements(said: string): Statement[] {
  return clausesOf(said)
    .filter((clause) => !ASKS.test(clause))
    .map(readStatement)
    .filter(({ text }) => shapeOf(text))
}

export function readStatement(said: string): Statement {
  const whole = tidy(said).replace(CLOSING, '')
  const opening = OPENING.exec(whole)?.[0] ?? ''
  const rest = whole.slice(opening.length).replace(/^to /i, 'I need to ')
  const [, right, wrong] = RULES_OUT.exec(rest) ?? []
  const rulesOut = Boolean(right && shapeOf(right))
  const name = readOwnName(rest)
  const text = name ? `My name is ${name}` : capitaliseNames(rulesOut ? right : rest)
  return {
    kind: kindOf(text),
    text,
    corrects: CORRECTING.test(opening) && !/\b(?:also|too|other|another|as well)\b/i.test(whole),
    wrong: rulesOut ? keywordsOf(wrong) : [],
  }
}

/** The name in "call me Sam" or "my name is Sam". */
export function readOwnName(said: string): string | null {
  const name = OWN_NAME.exec(
    tidy(said).replace(/\b(?:don'?t|do not|never|stop) call(?:ing)? me/gi, '')
  )?.[1]
  if (SOMEONE_PHONES.test(said)) return null
  return name && !NOT_A_NAME.test(name) ? titleCase(name) : null
}

/** Turns "no, she's called Anna" into a whole statement, given the fact that it follows. */
export function completeCorrection(said: string, lastFact: string): string | null {
  const name = SHORT_CORRECTION.exec(tidy(said))?.[1]
  const start = /^.+ (?:called|named|name is) /i.exec(lastFact)?.[0]
  return name && start ? `${start}${name}, not ${lastFact.slice(start.length)}` : null
}

const OPENING =
  /^(?:(?:no(?=,| my | I | the )|nope|actually|sorry|correction|I meant?|I said|that'?s wrong|oh|well|ok|okay|yes|and|also|hi|hello|please|by the way|you know|(?:(?:can|could|will|would) you (?:please )?|I (?:want|need) you to )?(?:remember|(?:don'?t|do not) forget|(?:make a )?note)(?: that)?)[,:.!]? )+/i
const CLOSING = /,? (?:you know|you see|by the way)$/i
const CORRECTING = /\b(?:no|nope|actually|sorry|correction|meant?|said|wrong)\b/i
const RULES_OUT = /^(.+?),? (?:and )?(?:not|instead of) ((?:\S+ ){0,2}\S+)$/i
const ASKS =
  /\?|\b(?:what|how|where|when|why|who|can|could|do|would|should|will) (?:is|are|do|should|can|you|I)\b/i
const OWN_NAME =
  /\b(?:call(?:ing)? me|address me as|refer to me as|my (?:first |full )?name(?: is|'s| to)|I go by(?: the name(?: of)?| is)?|I(?:'m| am) called|to be called) ((?:[\p{L}'.-]+ ){0,2}?[\p{L}'-]+)(?:,? (?:from now on|instead|please|now|not \S+))*$/iu
const SOMEONE_PHONES = /\b(?:he|she|they|people|nobody|someone|my (?!name)\w+)\b.* call(?:ing)? me/i
const NOT_A_NAME =
  /^(?:a|an|the|my|by|at|in|on|if|when|back|later|tomorrow|tonight|that|this|it|what|something|not|again|now|saved|wrong|different|today|every|all|any\w*|once|twice|soon|sometimes|often|much|more|yet|up|names|last|next|after|before|for|from|with)\b/i
const SHORT_CORRECTION =
  /^(?:no|actually|sorry),? (?:(?:she|he|it)(?:'s| is) (?:called|named)|(?:her|his|its) name(?:'s| is)|I (?:said|meant)) (\S+(?: \S+)?)$/i

function clausesOf(said: string): string[] {
  return said
    .replace(/([.!?;]) +(?=(?:my|I|what|how|can|do)\b)|,? and (?=(?:my|I)\b)/gi, '$1\n')
    .split('\n')
    .filter((clause) => clause.trim())
}

function tidy(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/^ |[ .!?,;]+$/g, '')
    .replace(/\bi\b/g, 'I')
}

// Speech often arrives in lower case.
function capitaliseNames(text: string): string {
  return capitalise(
    text.replace(
      /\b((?:is|are|was) (?:called|named)|name is) (\S+(?: \S+)?)$/i,
      (_, verb: string, name: string) => `${verb} ${titleCase(name)}`
    )
  )
}

function titleCase(name: string): string {
  return name.split(' ').map(capitalise).join(' ')
}

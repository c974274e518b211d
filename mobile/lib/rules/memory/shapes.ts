import type { MemoryKind } from '@/db/schema/memory'
import { keywordsOf } from './keywords'

export type Shape = {
  kind: MemoryKind
  /** Facts in one slot answer the same question, such as where the keys are. */
  slot: string | null
  /** Whether two answers can both be true, as with two daughters. */
  several: boolean
}

/** Null unless the text is a plain, lasting statement about the person's life. */
export function shapeOf(text: string): Shape | null {
  const plain = spellOut(text)
  for (const [kind, question, pattern] of SHAPES) {
    const match = pattern.exec(plain)
    if (!match) continue
    const subject = match[1] ?? ''
    const about = keywordsOf(subject).filter((word) => word !== 'new')
    return {
      kind: kind === 'person' && !ANY_PERSON.test(subject) ? 'fact' : kind,
      slot: question && [question, ...about].join(' '),
      several: kind === 'person' && !ONLY_ONE.has(about[about.length - 1]),
    }
  }
  return null
}

export function kindOf(text: string): MemoryKind {
  return shapeOf(text)?.kind ?? (ANY_PERSON.test(text) ? 'person' : 'fact')
}

const PERSON = `(?:great[- ]?)?(?:grand|step[- ]?|god)?(?:daughter|son|child|children|kid|mother|mum|mom|father|dad|sister|brother|wife|husband|partner|niece|nephew|cousin|aunt|auntie|uncle|friend|neighbou?r|carer|caregiver|nurse|doctor|gp|dentist|pharmacist|cleaner|gardener|hairdresser)s?(?:[- ]in[- ]law)?`
const ANY_PERSON = new RegExp(`\\b${PERSON}\\b`, 'i')
const ENDS_WITH_PERSON = new RegExp(`\\b${PERSON} is$`, 'i')
const SOMEONE = `((?:\\w+ ){0,2}${PERSON})`
const THING = `((?:[\\w'-]+ ){0,3}?[\\w'-]+?)`
const PLACE = '(?:in|on|at|under|underneath|behind|beside|by|inside|near|next to)'
const DETAIL =
  '(?:number|address|birthday|anniversary|code|postcode|password|size|pharmacy|blood type)'
const ONLY_ONE = new Set(['husband', 'wife', 'partner', 'mother', 'father', 'doctor', 'dentist'])

// Kind, the question that it answers, and the wording. The first group is its subject.
const SHAPES = (
  [
    ['identity', 'name', `my (?:first |full )?name is .`],
    ['identity', 'age', `I am [\\w -]+ years old`],
    ['identity', 'birthday', `(?:my birthday is|I was born on) .`],
    ['identity', 'birth-year', `I was born in (?:\\d|nineteen)`],
    ['identity', 'home', `I live in (?!a |an |the |my )`],
    ['identity', 'address', `(?:I live at|my address is) .`],
    [
      'identity',
      null,
      `I (?:live|was born|grew up|come from|am from|used to work|worked as|used to be an?|am a retired) .`,
    ],
    ['preference', 'favourite', `my favou?rite ${THING} (?:is|are) .`],
    ['preference', 'favourite', `(?!that |this |it ).+ (?:is|are) my favou?rite ${THING}$`],
    [
      'preference',
      null,
      `I (?:do not |no longer |cannot )?(?:like|love|enjoy|prefer|hate|dislike|stand) (?!(?:you|your|it|that|this|these|those|them|him|her|what|how|when|my life|life|myself|being|living|feeling|everything|anything|the way|the sound|up|to (?:say|ask|know|bother))\\b)`,
    ],
    ['person', 'who', `my ${THING}(?:'?s'? names? (?:is|are)| (?:is|are|was) (?:called|named)) .`],
    ['person', 'who', `my ${SOMEONE} is (?:dr|doctor|mr|mrs|ms|miss)\\b`],
    [
      'person',
      'who',
      `(?!(?:that|this|it|he|she|who|where|how|what|when|here|so) )(?:\\S+ ){1,3}is my ${SOMEONE}$`,
    ],
    ['person', 'home', `my ${SOMEONE} lives in (?!a |an |the |my )`],
    ['person', null, `my ${SOMEONE} (?:\\S+ )?(?:lives|works|is an?(?! bit| little)) .`],
    [
      'person',
      null,
      `I have (?:an?|\\d+|one|two|three|four|five|six) (${PERSON}|dogs?|cats?)(?:$| called | named )`,
    ],
    ['fact', null, `I am (?:not )?allergic to .`],
    ['fact', 'detail', `(?:my|the) ((?:[\\w'-]+ ){0,3}${DETAIL}) is .`],
    [
      'fact',
      'where',
      `(?:my|the) (?!${SOMEONE.replace('(', '(?:')} |pain |ache )${THING} (?:is|are) (?:kept )?${PLACE} (?:the|my) (?!mend|blink|way)`,
    ],
    ['fact', 'where', `I (?:keep|put|left|have put|have left) (?:my|the) ${THING} ${PLACE} .`],
  ] satisfies [MemoryKind, string | null, string][]
).map(([kind, question, wording]) => [kind, question, new RegExp(`^${wording}`, 'i')] as const)

function spellOut(text: string): string {
  return text
    .replace(
      /^(My .+ is) ([A-Z][\p{L}'-]+(?: [A-Z]\S+)?)$/u,
      (whole, start: string, name: string) =>
        ENDS_WITH_PERSON.test(start) ? `${start} called ${name}` : whole
    )
    .replace(/\bI'?m\b/gi, 'I am')
    .replace(/\bI'?ve(?: got)?\b/gi, 'I have')
    .replace(/\bdon'?t\b/gi, 'do not')
    .replace(/\bcan'?t\b/gi, 'cannot')
    .replace(/\bname's\b/gi, 'name is')
    .replace(/'s (?=called |named )/gi, ' is ')
    .replace(/ (?:really|also|now|still|just|always)\b/gi, '')
}

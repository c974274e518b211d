import type { Profile } from '@/db/schema/core'
import { hasAll, isNegative, keywordsOf, topicsOf } from './keywords'
import { shapeOf } from './shapes'

/** What a request to recall or forget is about: "forget what I said about Ana" gives "Ana". */
export function subjectOf(request: string): string {
  return request.replace(ASKING, ' ')
}

/** The facts that have every topic of `subject`. */
export function factsAbout<T extends { text: string }>(subject: string, facts: T[]): T[] {
  const topics = topicsOf(subject)
  if (topics.length > 0) return facts.filter(({ text }) => hasAll(text, topics))
  // "Where do I live?" and "what do I like?" are about the person, and have no other topic.
  const words = keywordsOf(subject)
  return facts.filter(
    ({ text }) =>
      words.length > 0 &&
      /^I\b/.test(text) &&
      hasAll(text, words) &&
      isNegative(text) === isNegative(subject)
  )
}

/** The few facts that best answer a question. */
export function answersTo(question: string, facts: { text: string }[]): string[] {
  const subject = subjectOf(question)
  const words = keywordsOf(subject)
  const asked = /\b(?:who|name|called)/i.test(question)
    ? 'who'
    : /\bwhere/i.test(question)
      ? 'where'
      : ''
  const slot = [asked, ...words].join(' ')
  const scored = factsAbout(subject, facts).map(({ text }) => ({
    text,
    score: Number(hasAll(text, words)) + Number(shapeOf(text)?.slot === slot),
  }))
  const best = Math.max(...scored.map(({ score }) => score))
  return scored
    .filter(({ score }) => score === best)
    .slice(0, 4)
    .map(({ text }) => text)
}

export function profileFacts({ town, birthYear }: Profile): { text: string }[] {
  return [town && `I live in ${town}`, birthYear && `I was born in ${birthYear}`].flatMap((text) =>
    text ? [{ text }] : []
  )
}

/** "My daughter is called Ana" becomes "your daughter is called Ana". */
export function toSecondPerson(fact: string): string {
  return fact
    .replace(/\b(?:I am|I was|I wasn't|I'?m|I|me|my|mine|myself|we|our|ours)\b/gi, (word) =>
      word === 'ME' ? word : SWAPS[word.toLowerCase()]
    )
    .replace(/^(?:The|A|An|There|It|To)\b/, (word) => word.toLowerCase())
}

const ASKING =
  /\b(?:(?:don['’]?t |do not |stop )?(?:remember(?:ed|ing)?|recall|know)|remind|find|tell|told|said|say|mention(?:ed)?|forget|forgot(?:ten)?|delete|erase|remove|clear|wipe|memory|memories|facts?|things?|stuff|anything|everything|all|want|need|will you|would like|'d like|can['’]?t|cannot)\b/gi

const SWAPS: Record<string, string> = {
  'i am': 'you are',
  'i was': 'you were',
  "i wasn't": "you weren't",
  "i'm": "you're",
  im: "you're",
  i: 'you',
  me: 'you',
  my: 'your',
  mine: 'yours',
  myself: 'yourself',
  we: 'you',
  our: 'your',
  ours: 'yours',
}

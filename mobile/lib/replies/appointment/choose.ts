import type { Appointment } from '@/db/schema/core'
import type { Care } from '@/lib/care/context'
import { readAnswer } from '@/lib/intents/answers'
import { matchBySound } from '@/lib/intents/sounds-like'
import type { SpokenWhen } from '@/lib/intents/types'
import { toLocal } from '@/lib/rules/local-time'
import type { Reply } from '../types'
import { UNCHANGED } from './book'
import { readDetails } from './read-details'
import { describeAppointment } from './words'

export type Clue = SpokenWhen & { title?: string }

/** Hands `then` the one appointment that is meant, asking which if the clue fits several. */
export async function choose(
  care: Care,
  among: Appointment[],
  clue: Clue,
  then: (appointment: Appointment) => Promise<Reply>
): Promise<Reply> {
  if (among.length === 0) return { say: NONE_COMING }
  const found = matching(care, among, clue)
  if (found.length === 1) return then(found[0])
  const candidates = found.length > 0 ? found : among
  const offered = candidates.slice(0, ORDINALS.length)
  const list = offered.map((each) => `${describeAppointment(care, each)}.`).join(' ')
  return {
    say: `${found.length > 0 ? 'There is more than one.' : "I can't find that one. You have:"} ${list} Which do you mean?`,
    expect: {
      kind: 'text',
      phrases: offered.map(({ title }) => title),
      again: 'Which one do you mean? Say its name or its day.',
      async answer({ text }) {
        if (readAnswer(text, 'cancel') === 'cancel') return { say: UNCHANGED }
        const said = readDetails(care, text.replace(/\b(the|that) one\b/i, ''))
        const placed = offered[ORDINALS.findIndex((ordinal) => ordinal.test(text))]
        const fits =
          (said.title ?? said.date ?? said.time) && matching(care, candidates, said).length > 0
        if (fits) return choose(care, candidates, said, then)
        return placed ? then(placed) : null
      },
    },
  }
}

export function matching(
  care: Care,
  among: Appointment[],
  { title, date, time }: Clue
): Appointment[] {
  const onTime = among.filter(({ startAt }) => {
    const local = toLocal(startAt, care.region().zone)
    return (date ?? local.date) === local.date && (time ?? local.time) === local.time
  })
  const wanted = tellingWords(title ?? '')
  if (wanted.length === 0) return onTime
  const scores = onTime.map((each) => likeness(wanted, tellingWords(each.title)))
  const best = Math.max(...scores)
  return onTime.filter((_, at) => best > 0 && scores[at] === best)
}

export const NONE_COMING = 'You have no appointments coming up.'

const ORDINALS = [/\b(first|1st)\b/i, /\b(second|2nd)\b/i, /\b(third|3rd)\b/i]
const UNTELLING = new Set(
  'a an the my with at to for on of and it that this one next appointment appointments'.split(' ')
)

function tellingWords(title: string): string[] {
  const words = title
    .toLowerCase()
    .replace(/['’]s\b/g, '')
    .replace(/\bdr\b/g, 'doctor')
    .split(/[\s.,:;!?()-]+/)
  return words.filter((word) => word && !UNTELLING.has(word))
}

function likeness(wanted: string[], words: string[]): number {
  return (
    2 * wanted.filter((word) => words.includes(word)).length +
    matchBySound(wanted.join(' '), words).length
  )
}

import { addDays, type LocalMoment } from '@/lib/rules/local-time'
import { lastCorrection } from './corrections'
import { LONGEST_REQUEST, toLine, toWords, type Word } from './normalise'
import { minutesOf, takeBareClock, takeMarkedClock, takePartOfDay, toTime } from './time/clock'
import { shifted, takeDate, takeDateShift } from './time/days'
import { scan } from './time/scanner'
import { takeDistance } from './time/spans'
import type { PartOfDay, SpokenWhen } from './types'

export type FoundWhen = { when: SpokenWhen; partOfDay?: PartOfDay; rest: Word[] }

type Setting = {
  now: LocalMoment
  country?: string
  /** Whether "Monday" is the last one rather than the next. */
  past?: boolean
}

/** The day and time in the text, each only if it was said. `country` settles what 3/4 means. */
export function readWhen(text: string, now: LocalMoment, country?: string): SpokenWhen {
  const words = toWords(text.slice(0, LONGEST_REQUEST))
  const { when } = findWhen(words, { now, country })
  return !when.date && !when.time && RIGHT_NOW.test(toLine(words)) ? now : when
}

/** Also gives the words that are not about time. A correction replaces only what it names. */
export function findWhen(words: Word[], setting: Setting): FoundWhen {
  const correction = lastCorrection(words)
  if (!correction) return findUpcoming(words, setting)
  const first = findWhen(correction.before, setting)
  const second = findUpcoming(correction.after, setting, first.partOfDay)
  if (!second.when.date && !second.when.time) return findUpcoming(words, setting)
  const aboutTime = second.rest[0] !== correction.after[0]
  const marker = words.slice(correction.before.length, -correction.after.length)
  return {
    when: { ...first.when, ...second.when },
    partOfDay: second.partOfDay,
    rest: [...first.rest, ...(aboutTime ? [] : marker), ...second.rest],
  }
}

const DAY_MINUTES = 24 * 60
const RIGHT_NOW = /(?<!(not|for) (right |just )?)\bnow $/
const MONTH_FIRST = ['US', 'CA', 'PH', 'PR']

function findUpcoming(words: Word[], setting: Setting, part?: PartOfDay): FoundWhen {
  const { now, past } = setting
  const found = findFrom(words, setting, past ? -6 : 0, part)
  const { date, time } = found.when
  const gone = !past && date === now.date && time !== undefined && time < now.time
  return gone ? findFrom(words, setting, 1, part) : found
}

function findFrom(
  words: Word[],
  { now, country = 'US' }: Setting,
  firstDay: number,
  part?: PartOfDay
): FoundWhen {
  const scanner = scan(words)
  const shift = takeDateShift(scanner)
  const distance = takeDistance(scanner)
  if (distance?.minutes !== undefined) {
    const [hour, minute] = now.time.split(':').map(Number)
    const minutes = Math.floor(hour * 60 + minute + distance.minutes)
    return { when: onDay(shifted(now.date, distance), minutes), rest: scanner.rest() }
  }
  const marked = takeMarkedClock(scanner)
  const today = distance ? shifted(now.date, distance) : now.date
  const named = takeDate(scanner, {
    today,
    earliest: addDays(today, distance ? -3 : firstDay),
    monthFirst: MONTH_FIRST.includes(country),
  })
  const day = named ?? (distance && today)
  const date = day && shift ? shifted(day, shift) : day
  const tonight = words.some((word) => word.text.startsWith('tonight'))
  const partOfDay = takePartOfDay(scanner) ?? (tonight ? 'night' : part)
  const atDinner = words.some((word) => word.text === 'dinner' || word.text === 'supper')
  const clock = marked ?? takeBareClock(scanner)
  const when = clock
    ? onDay(date, minutesOf(clock, partOfDay ?? (atDinner ? 'evening' : undefined)))
    : date
      ? { date }
      : {}
  return { when, partOfDay, rest: scanner.rest() }
}

function onDay(date: string | undefined, minutes: number): SpokenWhen {
  const time = toTime(minutes)
  return date ? { date: addDays(date, Math.floor(minutes / DAY_MINUTES)), time } : { time }
}

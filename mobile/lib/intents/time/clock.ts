import type { LocalTime } from '@/lib/rules/local-time'
import type { PartOfDay } from '../types'
import { pattern, type Form, type Scanner } from './scanner'

/** `fixed` is an hour on the 24-hour clock. `shift` is the minutes of "past" or "to". */
type Clock = { hour: number; shift: number; fixed: boolean }

/** Times that cannot be mistaken for part of a date. They are read before dates. */
export function takeMarkedClock(scanner: Scanner): Clock | undefined {
  return scanner.take(MARKED, undefined)
}

/** Bare numbers, as in "Friday at two". They are read from what the date has left. */
export function takeBareClock(scanner: Scanner): Clock | undefined {
  return scanner.take(BARE, undefined)
}

export function takePartOfDay(scanner: Scanner): PartOfDay | undefined {
  return scanner.take(PARTS, undefined)
}

/** Minutes from the start of the day that was named: past 24 hours for "tonight at one". */
export function minutesOf({ hour, shift, fixed }: Clock, part?: PartOfDay): number {
  const smallHours = part === 'night' && (fixed ? hour < 5 : hour % 12 < 5)
  if (smallHours) return (24 + (hour % 12)) * 60 + shift
  if (fixed) return (hour === 0 && shift < 0 ? 24 : hour) * 60 + shift
  // A bare hour means daytime.
  const afterNoon = part ? part !== 'morning' || (hour === 12 && shift < 0) : hour % 12 < 7
  return ((hour % 12) + (afterNoon ? 12 : 0)) * 60 + shift
}

export function toTime(minutes: number): LocalTime {
  return new Date(minutes * 60_000).toISOString().slice(11, 16)
}

const AT = '(?:(?:at|for|by|from) )?(?:(?:about|around|round about|approximately) )?'
const HALF_DAY = '(?:oclock )?(?:(am|pm) )?(?:ish |sharp )?'
const HOUR = '(\\d\\d?|noon|midday|midnight)'
const MINUTES = '(?:(?:oh|o|0) (?=\\d )|(?=[0-5]\\d ))(\\d\\d?)'
const NOT_A_COUNT =
  '(?!(?:people|persons?|days?|weeks?|months?|years?|hours?|minutes?|mins?|pills?|tablets?|mg|times|percent|dollars|pounds|of|out|(?:\\w+ )?(?:street|road|avenue|lane)) )'
const NOT_A_DAY =
  '(?<!(?:^|[^h\\d] )(?:the|on|jan\\w*|feb\\w*|mar|march|apr\\w*|may|june?|july?|aug\\w*|sep\\w*|oct\\w*|nov\\w*|dec\\w*) )'
const NAMED: Record<string, number> = { noon: 12, midday: 12, noonish: 12, midnight: 0 }

const MARKED: Form<Clock>[] = [
  [
    pattern(
      `${AT}(?:a )?(half|quarter|\\d\\d?) (?:minutes? |mins? )?(?:past|after|passed) ${HOUR} ${HALF_DAY}`
    ),
    ([amount, hour, half]) => clock(hour, shiftOf(amount), half),
  ],
  [
    pattern(
      `(?<!from )(?!from )${AT}${NOT_A_DAY}(?:a )?(quarter|5|10|20|25|\\d\\d?(?= min)) (?:minutes? |mins? )?(?:to|before|until|(?<=quarter )of) ${HOUR} ${HALF_DAY}`
    ),
    ([amount, hour, half]) => clock(hour, -shiftOf(amount), half),
  ],
  [
    pattern(`${AT}(\\d\\d?)(?::(\\d\\d))?-(?:1[0-2]|\\d)(?::\\d\\d)? (am|pm) `),
    ([hour, minutes, half]) => clock(hour, +(minutes ?? 0), +hour < 9 ? half : undefined),
  ],
  [pattern(`${AT}half (\\d\\d?) ${HALF_DAY}`), ([hour, half]) => clock(hour, 30, half)],
  [
    pattern(
      `${AT}(?:t )?(\\d\\d?):(\\d\\d)(?::[\\d.:-]+)? (?:z |hours |hrs )?(?:oclock )?(?:(am|pm|p|a(?= $)) )?`
    ),
    ([hour, minutes, half]) => clock(hour, +minutes, half),
  ],
  [
    pattern(`${AT}(\\d\\d?)[.-]?([0-5]\\d) (am|pm|p|oclock) `),
    ([hour, minutes, half]) => clock(hour, +minutes, half),
  ],
  [
    pattern(`${AT}${NOT_A_DAY}(1[0-2]|\\d) ${MINUTES} (am|pm|oclock) `),
    ([hour, minutes, half]) => clock(hour, +minutes, half),
  ],
  [
    pattern(`${AT}(\\d\\d?) (?:oclock )?(am|pm|p|a(?= $)|oclock) (?:sharp )?`),
    ([hour, half]) => clock(hour, 0, half),
  ],
  [pattern(`${AT}(?:12 )?(noon|noonish|midday|midnight) `), ([name]) => clock(name, 0)],
  [
    pattern(`(?:at )(?:oh |0 )?(\\d\\d?) hundred (?:hours )?`),
    ([hour]) => clock(hour.padStart(2, '0'), 0),
  ],
  [
    pattern(
      `${AT}(?:(?:the )?end of (?:the )?(?:day |(?=tomorrow |(?:this |next )?\\w+day ))|(?:the )?eod )`
    ),
    () => clock('23', 59),
  ],
]

const BARE_TIME = `(\\d\\d?)(?:\\.?([0-5]\\d)| ${MINUTES})? (?:ish |sharp )?${NOT_A_COUNT}`
const readBare: Form<Clock>[1] = ([hour, joined, apart]) => clock(hour, +(joined ?? apart ?? 0))

const BARE: Form<Clock>[] = [
  [pattern(`${AT}(\\d\\d?) (?:h ([0-5]\\d)|(?:to|until) \\d\\d?(?= ~)) `), readBare],
  [pattern(`(?:(?:at|by|from|between) (?:about |around )?|around )${BARE_TIME}`), readBare],
  [pattern(`(?<=~ )${AT}${BARE_TIME}`), readBare],
  [pattern(`${AT}${BARE_TIME}(?=~)`), readBare],
  [
    pattern(`^(?:it is |make it |say |maybe |to )?${AT}${BARE_TIME}(?:please |i think )?$`),
    readBare,
  ],
  [pattern(`${AT}lunch ?time `), () => clock('noon', 0)],
]

const PARTS: Form<PartOfDay>[] = [
  [
    pattern(
      '(?:in the |at |on the |the )?(?:early |late )?(?<!good |coffee |quiz |movie |bingo )(morning|afternoon|evening|night) (?!tea |class )(?:of )?'
    ),
    ([part]) => part as PartOfDay,
  ],
]

function shiftOf(amount: string): number {
  return amount === 'half' ? 30 : amount === 'quarter' ? 15 : Number(amount)
}

function clock(said: string, shift: number, half?: string): Clock | undefined {
  const hour = NAMED[said] ?? Number(said)
  if (hour > 23 || Math.abs(shift) > 59) return undefined
  if (half && half !== 'oclock' && hour <= 12) {
    return { hour: (hour % 12) + (half[0] === 'p' ? 12 : 0), shift, fixed: true }
  }
  return { hour, shift, fixed: said in NAMED || hour > 12 || said[0] === '0' }
}

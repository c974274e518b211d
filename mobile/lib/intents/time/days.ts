import { addDays, weekdayOf, type LocalDate } from '@/lib/rules/local-time'
import { addMonths, dateOf, inWeekOf, onOrAfter, partsOf } from './calendar'
import { pattern, type Form, type Scanner } from './scanner'
import { readSpan, SPAN, type Span } from './spans'

export type Calendar = {
  today: LocalDate
  /** The first day that "Friday" or "the 15th" can mean. */
  earliest: LocalDate
  monthFirst: boolean
}

export function takeDate(scanner: Scanner, calendar: Calendar): LocalDate | undefined {
  return scanner.take(DATES, calendar)
}

/** The "a week on" of "a week on Friday", or the "week" of "Friday week". */
export function takeDateShift(scanner: Scanner): Span | undefined {
  return scanner.take(SHIFTS, undefined)
}

export function shifted(date: LocalDate, { months, days }: Span): LocalDate {
  return addDays(addMonths(date, months), Math.trunc(days))
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ')
const WEEKDAYS = 'sun mon tue wed thu fri sat'.split(' ')

const MONTH =
  '(jan|january|feb|february|mar|march|apr|april|may|june?|july?|aug|august|sept?|september|oct|october|nov|november|dec|december)'
const FULL_WEEKDAY = '(?:sun|mon|tues|wednes|thurs|fri|satur)days?'
// "Sat", "sun" and "wed" are also ordinary words, so they need a date or time beside them.
const ANY_WEEKDAY = `${FULL_WEEKDAY}|mon|tues?|weds|thu|thurs?|fri|(?<=(?:on|next|this|~) )(?:sat|sun|wed)|(?:sat|sun|wed)(?= (?:at )?[\\d~]| ${MONTH.replace('(', '(?:')} )`
const WEEKDAY = `(${ANY_WEEKDAY})`
const ON = '(?:(?:on|for|at|by) )?'
const ON_DAY = `${ON}(?:(?:this |next )?(?:${ANY_WEEKDAY}) )?(?:the )?`
const DAY = '(\\d\\d?)(?:th)?'
const YEAR =
  '(?:(?:~+ )?(?:of |in )?((?:19|20)\\d\\d|20 [2-4]\\d|2 thousand (?:and )?\\d\\d?|next year) )?'
const NAMED_DAY = `(?:today|tomorrow|yesterday|(?:this |next )?${FULL_WEEKDAY}) `

const HOLIDAYS: Record<string, [number, number]> = {
  'christmas eve': [12, 24],
  'christmas day': [12, 25],
  'boxing day': [12, 26],
  'new years eve': [12, 31],
  'new years day': [1, 1],
  'valentines day': [2, 14],
}

const SHIFTS: Form<Span>[] = [
  [
    pattern(`(?:in )?(${SPAN})(?:on |from |after )?(?=${NAMED_DAY})`),
    ([said]) => (readSpan(said).minutes === undefined ? readSpan(said) : undefined),
  ],
  [pattern(`(?<=${NAMED_DAY})(week |fortnight )(?!after )`), ([unit]) => readSpan(unit)],
]

const DATES: Form<LocalDate, Calendar>[] = [
  [
    pattern(`${ON}(?:the )?([1-4]th|last) ${WEEKDAY} (?:of|in) ${MONTH} `),
    ([which, weekday, name], { earliest }) =>
      [0, 12]
        .map((months) => {
          const [year, month] = [partsOf(earliest)[0], monthOf(name) + months]
          const from =
            which === 'last'
              ? addDays(dateOf(year, month + 1, 1)!, -7)
              : dateOf(year, month, parseInt(which) * 7 - 6)!
          return onOrAfter(from, weekdayNumber(weekday))
        })
        .find((date) => date >= earliest),
  ],
  [
    pattern(`${ON_DAY}${MONTH} (\\d\\d?)[/-]((?:19|20)\\d\\d) `),
    ([month, day, year], calendar) => inMonth(+day, monthOf(month), year, calendar),
  ],
  [
    pattern(`${ON_DAY}((?:19|20)\\d\\d)[./-](\\d\\d?)[./-](\\d\\d?) `),
    ([year, month, day], calendar) => inMonth(+day, +month, year, calendar),
  ],
  [pattern(`${ON_DAY}(\\d\\d?)[./-](\\d\\d?)[./-]((?:19|20)?\\d\\d) `), readNumeric],
  [pattern(`${ON_DAY}(\\d\\d?)/(\\d\\d?) (?!tab|pill)${YEAR}`), readNumeric],
  [
    pattern(`${ON_DAY}(\\d\\d?)(?:th (?:day )?(?:of )?| of )${MONTH} ${YEAR}`),
    ([day, month, year], calendar) => inMonth(+day, monthOf(month), year, calendar),
  ],
  [
    pattern(`${ON_DAY}(?<!(?<!at )\\b\\d\\d? )${MONTH} (?:the )?${DAY} ${YEAR}`),
    ([month, day, year], calendar) => inMonth(+day, monthOf(month), year, calendar),
  ],
  [
    pattern(`${ON_DAY}(\\d\\d?) ${MONTH} ${YEAR}`),
    ([day, month, year], calendar) => inMonth(+day, monthOf(month), year, calendar),
  ],
  [
    pattern(`${ON_DAY}${DAY} (?:of )?(this|next) month |(this|next) month (?:on )?the ${DAY} `),
    ([day, which, whichFirst, dayLast], { today }) => {
      const [year, month] = partsOf(today)
      return dateOf(year, month + ((which ?? whichFirst) === 'next' ? 1 : 0), +(day ?? dayLast))
    },
  ],
  [
    pattern(`${ON}(${Object.keys(HOLIDAYS).join('|')}) `),
    ([name], calendar) => inMonth(HOLIDAYS[name][1], HOLIDAYS[name][0], undefined, calendar),
  ],
  [
    pattern(
      `${ON}(?:this |next )?${WEEKDAY} (?:the (\\d\\d?)(?:th)?|(\\d\\d?(?=th)|1[3-9]|[23]\\d)(?:th)?) (?!thing |(?:of )?${MONTH} )`
    ),
    ([weekday, day, ordinal], { earliest }) => nextDayOfMonth(+(day ?? ordinal), earliest, weekday),
  ],
  [pattern(`${ON}(?:the )?day after tomorrow `), (_, { today }) => addDays(today, 2)],
  [pattern(`${ON}(?:the )?day before yesterday `), (_, { today }) => addDays(today, -2)],
  [pattern(`${ON}(?:tomorrows?|(?:the )?next day) `), (_, { today }) => addDays(today, 1)],
  [pattern(`${ON}(?:yesterdays? |last (?=night |evening ))`), (_, { today }) => addDays(today, -1)],
  [
    pattern(
      `${ON}(?:the )?(?:${WEEKDAY} (?:of )?)?(?:(this|next|last) week|(?:the )?(?:week )?after next) (?:(?:on )?${WEEKDAY} )?`
    ),
    ([before, which, after], { today }) => {
      const weeks = which ? ['last', 'this', 'next'].indexOf(which) - 1 : 2
      const weekday = before ?? after
      return weekday ? inWeekOf(addDays(today, weeks * 7), weekdayNumber(weekday)) : undefined
    },
  ],
  [
    pattern(`${ON}(?:the )?(?:next|following) ${WEEKDAY} `),
    ([weekday], { today }) => inWeekOf(addDays(today, 7), weekdayNumber(weekday)),
  ],
  [
    pattern(`${ON}(?:last|this past|previous) ${WEEKDAY} `),
    ([weekday], { today }) => onOrAfter(addDays(today, -7), weekdayNumber(weekday)),
  ],
  [
    pattern(`${ON}(?:this |the )?(?:coming |upcoming )?${WEEKDAY} (?!(?:the )?\\d+th )`),
    ([weekday], { earliest }) => onOrAfter(earliest, weekdayNumber(weekday)),
  ],
  [
    pattern(
      `${ON}(?:later )?(?:todays? |tonights? |this (?=(?:morning|afternoon|evening|night) ))`
    ),
    (_, { today }) => today,
  ],
  [
    // "The first" is a date only where no noun follows it, as one does in "the first appointment".
    pattern(
      `(?<!day |day the |\\ba )(?:${ON}(?:the )?(\\d\\d?)th|on (?:the )?(\\d\\d?)) (?=$|~|\\d|(?:at|in|to|for|with|from|around|about|and|please|i|is) )`
    ),
    ([ordinal, day], { earliest }) => nextDayOfMonth(+(ordinal ?? day), earliest),
  ],
]

function readNumeric([first, second, year]: string[], calendar: Calendar): LocalDate | undefined {
  const monthFirst = +second > 12 || (+first <= 12 && calendar.monthFirst)
  const [month, day] = monthFirst ? [first, second] : [second, first]
  return inMonth(+day, +month, year, calendar)
}

function inMonth(
  day: number,
  month: number,
  year: string | undefined,
  { earliest, today }: Calendar
): LocalDate | undefined {
  if (month < 1 || month > 12) return undefined
  if (year === 'next year') return dateOf(partsOf(today)[0] + 1, month, day)
  if (year) return dateOf(/^\d{4}$/.test(year) ? +year : 2000 + Number(year.slice(-2)), month, day)
  return [0, 1, 2, 3, 4]
    .map((years) => dateOf(partsOf(earliest)[0] + years, month, day))
    .find((date) => date && date >= earliest)
}

// A weekday and a day of the month that do not soon agree are a slip, so the day is asked for.
function nextDayOfMonth(day: number, earliest: LocalDate, weekday?: string): LocalDate | undefined {
  const [year, month] = partsOf(earliest)
  return [0, 1, 2, 3]
    .map((months) => dateOf(year, month + months, day))
    .find(
      (date) => date && date >= earliest && (!weekday || weekdayOf(date) === weekdayNumber(weekday))
    )
}

function monthOf(name: string): number {
  return MONTHS.indexOf(name.slice(0, 3)) + 1
}

function weekdayNumber(name: string): number {
  return WEEKDAYS.indexOf(name.slice(0, 3))
}

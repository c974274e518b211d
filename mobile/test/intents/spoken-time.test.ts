import { readWhen } from '@/lib/intents/spoken-time'
import { formatDate, formatTime } from '@/lib/rules/format'
import { addDays } from '@/lib/rules/local-time'
import { context, rowsOf } from '@/test/helpers/sentences'
import fc from 'fast-check'
import { expect, it } from 'vitest'

const { now } = context

it.each(
  rowsOf({
    '2027-01-07 09:00': `in 15 seconds | right now`,
    '2027-01-07 09:15': `
      in a quarter of an hour | in fifteen minutes | 15 mins from now | in 15min
    `,
    '2027-01-07 09:45': `in three quarters of an hour | in forty-five minutes`,
    '2027-01-07 11:30': `
      in two and a half hours | in 2 hours and 30 minutes | in 2.5 hrs | today at 1130 am
      this morning at half eleven
    `,
    '2027-01-07 08:40': `twenty minutes ago`,
    '2027-01-06 20:00': `last night at 8 | yesterday at 8pm | eight o'clock yesterday evening`,
    '2027-01-07 15:00': `
      Thursday at three | this afternoon at 3 | 3ish today | later today at three
    `,
    '2027-01-07 07:00': `7, this morning | this morning at seven`,
    '2027-01-07 21:30': `
      a table for 2 people tonight at 9:30 | half nine tonight | nine thirty this evening
      9.30 tonight
    `,
    '2027-01-08 00:00': `midnight tonight | tonight at twelve`,
    '2027-01-08 12:00': `
      tomorrow noon | 12 noon tomorrow | tomorrow at twelve | tomorrow lunchtime | Friday 12pm
    `,
    '2027-01-08 14:00': `
      Friday at two | on Friday at 2 P.M. | fri 2pm | this Friday, two o'clock | two on Friday
      tomorrow at 14:00 | tmrw 2p | Friday at too | Friday at to
      Monday, no, Friday at two | Friday at ten, sorry, two | Monday at two, I mean Friday
      Friday, um, at, er, two | tomorrow at fourteen hundred | Friday afternoon at two
      Friday the 8th at 2 | this coming Friday around two | tomorrow from two to three
      Friday 2-3pm | tomorrow between 2 and 4
    `,
    '2027-01-08 09:05': `
      tomorrow at nine oh five | five past nine tomorrow | tomorrow 9:05:30
      5 minutes after 9 tomorrow morning
    `,
    '2027-01-08 12:45': `
      quarter to one tomorrow | tomorrow at a quarter of one | tomorrow at twelve forty-five
    `,
    '2027-01-08 15:35': `
      twenty five to four tomorrow | tomorrow at three thirty five | tomorrow at 335
    `,
    '2027-01-08 23:59': `end of tomorrow | by the end of the day tomorrow`,
    '2027-01-11 10:10': `
      Monday at ten ten | ten past ten next Monday | next week on Monday at 10.10
      Monday next week 10:10am
    `,
    '2027-01-14 08:00': `
      Thursday at eight | a week today at 8 | in a week at eight | next Thursday at 8am
      in a week's time at 8
    `,
    '2027-01-15 10:00': `
      Friday week at ten | a week tomorrow at 10 | a week from Friday at ten | next Friday at ten
      the fifteenth at ten | ten o'clock on the 15th
      Jan 15 10am | 15 January at 10 | 15/1/2027 10:00 | 1/15/27 at 10 | 2027-01-15 10:00
      Friday the fifteenth at ten | at ten on 15 | 15-Jan-2027 10:00
      January the fifteenth twenty twenty seven at ten | Fri Jan 15 10:00:00 2027
      10 am, Jan. 15th, 2027 | the 15th of this month at ten | at 10 January 15 | 2027/01/15 10am
    `,
    '2027-01-19 16:00': `the Tuesday after next at four | a week on Tuesday at 4`,
    '2027-02-03 11:00': `
      the third at eleven | the 3rd of next month at 11 | February third, eleven o'clock
    `,
    '2032-01-01 18:00': `the first of January two thousand and thirty two at six`,
    '2027-02-26 16:00': `the last Friday of February at four | Friday 26 at 4pm | Feb-26-2027 16h00`,
    '2027-03-01': `the first Monday in March`,
    '2027-12-25': `Christmas Day | December 25 | the twenty-fifth of December`,
    '2028-01-02': `January 2nd | the second of January`,
    '2028-02-29': `the 29th of February`,
    '2027-02-07': `in a month | a month from today`,
    '2027-01-09': `
      Saturday | on sat | Saturday morning | in a couple of days | the day after tomorrow
    `,
    '14:30': `half past two | two thirty | 2:30 | at 2.30 | half two | 1430 | two-thirty p.m.`,
    '02:30': `02:30 | 2:30 am | half past two in the morning`,
    '19:00': `seven in the evening | 7 at night | 7pm`,
    '10:00': `ten | at ten | about ten | 10 please`,
    nothing: `
      hello | I sat in the sun | I may go | the first thing | take 2 tablets | at 12 High Street
      the 30th of February | at 25:00 | wait a second | 1/2 tablet | good morning | next week
    `,
  })
)('"%s" is %s', (text, expected) => {
  const { date, time } = readWhen(text, now)
  expect([date, time].filter(Boolean).join(' ') || 'nothing').toBe(expected)
})

it('reads 3/4 as the region writes it', () => {
  expect(readWhen('3/4', now, 'US').date).toBe('2027-03-04')
  expect(readWhen('3/4', now, 'GB').date).toBe('2027-04-03')
})

it('gives no day when the weekday and the day of the month disagree', () => {
  expect(readWhen('Tuesday the 15th at ten', now)).toEqual({ time: '10:00' })
})

it('reads back any moment of the coming year as the app says it', () => {
  const country = fc.constantFrom('US', 'GB', 'AU')
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 360 }),
      fc.integer({ min: 7 * 60, max: 1439 }),
      country,
      (days, minutes, country) => {
        const region = { zone: 'UTC', locale: `en-${country}`, country }
        const date = addDays(now.date, days)
        const time = new Date(minutes * 60_000).toISOString().slice(11, 16)
        const [day, clock] = [formatDate(date, region), formatTime(time, region)]
        expect(readWhen(`${day} at ${clock}`, now, country)).toEqual({ date, time })
        expect(readWhen(`${clock} on ${day}`, now, country)).toEqual({ date, time })
      }
    ),
    { seed: 1, numRuns: 300 }
  )
})

import { toInstant, toLocal } from '@/lib/rules/local-time'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test('a local time agrees with Intl, and leads back to the first instant that has it', () => {
  const zones = fc.constantFrom(
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'America/Santiago',
    'Pacific/Kiritimati'
  )
  fc.assert(
    fc.property(zones, fc.integer({ min: 0, max: 600_000 }), (timeZone, minutes) => {
      const instant = new Date(Date.UTC(2027, 0, 1, 0, minutes))
      const local = toLocal(instant, timeZone)
      expect(`${local.date} ${local.time}:00`).toBe(instant.toLocaleString('sv-SE', { timeZone }))
      const back = toInstant(local.date, local.time, timeZone)
      expect(toLocal(back, timeZone)).toEqual(local)
      expect(back <= instant).toBe(true)
    }),
    { seed: 1, numRuns: 500 }
  )
})

test.each([
  ['2027-03-14', '02:30', '2027-03-14T03:00-04:00'],
  ['2027-11-07', '01:30', '2027-11-07T01:30-04:00'],
])('%s %s, which a clock change skips or repeats', (date, time, instant) => {
  expect(toInstant(date, time, 'America/New_York')).toEqual(new Date(instant))
})

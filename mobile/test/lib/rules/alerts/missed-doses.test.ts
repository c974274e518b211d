import { nextDoseAlert } from '@/lib/rules/alerts/missed-doses'
import { HOUR } from '@/lib/rules/local-time'
import fc from 'fast-check'
import { expect, test } from 'vitest'

const at = (hour: number) => new Date(Date.UTC(2027, 0, 1) + hour * HOUR)
const missedAt = (hours: number[]) =>
  hours.map((hour) => ({ scheduledAt: at(hour - 1), missedAt: at(hour) }))
const fresh = { countAfter: at(0), checkedTo: at(0), lastAlertAt: null }

test('each dose of a round counts, and the alert says that they were one round', () => {
  expect(nextDoseAlert(missedAt([9, 9, 9, 9]), fresh)).toEqual({
    at: at(9),
    count: 4,
    oneRound: true,
  })
})

test('a twice-daily medicine reaches three, and a daily one never does', () => {
  expect(nextDoseAlert(missedAt([9, 21, 33]), fresh)).toEqual({
    at: at(33),
    count: 3,
    oneRound: false,
  })
  expect(nextDoseAlert(missedAt([9, 33, 57, 81]), fresh)).toBeNull()
})

test('it agrees with looking at every hour in turn', () => {
  const hour = fc.integer({ min: 1, max: 96 })
  fc.assert(
    fc.property(
      fc.array(hour, { maxLength: 14 }),
      fc.integer({ min: 0, max: 40 }),
      (hours, last) => {
        const expected = Array.from({ length: 130 }, (_, now) => now).find(
          (now) =>
            now >= last + 24 &&
            hours.filter((missed) => missed > last && missed <= now && now - missed <= 24).length >=
              3
        )
        const next = nextDoseAlert(missedAt(hours), {
          countAfter: at(last),
          checkedTo: at(last),
          lastAlertAt: at(last),
        })
        expect(next?.at).toEqual(expected && at(expected))
      }
    ),
    { seed: 4, numRuns: 300 }
  )
})

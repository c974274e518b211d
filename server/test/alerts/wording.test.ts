import type { AlertDetails } from '@clementine/contract/alerts'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  allClearMessage,
  farewellMessage,
  heldMessage,
  postedMessage,
  repeatMessage,
} from '../../src/alerts/wording'

const now = new Date('2027-07-01T13:05:00Z')
const rose = { preferredName: 'Rose', timeZone: 'America/Chicago' }
const nameIn = (preferredName: string) =>
  /^URGENT: (.*) asked for help at/su.exec(
    postedMessage({ ...rose, preferredName }, { kind: 'help' }, now, now)
  )![1]

test('every template keeps to plain GSM-7, so that a text is not cut into short parts', () => {
  const all: AlertDetails[] = [
    { kind: 'fall', askedForHelp: true },
    { kind: 'help', unanswered: true },
    { kind: 'checkin', reasons: ['pain', 'mood', 'mood_drop'] },
    { kind: 'missed_doses', count: 4, oneRound: true },
    { kind: 'silence' },
    { kind: 'test', coordinatorId: '' },
  ]
  const texts = [
    ...all.map((details) => repeatMessage(postedMessage(rose, details, new Date(0), now), 1)),
    ...all.map(({ kind }) => allClearMessage(rose, { kind, happenedAt: now }, now)),
    ...(['fall', 'help', 'missed_doses', 'silence'] as const).map((kind) =>
      heldMessage(rose, { kind, oneRound: false, dueAt: now }, now)
    ),
    farewellMessage(rose),
  ]
  for (const text of texts) expect(text).toMatch(/^[A-Za-z0-9 .,:'"()+-]+$/)
})

test('a prompt alert gives the local time and no date', () => {
  expect(postedMessage(rose, { kind: 'fall' }, now, now)).toBe(
    'URGENT: Rose may have fallen at 8:05 AM CDT and did not answer.'
  )
})

test.each([
  ['Mary-Jo O’Neil', "Mary-Jo O'Neil"],
  ['Zoë', 'Zoë'],
  ['李奶奶', '李奶奶'],
  ['Nana 💐', 'Nana'],
  ['Pay at evil.example/now', 'Pay at evil example'],
  ['0900 123', 'the person you look after'],
])('the name %s is written %s', (typed, written) => expect(nameIn(typed)).toBe(written))

test('no name can carry a link, a number or a line break', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary', maxLength: 80 }), fc.webUrl(), fc.string()),
      (typed) => {
        expect(nameIn(typed)).toMatch(/^[\p{L}\p{M}' -]{1,40}$/u)
      }
    ),
    { seed: 1 }
  )
})

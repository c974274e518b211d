import { readBack } from '@/lib/replies/medicine/read-back'
import { expect, test } from 'vitest'
import { startPhone } from './phone'

const on = (...weekdays: number[]) => ({ schedule: { kind: 'weekdays' as const, weekdays } })

test.each([
  ['23:45', {}, { times: ['00:15'] }, '01-06 00:15', true],
  ['20:00', {}, { times: ['02:00'] }, '01-06 02:00', true],
  ['20:00', {}, { times: ['08:00'] }, '01-05 08:00', false],
  ['23:00', {}, { times: ['01:00', '13:00'] }, '01-05 13:00', true],
  ['08:00', on(1), on(2), '01-12 08:00', true],
  ['08:00', on(1), { ...on(3), times: ['08:00', '20:00'] }, '01-13 08:00', true],
  ['08:00', on(1), on(5), '01-08 08:00', false],
  ['08:00', on(1), on(1, 2), '01-05 08:00', false],
])(
  'taken on Monday at %s with %j, and changed to %j, it is next due on %s',
  async (time, schedule, change, next, leftOut) => {
    const phone = await startPhone()
    const medicine = await phone.add({ times: [time], ...schedule })
    await phone.goTo(`01-04 ${time}`)
    await phone.answer('taken')
    await phone.edit(medicine, change)
    await phone.edit(medicine, { notes: 'With food' })
    expect((await readBack(phone.care, medicine.id)).includes('too soon')).toBe(leftOut)
    expect(phone.firstRings(14)[0]).toBe(next)

    await phone.goTo(next)
    expect((await phone.history()).slice(0, 2)).toEqual([`01-04 ${time} taken`, `${next} pending`])
  }
)

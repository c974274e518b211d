import { readBack } from '@/lib/replies/medicine/read-back'
import {
  medicineFields,
  medicineForm,
  type MedicineFields,
} from '@/lib/rules/medicines/medicine-form'
import { secondLook } from '@/lib/rules/medicines/second-look'
import { expect, test } from 'vitest'
import { medicineDetails } from '../helpers/medicines'
import { startPhone } from './phone'

const REGION = { zone: 'Europe/London', locale: 'en-GB', country: 'GB' }

test('untidy typing gives the same medicine as tidy typing', () => {
  const { data } = parse(
    { name: '  Metformin ', dose: '500   mg', pillCount: '1,000 tablets', pillsPerDose: '1½' },
    { times: ['20:00', '08:00'], everyDays: 'left over from another kind' }
  )
  expect(data).toEqual(
    medicineDetails({ times: ['08:00', '20:00'], pillCount: 1000, pillsPerDose: 1.5 })
  )
})

test.each<[Partial<MedicineFields>, Partial<MedicineFields['when']>, string]>([
  [{ name: ' ' }, {}, 'name'],
  [{ dose: '' }, {}, 'dose'],
  [{}, { times: [] }, 'when.times'],
  [{}, { times: ['08:00', ''] }, 'when.times'],
  [{}, { times: ['08:00', '08:00'] }, 'when.times'],
  [{}, { times: [1, 2, 3, 4, 5, 6, 7].map((hour) => `0${hour}:00`) }, 'when.times'],
  [{}, { kind: 'weekdays' }, 'when.weekdays'],
  [{}, { kind: 'interval', everyDays: '2 weeks' }, 'when.everyDays'],
  [{}, { kind: 'interval', everyDays: '72 hours' }, 'when.everyDays'],
  [{}, { kind: 'as-needed', dailyMax: '8 tablets' }, 'when.dailyMax'],
  [{}, { kind: 'as-needed', minGapHours: '4-6' }, 'when.minGapHours'],
  [{ startDate: '0027-01-04' }, {}, 'startDate'],
  [{ endDate: '2019-12-31' }, {}, 'endDate'],
  [{ pillCount: '-3' }, {}, 'pillCount'],
  [{ pillsPerDose: '1/0' }, {}, 'pillsPerDose'],
])('%j with %j is refused at %s', (fields, when, path) => {
  expect(parse(fields, when).error?.issues.map((issue) => issue.path.join('.'))).toEqual([path])
})

test.each(['Methotrexate', 'methotrexat 2.5', 'Alendronic acid', 'FOSAMAX', 'risedronate sodium'])(
  '%s is asked about once more, unless it is weekly',
  (name) => {
    expect(secondLook(medicineDetails({ name }), [], REGION)?.title).toContain('once a week')
    const weekly = medicineDetails({ name, schedule: { kind: 'weekdays', weekdays: [1] } })
    expect(secondLook(weekly, [], REGION)).toBeNull()
  }
)

test('a medicine already on the list is asked about once more', async () => {
  const listed = [await (await startPhone()).add()]
  expect(secondLook(medicineDetails({ name: 'metformin' }), listed, REGION)?.title).toContain(
    'already'
  )
  expect(secondLook(medicineDetails({ name: 'Aspirin' }), listed, REGION)).toBeNull()
})

test('the read-back tells of a new time that only starts tomorrow', async () => {
  const phone = await startPhone()
  const medicine = await phone.add()
  await phone.edit(medicine, { times: ['08:00', '20:00'] })
  expect(await readBack(phone.care, medicine.id)).toBe(
    'Saved: Metformin, five hundred milligrams, every day at 8:00 AM and 8:00 PM. The next reminder is today at 8:00 AM. There is none at 8:00 PM today, because a change never adds a dose to the day.'
  )
})

function parse(fields: Partial<MedicineFields>, when: Partial<MedicineFields['when']>) {
  const blank = medicineFields(null, '2020-01-01')
  const typed = { ...blank, name: 'Metformin', dose: '500 mg', ...fields }
  return medicineForm().safeParse({ ...typed, when: { ...blank.when, ...when } })
}

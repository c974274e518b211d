import { spokenDose } from '@/lib/rules/medicines/spoken-dose'
import fc from 'fast-check'
import { expect, test } from 'vitest'

test.each([
  ['12.5 mg', 'twelve point five milligrams'],
  ['1/2 tab', 'half a tablet'],
  ['½ Tablet', 'half a tablet'],
  ['1½ tabs', 'one and a half tablets'],
  ['1-1/2 tabs', 'one and a half tablets'],
  ['1/2 a tablet', 'half a tablet'],
  ['3/4 tsp', 'three quarters of a teaspoon'],
  ['1mg', 'one milligram'],
  ['1.0 MG', 'one milligram'],
  ['.25mg', 'zero point two five milligrams'],
  ['0,125 mg', 'zero point one two five milligrams'],
  ['12,5mg', 'twelve point five milligrams'],
  ['50,000 IU', 'fifty thousand international units'],
  ['88 mcg', 'eighty-eight micrograms'],
  ['100µg', 'one hundred micrograms'],
  ['1-2 puffs', 'one to two puffs'],
  ['1/2-1 tab', 'half to one tablet'],
  ['5-325 mg', 'five dash three hundred twenty-five milligrams'],
  ['25/100 mg', 'twenty-five slash one hundred milligrams'],
  ['1/20 mg', 'one slash twenty milligrams'],
  ['250mg/5ml', 'two hundred fifty milligrams per five millilitres'],
  ['25 mcg/hr', 'twenty-five micrograms per hour'],
  ['2x500mg', 'two times five hundred milligrams'],
  ['2 gummies (B12)', 'two gummies (B12)'],
  ['10 units at 8:30', 'ten units at 8:30'],
  ['1 cap, 20 mg.', 'one capsule, twenty milligrams.'],
  ['a thin layer', 'a thin layer'],
])('%s is said as "%s"', (dose, words) => {
  expect(spokenDose(dose)).toBe(words)
})

test('an amount never sounds like ten times that amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9_999_999 }), (thousandths) => {
      const [small, large] = [1000, 100].map((parts) => spokenDose(`${thousandths / parts} mg`))
      expect(small).toMatch(/^[a-z -]+ milligrams?$/)
      expect(small).not.toBe(large)
    }),
    { seed: 3 }
  )
})

import fc from 'fast-check'
import { expect, test } from 'vitest'
import rows from '../../src/drugs/drug-names.json' with { type: 'json' }
import { searchDrugs } from '../../src/drugs/search'

const names = (text: string) => searchDrugs(text).map(({ name }) => name)

test('the list has at least 600 medicines with their own codes', () => {
  const codes = rows.filter(([, rxcui, generic]) => rxcui && !generic).map(([, rxcui]) => rxcui)
  expect(new Set(codes).size).toBeGreaterThanOrEqual(600)
})

test.each([
  ['met', 'Metformin'],
  ['  METFORMIN 500mg ', 'Metformin'],
  ['metformin hydrochloride', 'Metformin'],
  ['metfromin', 'Metformin'],
  ['met formin', 'Metformin'],
  ['lisinipril', 'Lisinopril'],
  ['lisinip', 'Lisinopril'],
  ['amlodapine tablets', 'Amlodipine'],
  ['warferin', 'Warfarin'],
  ['para', 'Paracetamol'],
  ['cocodamol', 'Co-codamol'],
  ['carbidopa/levodopa', 'Carbidopa and levodopa'],
  ['vitamin b 12', 'Vitamin B12'],
  ['glargine', 'Insulin glargine'],
])('%j finds %s first', (typed, name) => {
  expect(names(typed)[0]).toBe(name)
})

test('UK names and brands say what they stand for', () => {
  expect(searchDrugs('salbutamol')[0]).toEqual({
    name: 'Salbutamol',
    rxcui: '435',
    generic: 'albuterol',
  })
  expect(searchDrugs('lasix')[0]).toEqual({ name: 'Lasix', rxcui: '202991', generic: 'furosemide' })
})

test('every name, typed in full, comes first', () => {
  const outranked = rows.filter(([name]) => names(name!)[0].toLowerCase() !== name!.toLowerCase())
  expect(outranked).toEqual([])
})

test.each([
  ['hydroxyzine', 'Hydralazine'],
  ['prednisolone', 'Prednisone'],
  ['gliclazide', 'Glipizide'],
  ['clonazepam', 'Lorazepam'],
])('%s is not offered beside %s', (typed, lookAlike) => {
  expect(names(typed)).not.toContain(lookAlike)
})

test('nonsense finds nothing, and no text fails', () => {
  expect(['', ' %_ ', 'qqqqqqq', '药'].flatMap(names)).toEqual([])
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 80 }),
      (text) => searchDrugs(text).length <= 8
    ),
    { seed: 5 }
  )
})

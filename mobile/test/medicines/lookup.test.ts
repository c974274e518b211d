import { suggestNames } from '@/lib/care/medicines/lookup'
import { expect, test } from 'vitest'
import { createTestCare } from '../helpers/care'
import { fakeDrugNameSource } from '../helpers/drugs'

test('names are suggested from two letters on, and offline there are simply none', async () => {
  const drugs = fakeDrugNameSource()
  const { care } = await createTestCare({ api: { drugs } })
  const names = async (typed: string) => (await suggestNames(care, typed)).map(({ name }) => name)
  expect(await names(' m ')).toEqual([])
  expect(await names('MET')).toEqual(['Metformin', 'Metoprolol'])
  drugs.offline = true
  expect(await names('met')).toEqual([])
})

import { chunkedStore } from '@/adapters/phone/chunked-store'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { memoryStore } from '../helpers/care'

test('values of any length come back whole, in pieces that the keychain takes, and leave nothing', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.string({ unit: 'grapheme', maxLength: 1500, size: 'max' }), { maxLength: 4 }),
      async (values) => {
        const keychain = memoryStore()
        const store = chunkedStore(keychain, memoryStore())
        for (const value of values) {
          await store.set('token', value)
          expect(await store.get('token')).toBe(value)
          for (const key of await keychain.keys())
            expect(Buffer.byteLength((await keychain.get(key))!)).toBeLessThan(2048)
        }
        await store.remove('token')
        expect(await keychain.keys()).toEqual([])
      }
    ),
    { seed: 1, numRuns: 20 }
  )
})

test('what an earlier install left in the keychain is not used', async () => {
  const keychain = memoryStore()
  await chunkedStore(keychain, memoryStore()).set('token', 'old')
  expect(await chunkedStore(keychain, memoryStore()).get('token')).toBeNull()
})

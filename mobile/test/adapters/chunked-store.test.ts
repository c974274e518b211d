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

test('what an earlier install left in the keychain is removed, not used', async () => {
  const keychain = memoryStore()
  await chunkedStore(keychain, memoryStore()).set('token', 'old')
  expect(await chunkedStore(keychain, memoryStore()).get('token')).toBeNull()
  expect(await keychain.keys()).toEqual([])
})

test('reads and writes that overlap each see a whole value', async () => {
  const store = chunkedStore(memoryStore(), memoryStore())
  const values = ['a'.repeat(1200), 'b'.repeat(600), 'c'.repeat(1800)]
  const reads = values.map((value) => {
    void store.set('token', value)
    return store.get('token')
  })
  expect(await Promise.all(reads)).toEqual(values)
})

test.each([0, 1, 2, 3])('a crash after %i writes keeps the old value only', async (writes) => {
  const [keychain, index] = [memoryStore(), memoryStore()]
  await chunkedStore(keychain, index).set('token', 'old')
  const before = await keychain.keys()
  const set: typeof keychain.set = (key, value) =>
    writes-- > 0 ? keychain.set(key, value) : Promise.reject(new Error('crash'))
  await expect(
    chunkedStore({ ...keychain, set }, index).set('token', 'n'.repeat(1200))
  ).rejects.toThrow()
  expect(await chunkedStore(keychain, index).get('token')).toBe('old')
  expect(await keychain.keys()).toEqual(before)
})

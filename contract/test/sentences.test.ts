import fc from 'fast-check'
import { expect, test } from 'vitest'
import { splitSentences, streamSentences } from '../src/sentences'

const sentences = [
  'Take 2.5 mg with water.',
  'Dr. Lee is at St. Mary’s at 8 a.m. tomorrow.',
  'Is that right?',
  'She said "Hello."',
  'J. R. Hartley wrote it on Jan. 5!',
  'Visit example.org for more.',
]

test('splits between sentences and nowhere else', () => {
  expect(splitSentences(sentences.join(' '))).toEqual(sentences)
  expect(splitSentences('Dear Rose\n\n1. Milk\n2. Eggs ')).toEqual([
    'Dear Rose',
    '1. Milk',
    '2. Eggs',
  ])
  expect(splitSentences(' \n ')).toEqual([])
})

test('a stream gives the same sentences however it is cut', async () => {
  const cases = fc.tuple(fc.shuffledSubarray(sentences), fc.integer({ min: 1, max: 30 }))
  await fc.assert(
    fc.asyncProperty(cases, async ([chosen, size]) => {
      const text = chosen.join(' ')
      async function* pieces() {
        for (let at = 0; at < text.length; at += size) yield text.slice(at, at + size)
      }
      const found = []
      for await (const sentence of streamSentences(pieces())) found.push(sentence)
      expect(found).toEqual(chosen)
    }),
    { seed: 1 }
  )
})

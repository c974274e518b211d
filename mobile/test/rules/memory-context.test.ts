import { buildChatRequest } from '@/lib/care/memory/chat-request'
import { remember } from '@/lib/care/memory/remember'
import { fitContext } from '@/lib/rules/memory/context'
import { readStatement } from '@/lib/rules/memory/statements'
import { chatRequest } from '@clementine/contract/assistant'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createTestCare } from '../helpers/care'

test('context never passes 8,000 characters, and loses the oldest messages before any memory', () => {
  const texts = (most: number, maxLength: number) =>
    fc
      .array(fc.nat(most), { maxLength, size: 'max' })
      .map((sizes) => sizes.map((size, at) => `${at}${'x'.repeat(size)}`))
  fc.assert(
    fc.property(texts(300, 80), texts(1500, 20), (ranked, newestFirst) => {
      const { memories, history } = fitContext(
        ranked,
        newestFirst.map((text) => ({ role: 'user', text }))
      )
      const kept = [...memories, ...history.map(({ text }) => text).reverse()]
      const wanted = [...ranked, ...newestFirst]
      expect(kept).toEqual(wanted.slice(0, kept.length))
      expect(kept.join('').length).toBeLessThanOrEqual(8000)
      if (kept.length < wanted.length)
        expect(wanted.slice(0, kept.length + 1).join('').length).toBeGreaterThan(8000)
    }),
    { seed: 8 }
  )
})

test('when memories alone are too many, identity and the relevant ones are sent', async () => {
  const { care } = await createTestCare()
  const filler = Array.from({ length: 40 }, (_, at) => `Box ${at} holds ${'x'.repeat(250)}`)
  await remember(
    care,
    ['I was born in 1941', 'My son is called Tom', 'I like jazz', ...filler].map(readStatement),
    'm'
  )
  const { memories } = chatRequest.parse(
    await buildChatRequest(care, { text: 'a gift for my son?', messageId: 'q' }, null)
  )
  expect(memories.slice(0, 2)).toEqual(['My son is called Tom', 'I was born in 1941'])
  expect(memories).not.toContain('I like jazz')
})

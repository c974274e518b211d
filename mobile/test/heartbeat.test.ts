import { updateProfile } from '@/db/profiles'
import { createHeartbeat } from '@/lib/heartbeat'
import type { Routine } from '@/lib/routines/types'
import { afterEach, expect, test, vi } from 'vitest'
import { createTestCare } from './helpers/care'

afterEach(() => vi.useRealTimers())

async function begin(...routines: Routine[]) {
  const { care } = await createTestCare()
  const voice = { announce: vi.fn(), withdraw: vi.fn() }
  vi.useFakeTimers()
  createHeartbeat(care, voice, routines).start()
  return { care, voice }
}

test('a prompt is announced once while due, and withdrawn after the write that ends it', async () => {
  let due = true
  const { care, voice } = await begin(async () => ({
    prompts: due ? [{ key: 'k', rank: 'dose', route: 'medicine', say: '' }] : [],
  }))
  await vi.advanceTimersByTimeAsync(100_000)
  expect(voice.announce).toHaveBeenCalledOnce()
  due = false
  await updateProfile(care.db, { town: 'Leeds' })
  await vi.advanceTimersByTimeAsync(0)
  expect(voice.withdraw.mock.calls).toEqual([['k']])
})

test('a routine that hangs holds up no other, and one that fails is tried again', async () => {
  vi.spyOn(console, 'error').mockImplementationOnce(() => {})
  const flaky = vi.fn<Routine>().mockRejectedValueOnce(new Error('Busy')).mockResolvedValue({})
  await begin(() => new Promise(() => {}), flaky)
  await vi.advanceTimersByTimeAsync(36_000)
  expect(flaky).toHaveBeenCalledTimes(3)
})

import { listFallEvents } from '@/db/fall-events'
import { createFallWatch } from '@/lib/care/fall-watch'
import type { View } from '@/lib/rules/pose/types'
import { afterEach, expect, test, vi } from 'vitest'
import { createTestCare } from '../helpers/care'
import { act, FALLEN, STANDING } from '../helpers/figure'

afterEach(() => void vi.useRealTimers())

test('a fall is recorded once, with its confidence', async () => {
  const { fall, events, sight } = await startWatching()
  await fall(20)
  const [event, ...others] = await events()
  expect(event.confidence).toBeGreaterThanOrEqual(0.8)
  expect(others).toEqual([])
  expect(sight()).toBe('person')
})

test.each(['dark', 'covered', 'frozen'] as const)(
  'a camera that goes %s after a fall says so, and the fall stands',
  async (view) => {
    const { fall, show, events, sight } = await startWatching()
    await fall(1)
    await show(view, 6)
    expect(sight()).toBe(view)
    expect(await events()).toHaveLength(1)
  }
)

test('a camera that dies after a fall says so, the fall stands, and it is restarted', async () => {
  const { fall, show, events, sight, watch } = await startWatching()
  await fall(1)
  await vi.advanceTimersByTimeAsync(3000)
  expect(sight()).toBe('broken')
  await vi.advanceTimersByTimeAsync(7000)
  expect(await events()).toHaveLength(1)
  expect(watch.state.getState()).toMatchObject({ sight: 'broken', attempt: 1 })
  await show('clear', 1)
  expect(sight()).toBe('nobody')
})

test('a frozen camera is never watching, and is restarted', async () => {
  const { show, watch } = await startWatching()
  const sights = new Set<string>()
  watch.state.subscribe(({ sight }) => sights.add(sight))
  await show('frozen', 15)
  expect([...sights]).toEqual(['frozen'])
  expect(watch.state.getState().attempt).toBe(1)
})

test('a slow start is not held against the first picture', async () => {
  const { show, watch } = await startWatching()
  await vi.advanceTimersByTimeAsync(20_800)
  await show('frozen', 0.5)
  await show('clear', 1)
  expect(watch.state.getState()).toMatchObject({ sight: 'nobody', attempt: 0 })
})

test('a camera that never starts is given a minute', async () => {
  const { sight } = await startWatching()
  await vi.advanceTimersByTimeAsync(59_000)
  expect(sight()).toBe('starting')
  await vi.advanceTimersByTimeAsync(1000)
  expect(sight()).toBe('broken')
})

test('stopping just after a fall does not lose it, and lets the screen sleep', async () => {
  const { fall, show, stop, events, sight, letSleep } = await startWatching()
  await fall(1)
  expect(letSleep).not.toHaveBeenCalled()
  stop()
  await show('clear', 1)
  expect(sight()).toBe('paused')
  expect(await events()).toHaveLength(1)
  expect(letSleep).toHaveBeenCalledOnce()
})

test('a fall that cannot be written is shown and tried again', async () => {
  const { care, fall, stop, events, watch } = await startWatching()
  vi.spyOn(care.db, 'atomically').mockRejectedValueOnce(new Error('disk full'))
  await fall(1)
  stop()
  await vi.advanceTimersByTimeAsync(0)
  expect(watch.state.getState().unreported).toBe(true)
  await vi.advanceTimersByTimeAsync(2000)
  expect(await events()).toHaveLength(1)
  expect(watch.state.getState().unreported).toBe(false)
})

async function startWatching() {
  const letSleep = vi.fn()
  const power = { battery: async () => null, keepAwake: () => letSleep }
  const { care } = await createTestCare({ adapters: { power } })
  vi.useFakeTimers()
  const watch = createFallWatch(care)
  let t = 0

  async function nextFrame() {
    await vi.advanceTimersByTimeAsync(100)
    return (t += 100)
  }

  return {
    care,
    watch,
    letSleep,
    stop: watch.start(),
    sight: () => watch.state.getState().sight,
    events: () => listFallEvents(care.db),
    async show(view: View, seconds: number) {
      for (let frame = 0; frame < seconds * 10; frame++)
        watch.see({ t: await nextFrame(), aspect: 4 / 3, pose: null, view })
    },
    async fall(secondsDown: number) {
      const frames = act(
        STANDING,
        [
          [1, STANDING],
          [0.9, FALLEN],
          [secondsDown, FALLEN],
        ],
        { fps: 10 }
      )
      for (const frame of frames) watch.see({ ...frame, t: await nextFrame(), view: 'clear' })
    },
  }
}

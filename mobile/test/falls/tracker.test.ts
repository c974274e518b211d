import * as tracking from '@/lib/rules/pose/tracker'
import type { Picture, PoseModel } from '@/lib/rules/pose/types'
import { describe, expect, test } from 'vitest'
import { loadAsWorklets } from '../helpers/worklets'

type Paint = (x: number, y: number) => number[]

const [WIDTH, HEIGHT] = [320, 240]
const grey = (level: number) => [level, level, level]
const room: Paint = (x, y) => grey(60 + 80 * ((Math.floor(x / 50) + Math.floor(y / 50)) % 2))
const withMark =
  (left: number, top: number, side = 8): Paint =>
  (x, y) =>
    x >= left && x < left + side && y >= top && y < top + side ? [255, 0, 0] : room(x, y)

describe.each([
  ['in a browser or Node', tracking],
  ['as a worklet', loadAsWorklets<typeof tracking>('lib/rules/pose/tracker.ts')],
])('%s', (_, { createTracker, track }) => {
  test.each([
    ['upright', 'rgba', [0, -50]],
    ['lying to the right', 'rgba', [50, 0]],
    ['head down, in padded BGRA', 'bgra', [-30, 40]],
  ] as const)('a joint comes back where it was in the picture: %s', (_, order, crown) => {
    const { pose } = startCamera({ order, crown }).look(withMark(196, 86))
    expect(pose).toHaveLength(17)
    expect(pose![0][0]).toBeCloseTo(200 / WIDTH, 2)
    expect(pose![0][1]).toBeCloseTo(90 / HEIGHT, 2)
  })

  test('the finder is needed only to start', () => {
    const { look } = startCamera()
    expect(look(withMark(170, 110)).ran).toEqual(['finder', 'landmarks'])
    expect(look(withMark(175, 110)).ran).toEqual(['landmarks'])
  })

  test('someone whom the finder misses is found again in their last place', () => {
    const { look, finder } = startCamera()
    look(withMark(170, 110))
    finder.sees = false
    for (let frame = 0; frame < 5; frame++) expect(look(room).pose).toBeNull()
    expect(look(withMark(170, 110)).pose).not.toBeNull()
  })

  test('a pattern that was there all along is not taken for someone who has left', () => {
    const { look, finder, model } = startCamera()
    const rug = withMark(120, 140)
    model.within = (x) => x > 128
    look((x, y) => (x > 160 ? withMark(190, 90) : rug)(x, y))
    finder.sees = false
    expect(look(rug).pose).toBeNull()
    model.within = () => true
    expect(look(rug)).toMatchObject({ ran: ['finder', 'landmarks'], pose: null })
    expect(look(rug).ran).toEqual(['finder'])
  })

  test('movement away from a motionless figure starts a new search', () => {
    const { look } = startCamera()
    const coat = withMark(170, 110)
    for (let frame = 0; frame < 3; frame++) look(coat)
    const { ran, pose } = look((x, y) => (x < 40 ? grey(10) : coat(x, y)))
    expect(ran).toEqual(['finder', 'landmarks'])
    expect(pose).not.toBeNull()
  })

  test.each<[string, Paint, string]>([
    ['an unlit room', (x, y) => grey((x * 7 + y * 13) % 20), 'dark'],
    ['a glowing finger', (x, y) => [90 + x / 2, 10 + y / 8, 10], 'covered'],
    ['a white cloth', () => grey(220), 'covered'],
    ['an empty room', room, 'clear'],
  ])('tells the view of %s', (_, paint, view) => {
    expect(startCamera().look(paint)).toMatchObject({ view, pose: null })
  })

  test('a picture that stops changing is frozen', () => {
    const { look, sensor } = startCamera()
    expect(look(room).view).toBe('clear')
    sensor.noisy = false
    const views = Array.from({ length: 8 }, () => look(room).view)
    expect([views[0], views[7]]).toEqual(['clear', 'frozen'])
  })

  /** The finder reports hips in the middle of the picture, and every joint is at the red mark. */
  function startCamera({
    order = 'rgba',
    crown = [0, -50],
  }: { order?: Picture['order']; crown?: readonly number[] } = {}) {
    const tracker = createTracker()
    const finder = { sees: true }
    const model = { within: (_x: number) => true }
    const sensor = { noisy: true }
    let frame = 0

    function look(paint: Paint) {
      const picture = draw(paint, order, sensor.noisy ? frame % 2 : 0)
      const ran: PoseModel[] = []
      let step = track(tracker, { ...picture, t: 500 * frame++ })
      while (step.model) {
        ran.push(step.model)
        step = step.resume(
          step.model === 'finder' ? find(finder.sees, crown) : markJoints(step.input, model.within)
        )
      }
      return { ...step.sighting, ran }
    }

    look(room)
    return { look, finder, model, sensor }
  }
})

function draw(paint: Paint, order: Picture['order'], noise: number) {
  const bytesPerRow = WIDTH * 4 + (order === 'bgra' ? 64 : 0)
  const pixels = new Uint8ClampedArray(bytesPerRow * HEIGHT)
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < WIDTH; x++) {
      const colour = paint(x, y)
      const at = y * bytesPerRow + x * 4
      pixels[at] = colour[order === 'rgba' ? 0 : 2]
      pixels[at + 1] = colour[1] + noise
      pixels[at + 2] = colour[order === 'rgba' ? 2 : 0]
    }
  }
  return { pixels, order, width: WIDTH, height: HEIGHT, bytesPerRow }
}

function find(sees: boolean, crown: readonly number[]) {
  const middleAnchor = 28 * 28 * 2 + 14 * 14 * 2 + 24 * 6
  const boxes = new Float32Array(2254 * 12)
  const logits = new Float32Array(2254).fill(-9)
  boxes.set(crown, middleAnchor * 12 + 6)
  if (sees) logits[middleAnchor] = 3
  return [boxes, logits]
}

function markJoints(input: Float32Array, within: (x: number) => boolean) {
  const red: number[] = []
  for (let at = 0; at < 256 * 256; at++)
    if (input[at * 3] - input[at * 3 + 2] > 0.9 && within(at % 256)) red.push(at)
  const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length
  const landmarks = new Float32Array(195)
  const mark = [mean(red.map((at) => at % 256)) + 0.5, mean(red.map((at) => at >> 8)) + 0.5]
  for (let joint = 0; joint < 33; joint++) landmarks.set(mark, joint * 5)
  landmarks.set([128, 128, 0, 0, 0, 128, 25.6], 33 * 5)
  return [Float32Array.of(red.length > 0 ? 1 : 0), landmarks]
}

import { conclude, detect, NEW_DETECTOR } from '@/lib/rules/falls/detector'
import type { Keypoint, PoseFrame } from '@/lib/rules/pose/types'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import {
  act,
  BENT,
  FALLEN,
  ON_BACK,
  ON_FLOOR,
  PLANK,
  SEATED,
  shifted,
  SQUATTING,
  STANDING,
  TYING_SHOES,
  type Move,
  type Posture,
  type Shot,
} from '../helpers/figure'

const IN_BED = shifted(ON_BACK, 0.08, 0.45)

const FALLS: Record<string, [Posture, ...Move[]]> = {
  forwards: [STANDING, [0.9, FALLEN]],
  backwards: [STANDING, [0.9, ON_BACK]],
  'as the knees give way': [STANDING, [1.2, SQUATTING], [1, FALLEN]],
  'hard onto the seat': [STANDING, [0.45, ON_FLOOR]],
  'from a chair': [SEATED, [1.1, shifted(FALLEN, -0.3)]],
  'out of bed': [IN_BED, [10, IN_BED], [0.6, ON_BACK]],
  'onto a bed': [STANDING, [0.8, IN_BED]],
  'with a failed try to get up': [
    STANDING,
    [0.9, FALLEN],
    [2, FALLEN],
    [1, PLANK],
    [6, PLANK],
    [2, FALLEN],
  ],
}

const EVERYDAY: Record<string, [Posture, ...Move[]]> = {
  bending: [STANDING, [1, BENT]],
  'tying shoes': [SEATED, [0.8, TYING_SHOES]],
  squatting: [STANDING, [1, SQUATTING]],
  'dropping into a chair': [STANDING, [0.7, SEATED]],
  'sitting on the floor': [STANDING, [1, SQUATTING], [0.8, ON_FLOOR]],
  walking: [STANDING, [1.5, shifted(STANDING, 1.4)]],
  'falling and getting straight up': [STANDING, [0.9, FALLEN], [2, FALLEN], [2, STANDING]],
}

// Lying down towards the camera looks like a longer, faster drop than it is.
const EVERYDAY_FROM_THE_SIDE: Record<string, [Posture, ...Move[]]> = {
  'going to bed': [STANDING, [1.1, SEATED], [1.5, IN_BED]],
  'lying down on the floor': [
    STANDING,
    [1.2, SQUATTING],
    [1, ON_FLOOR],
    [1.5, ON_FLOOR],
    [1.8, ON_BACK],
  ],
  'push-ups': [STANDING, [1.3, SQUATTING], [0.8, PLANK], ...repeat(FALLEN, PLANK), [1, FALLEN]],
  'sit-ups': [ON_BACK, ...repeat(ON_FLOOR, ON_BACK)],
}

describe('near and far, in portrait and landscape, at 5 to 30 frames a second', () => {
  const anyHeading = fc.integer({ min: 0, max: 359 })

  test.each(Object.entries(FALLS))('catches a fall %s, in any direction', (_, scene) => {
    forAnyShot(anyHeading, (shot) => expect(falls(perform(scene, shot))).toHaveLength(1))
  })

  test.each(Object.entries(EVERYDAY))('leaves %s alone', (_, scene) => {
    forAnyShot(anyHeading, (shot) => expect(falls(perform(scene, shot))).toEqual([]))
  })

  test.each(Object.entries(EVERYDAY_FROM_THE_SIDE))('leaves %s alone', (_, scene) => {
    const sideOn = fc.constantFrom(-30, 0, 15, 165, 180, 210)
    forAnyShot(sideOn, (shot) => expect(falls(perform(scene, shot))).toEqual([]))
  })
})

test('a fall is confidence of 0.8 or more, and then 5 seconds of stillness', () => {
  const readings = read(perform(FALLS.forwards))
  const suspected = readings.find(({ confidence }) => confidence >= 0.8)!
  const fall = readings.find(({ fell }) => fell)!
  expect(suspected.t).toBeGreaterThan(1000)
  expect(fall.confidence).toBeGreaterThanOrEqual(0.8)
  expect(fall.t - suspected.t).toBeGreaterThanOrEqual(5000)
  expect(fall.t).toBeLessThan(7200)
})

test('limbs may shake or reach', () => {
  const waving: Posture = { ...FALLEN, wrist: [1.2, 0.65], ankle: [0.1, 0.45] }
  const [fall] = falls(perform([...FALLS.forwards, ...repeat(waving, FALLEN)]))
  expect(fall.t).toBeLessThan(7200)
})

test('crawling puts the alert off until it stops, and does not cancel it', () => {
  const crawl = [1, 2, 3].map((step): Move => [2, shifted(FALLEN, -0.4 * step)])
  const [fall] = falls(perform([...FALLS.forwards, ...crawl]))
  expect(fall.t).toBeGreaterThan(11_000)
})

test('someone who never lies still and never gets up is asked after 30 seconds', () => {
  const writhing = Array.from({ length: 5 }, () => repeat(shifted(FALLEN, -0.4), FALLEN)).flat()
  const [fall] = falls(perform([...FALLS.forwards, ...writhing]))
  expect(fall.t).toBeGreaterThan(30_000)
  expect(fall.t).toBeLessThan(33_000)
})

test.each([
  ['after the fall', 2200, Infinity],
  ['on the way down', 1700, Infinity],
  ['for the whole of the fall', 1000, 3000],
])('a fall still counts when the pose is lost %s', (_, from, to) => {
  expect(falls(hide(perform(FALLS.forwards), from, to))).toHaveLength(1)
})

test('a fall past the foot of the picture counts, though only its start is seen', () => {
  const frames = perform(FALLS.backwards).map((frame) => {
    const pose = frame.pose!.map(([x, y]): Keypoint => [x, y + 0.38, 1])
    return { ...frame, pose: pose[5][1] < 0.98 ? pose : null }
  })
  expect(falls(frames)).toHaveLength(1)
})

test('leaving the room is not a fall', () => {
  expect(falls(hide(perform(EVERYDAY.walking, { heading: 270 }), 2000, Infinity))).toEqual([])
})

test('a stray frame before the pose is lost is not a fall', () => {
  const frames = act(STANDING, [
    [2, STANDING],
    [0.001, FALLEN],
    [9, FALLEN],
  ])
  expect(falls(hide(frames, 2100, Infinity))).toEqual([])
})

test('the tracker jumping to someone lying across the room is not a fall', () => {
  expect(falls(perform([shifted(STANDING, -1.5), [0.001, FALLEN]]))).toEqual([])
})

test('when the frames end, a suspected fall stands and nothing else becomes one', () => {
  const atThreeSeconds = (frames: PoseFrame[]) => read(frames).find(({ t }) => t >= 3000)!
  expect(conclude(atThreeSeconds(perform(FALLS.forwards))).fell).toBe(true)
  expect(conclude(atThreeSeconds(perform(EVERYDAY.bending))).fell).toBe(false)
  expect(conclude(NEW_DETECTOR).fell).toBe(false)
})

test('nonsense keeps confidence between 0 and 1, and a later fall is still caught', () => {
  const value = fc.oneof(
    { weight: 200, arbitrary: fc.integer({ min: -50, max: 150 }).map((n) => n / 100) },
    fc.double()
  )
  const pose = fc.option(
    fc.array<Keypoint>(fc.tuple(value, value, value), { minLength: 17, maxLength: 17 })
  )
  const fall = perform([STANDING, [9, STANDING], [0.9, FALLEN]], { fps: 5 })
  const property = fc.property(fc.array(pose, { minLength: 10, maxLength: 30 }), (poses) => {
    const noise = poses.map((pose, at) => ({ t: (at - 30) * 100, aspect: 1, pose }))
    const readings = read([...noise, ...fall])
    expect(readings.every(({ confidence }) => confidence >= 0 && confidence <= 1)).toBe(true)
    expect(readings.some(({ fell, t }) => fell && t > 11_000)).toBe(true)
  })
  fc.assert(property, { seed: 7, numRuns: 60 })
})

test('keeps only the last few seconds', () => {
  const readings = read(act(STANDING, [[60, STANDING]], { fps: 10 }))
  expect(readings[599].trail.history).toHaveLength(readings[150].trail.history.length)
})

function forAnyShot(heading: fc.Arbitrary<number>, check: (shot: Shot) => unknown) {
  const shot = fc.record({
    heading,
    fps: fc.integer({ min: 5, max: 30 }),
    aspect: fc.constantFrom(9 / 16, 3 / 4, 4 / 3, 16 / 9),
    distance: fc.constantFrom(2.5, 3, 4, 6),
    height: fc.constantFrom(0.6, 0.75, 0.9),
  })
  fc.assert(
    fc.property(shot, (each) => void check(each)),
    { seed: 7, numRuns: 20 }
  )
}

function perform([start, ...moves]: [Posture, ...Move[]], shot?: Shot) {
  return act(start, [[1, start], ...moves, [8, moves[moves.length - 1][1]]], shot)
}

function repeat(first: Posture, second: Posture) {
  return Array.from({ length: 10 }, (_, at): Move => [1, at % 2 ? second : first])
}

function hide(frames: PoseFrame[], from: number, to: number) {
  return frames.map((frame) => (frame.t > from && frame.t < to ? { ...frame, pose: null } : frame))
}

function read(frames: PoseFrame[]) {
  let detector = NEW_DETECTOR
  return frames.map((frame) => (detector = detect(detector, frame)))
}

function falls(frames: PoseFrame[]) {
  return read(frames)
    .filter(({ fell }) => fell)
    .map(({ t }) => ({ t }))
}

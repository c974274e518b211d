import type { PoseFrame } from '../pose/types'

/** A pose as a few measures, all in frame heights. Levels count up from the foot of the frame. */
export type Body = {
  t: number
  /** The middle of the torso, from the left. */
  x: number
  shoulders: number
  hips: number
  knees: number
  /** The lowest of hips, knees and ankles: where the body meets what it rests on. */
  base: number
  /** The lower wrist. */
  hand: number
  /** Shoulders to ankles over shoulders to hips: about 2.6 for a straight body, from any side. */
  stretch: number
  /** The torso's length, or what shoulders and thighs suggest when it points at the camera. */
  size: number
}

/** Null unless a torso is really in view. */
export function measureBody({ t, aspect, pose }: PoseFrame): Body | null {
  if (!pose || !pose.every((point) => point.every(Number.isFinite))) return null
  const torsoPoints = [...SHOULDERS, ...HIPS].map((at) => pose[at])
  if (median(torsoPoints.map(([, , visibility]) => visibility)) < LEAST_VISIBILITY) return null

  const pair = (joints: number[]): Point[] =>
    joints.map((at) => ({ x: pose[at][0] * aspect, y: 1 - pose[at][1] }))
  const [shoulders, wrists, hips, knees, ankles] = [SHOULDERS, WRISTS, HIPS, KNEES, ANKLES].map(
    pair
  )
  const torso = distance(middle(shoulders), middle(hips))
  const thigh = Math.max(distance(hips[0], knees[0]), distance(hips[1], knees[1]))
  const size = Math.max(torso, 1.2 * distance(shoulders[0], shoulders[1]), 1.1 * thigh)
  if (size < LEAST_SIZE) return null
  return {
    t,
    x: (middle(shoulders).x + middle(hips).x) / 2,
    shoulders: middle(shoulders).y,
    hips: middle(hips).y,
    knees: middle(knees).y,
    base: lowest([...hips, ...knees, ...ankles]),
    hand: lowest(wrists),
    stretch: distance(middle(shoulders), middle(ankles)) / Math.max(torso, size / 10),
    size,
  }
}

/** The level of the middle of the torso. */
export function centreOf(body: Body): number {
  return (body.shoulders + body.hips) / 2
}

/** The median of each measure, which a stray frame cannot move. */
export function steadyBody(bodies: Body[], t: number): Body {
  const steady = { ...bodies[0] }
  for (const key of Object.keys(steady) as (keyof Body)[])
    steady[key] = median(bodies.map((body) => body[key]))
  return { ...steady, t }
}

export function median(values: number[]): number {
  return quantile(values, 0.5)
}

export function quantile(values: number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b)
  const at = (sorted.length - 1) * share
  return (sorted[Math.floor(at)] + sorted[Math.ceil(at)]) / 2
}

type Point = { x: number; y: number }

const SHOULDERS = [5, 6]
const WRISTS = [9, 10]
const HIPS = [11, 12]
const KNEES = [13, 14]
const ANKLES = [15, 16]
const LEAST_VISIBILITY = 0.4
const LEAST_SIZE = 0.02

function middle([a, b]: Point[]): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y)
}

function lowest(points: Point[]): number {
  return Math.min(...points.map(({ y }) => y))
}

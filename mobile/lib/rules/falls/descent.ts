import { centreOf, median, quantile, type Body } from './body'
import type { Limits } from './limits'
import { latest } from './trail'

export const FALL_CONFIDENCE = 0.8

export type Descent = {
  confidence: number
  /** The body at its highest, just before. */
  from: Body
  /** A torso's length, in frame heights. */
  torso: number
  /** All the way down in one movement. */
  hard: boolean
  /** So fast that it counts although it ends sitting. */
  crash: boolean
}

/** How much the end of `history` looks like a fall. `vanished`: the body was not seen again. */
export function judgeDescent(history: Body[], vanished: boolean, limits: Limits): Descent {
  const now = history[history.length - 1]
  const [fall, landing] = [latest(history, FALL_MS), latest(history, LANDING_MS)]
  const from = highest(fall)
  const sizes = fall.map(({ size }) => size)
  const torso = quantile(sizes, 0.75)
  const lies = (body: Body): boolean => isLying(body, { from, torso }, limits)
  const fast = (bodies: Body[], parts: Part[], limit: number): number =>
    grade(fastestDrop(bodies, parts) / torso, limit)

  const drop = (from.shoulders - now.shoulders) / torso
  const hipDrop = (from.hips - now.hips) / torso
  const far = grade(drop, limits.floorDrop)
  const offBed = lies(from) ? grade(Math.min(drop, hipDrop), limits.collapseDrop) : 0
  const lying = lies(now)
  const onFloor = (centreOf(now) - (floorLevel(history) ?? from.base)) / torso < limits.floorHeight
  // As in sit-ups and push-ups, or after sitting up in bed.
  const layHereBefore = history.some(
    (body) =>
      body.t < from.t && lies(body) && Math.abs(centreOf(body) - centreOf(now)) < SAME_LEVEL * torso
  )

  const sank = Math.min(Math.max(far, offBed), fast(fall, ['shoulders'], limits.floorSpeed))
  const collapsed = Math.min(
    grade(drop, limits.collapseDrop),
    fast(landing, ['shoulders'], limits.collapseSpeed)
  )
  const crashed = Math.min(far, fast(landing, ['shoulders', 'hips'], limits.crashSpeed))
  // Only the first half of a fall is seen when the floor is below the picture.
  const farAsSeen = now.hips < torso / 2 ? grade(drop, limits.collapseDrop) : far
  const fellFromView = Math.min(farAsSeen, fast(landing, ['shoulders'], limits.vanishSpeed))
  return {
    confidence: Math.max(
      lying && onFloor ? sank : 0,
      lying && !layHereBefore ? collapsed : 0,
      onFloor ? crashed : 0,
      vanished && hipDrop > HIPS_SANK ? fellFromView : 0
    ),
    from,
    torso,
    hard:
      (highest(latest(history, HARD_FALL_MS)).shoulders - now.shoulders) / torso >=
      limits.floorDrop,
    crash: onFloor && !lying && crashed >= FALL_CONFIDENCE,
  }
}

export function isLying(
  body: Body,
  { from, torso }: Pick<Descent, 'from' | 'torso'>,
  limits: Limits
): boolean {
  const above = (upper: number, lower: number): number => (upper - lower) / torso
  const rise = above(body.shoulders, body.hips)
  if (rise > limits.uprightRise) return false
  if (above(body.shoulders, body.base) < limits.clearance) return true
  const onArms = above(body.shoulders, body.hand) > limits.straightArm
  const onLegs = above(from.hips, body.hips) < HIPS_SANK && above(body.hips, body.knees) > THIGH_UP
  // Seen from above, a straight body that lies away from the camera also climbs the picture.
  const endOn = body.stretch > STRAIGHT && above(body.knees, body.base) < limits.uprightRise
  return !onArms && !onLegs && (rise < limits.flatRise || endOn)
}

type Part = 'shoulders' | 'hips'

const FALL_MS = 3000
const HARD_FALL_MS = 1500
const LANDING_MS = 850
const SPEED_OVER_MS = 390
const LAST_STEPS_MS = 1500
const HIPS_SANK = 0.5
const SAME_LEVEL = 0.35
const THIGH_UP = 0.5
const LEGS_UP = 1.1
const STRAIGHT = 2.3

/** From 0 to 1, and exactly the confidence of a fall when `value` is at its limit. */
function grade(value: number, limit: number): number {
  const odds = (FALL_CONFIDENCE / (1 - FALL_CONFIDENCE)) * (Math.max(value, 0) / limit) ** 4
  return odds / (1 + odds)
}

function highest(bodies: Body[]): Body {
  return bodies.reduce((top, body) => (body.shoulders >= top.shoulders ? body : top))
}

function fastestDrop(bodies: Body[], parts: Part[]): number {
  let fastest = 0
  let start = 0
  for (const end of bodies) {
    while (start + 1 < bodies.length && end.t - bodies[start + 1].t >= SPEED_OVER_MS) start++
    const seconds = Math.max(end.t - bodies[start].t, SPEED_OVER_MS) / 1000
    const drop = Math.min(...parts.map((part) => bodies[start][part] - end[part]))
    fastest = Math.max(fastest, drop / seconds)
  }
  return fastest
}

/** Where the feet last stood, so that kneeling on a bed does not make it the floor. */
function floorLevel(history: Body[]): number | null {
  const standing = history.filter(({ hips, base, size }) => (hips - base) / size > LEGS_UP)
  if (standing.length === 0) return null
  return median(latest(standing, LAST_STEPS_MS).map(({ base }) => base))
}

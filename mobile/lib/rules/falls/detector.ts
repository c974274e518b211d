import type { PoseFrame } from '../pose/types'
import { measureBody, median, type Body } from './body'
import { FALL_CONFIDENCE, isLying, judgeDescent, type Descent } from './descent'
import { LIMITS, type Limits } from './limits'
import { extendTrail, latest, NO_TRAIL, type Trail } from './trail'

export type Detector = {
  /** From 0 to 1. It holds at 0.8 or more for as long as a fall is suspected. */
  confidence: number
  /** True for the one frame that completes 5 seconds of little movement after a fall. */
  fell: boolean
  t: number
  trail: Trail
  suspicion: Suspicion | null
}

export const NEW_DETECTOR: Detector = {
  confidence: 0,
  fell: false,
  t: -Infinity,
  trail: NO_TRAIL,
  suspicion: null,
}

export const STILL_MS = 5000

/** The detector after one more frame. A frame with no pose counts as no movement. */
export function detect(before: Detector, frame: PoseFrame, limits: Limits = LIMITS): Detector {
  const { t } = frame
  if (!(t > before.t)) return { ...before, fell: false }
  const measured = measureBody(frame)
  const trail = measured ? extendTrail(before.trail, measured) : before.trail
  const { history } = trail
  const descent = history.length > 0 ? judgeDescent(history, !measured, limits) : null

  let { suspicion } = before
  if (suspicion && descent && measured) {
    suspicion = follow(strongest(suspicion, descent), history, t, t - before.t, limits)
  } else if (!suspicion && descent && descent.confidence >= FALL_CONFIDENCE) {
    const place = { ...history[history.length - 1], t }
    const restLevel = descent.crash ? place.shoulders : null
    suspicion = { ...descent, place, restLevel, downMs: 0, raisedMs: 0, upMs: 0 }
  }

  const confidence = (suspicion ?? descent)?.confidence ?? 0
  // Writhing, or a pose that flickers, must not put the question off for ever.
  if (suspicion && (t - suspicion.place.t >= STILL_MS || suspicion.downMs >= RESTLESS_MS))
    return { ...NEW_DETECTOR, t, confidence, fell: true }
  return { t, confidence, fell: false, trail, suspicion }
}

/** For when no more frames will come: a suspected fall stands, and the detector starts afresh. */
export function conclude(detector: Detector): Detector {
  const unseen = (after: Detector, ms: number): Detector =>
    detect(after, { t: after.t + ms, aspect: 1, pose: null })
  const vanished = unseen(detector, 1)
  const { fell, confidence } = vanished.fell ? vanished : unseen(vanished, 2 * STILL_MS)
  return { ...NEW_DETECTOR, fell, confidence }
}

type Suspicion = Descent & {
  /** Where the torso has been, and since when. */
  place: Body
  /** Where the shoulders came to rest. Null while the body may only be passing through. */
  restLevel: number | null
  /** Time spent down, off the ground, and back at about the height from before. */
  downMs: number
  raisedMs: number
  upMs: number
}

const RAISED_TORSOS = 0.45
const NEARLY_UP_TORSOS = 0.9
const SETTLE_MS = 1000
const UP_MS = 1000
const STUMBLE_MS = 2000
const EXERCISE_MS = 1000
const STRUGGLE_MS = 30_000
const RESTLESS_MS = 30_000
const LONGEST_FRAME_MS = 250

function strongest(was: Suspicion, { confidence, hard }: Descent): Suspicion {
  if (confidence < FALL_CONFIDENCE) return was
  return { ...was, confidence: Math.max(was.confidence, confidence), hard: was.hard || hard }
}

/** Moving only restarts the 5 seconds. It takes getting up to end the suspicion. */
function follow(
  was: Suspicion,
  history: Body[],
  t: number,
  elapsed: number,
  limits: Limits
): Suspicion | null {
  const body = history[history.length - 1]
  const { torso, place } = was
  const ms = Math.min(elapsed, LONGEST_FRAME_MS)
  // The model often misreads someone on the floor, so once at rest the shoulders must rise too.
  const rose = was.restLevel === null || (body.shoulders - was.restLevel) / torso > RAISED_TORSOS
  const raised = rose && !isLying(body, was, limits)
  const up = raised && (was.from.shoulders - body.shoulders) / torso < NEARLY_UP_TORSOS
  const downMs = was.downMs + (raised ? 0 : ms)
  const restLevel = was.restLevel ?? (downMs >= SETTLE_MS ? settledLevel(history) : null)
  const raisedMs = restLevel === was.restLevel ? was.raisedMs + (raised ? ms : 0) : 0
  const upMs = up ? was.upMs + ms : 0
  // After a hard fall, pushing up and sinking back is a struggle. After a soft one it is exercise.
  const patience = was.hard ? STRUGGLE_MS : EXERCISE_MS
  if (upMs >= UP_MS || raisedMs >= (restLevel === null ? STUMBLE_MS : patience)) return null
  const shift = Math.hypot(body.x - place.x, body.shoulders - place.shoulders) / torso
  const moved = raised || shift > limits.stillness
  return { ...was, restLevel, downMs, raisedMs, upMs, place: moved ? { ...body, t } : place }
}

function settledLevel(history: Body[]): number {
  return median(latest(history, SETTLE_MS).map(({ shoulders }) => shoulders))
}

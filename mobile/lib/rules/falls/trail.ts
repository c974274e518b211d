import { steadyBody, type Body } from './body'

/** One person's last few seconds. */
export type Trail = {
  /** The latest frames as measured, on the camera's clock. */
  raw: Body[]
  /** Steadied, on a clock that shortens time out of view, so a fall can span a lost pose. */
  history: Body[]
}

export const NO_TRAIL: Trail = { raw: [], history: [] }

export function extendTrail({ raw, history }: Trail, body: Body): Trail {
  const last = raw[raw.length - 1]
  if (!last || !canFollow(last, body)) return { raw: [body], history: [] }
  const frames = [...raw, body].filter(
    ({ t }, at) => body.t - t <= (at >= raw.length - 2 ? THREE_SLOW_FRAMES_MS : STEADY_MS)
  )
  const clock = (history[history.length - 1]?.t ?? 0) + Math.min(body.t - last.t, LONGEST_GAP_MS)
  return { raw: frames, history: latest([...history, steadyBody(frames, clock)], HISTORY_MS) }
}

export function latest(bodies: Body[], ms: number): Body[] {
  return bodies.filter(({ t }) => bodies[bodies.length - 1].t - t <= ms)
}

const STEADY_MS = 250
const THREE_SLOW_FRAMES_MS = 500
const LONGEST_GAP_MS = 1000
const HISTORY_MS = 8000
const FORGET_AFTER_MS = 5000
const JUMP_TORSOS = 2
const RUN_TORSOS_A_SECOND = 3

/** False when the tracker must have moved to someone or something else. */
function canFollow(last: Body, body: Body): boolean {
  const gap = body.t - last.t
  const reach = JUMP_TORSOS + (RUN_TORSOS_A_SECOND * gap) / 1000
  return (
    gap <= FORGET_AFTER_MS && Math.abs(body.x - last.x) <= reach * Math.max(last.size, body.size)
  )
}

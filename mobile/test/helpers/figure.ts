import type { Keypoint, PoseFrame } from '@/lib/rules/pose/types'

/** A person from the side: for each joint, metres forward and metres above the floor. */
export type Posture = Record<Joint, [number, number]>

/** Seconds taken to reach a posture. */
export type Move = [seconds: number, posture: Posture]

export type Shot = {
  fps?: number
  aspect?: number
  /** Metres from the camera, and the camera's height. */
  distance?: number
  height?: number
  /** Degrees: 0 faces right, 90 faces away and 270 faces the camera. */
  heading?: number
}

// Head, shoulder, wrist, hip, knee and ankle.
export const STANDING = posture(0, 1.62, 0, 1.42, 0.05, 0.85, 0, 0.92, 0.02, 0.5, 0, 0.08)
export const FALLEN = posture(1.3, 0.12, 1.1, 0.13, 1.35, 0.05, 0.6, 0.12, 0.18, 0.07, -0.24, 0.08)
export const ON_BACK = posture(-1.2, 0.12, -1, 0.1, -0.45, 0.05, -0.5, 0.1, -0.09, 0.18, 0.3, 0.06)
export const SEATED = posture(-0.4, 1.25, -0.42, 1.05, -0.1, 0.62, -0.42, 0.55, 0, 0.5, 0, 0.08)
export const TYING_SHOES = posture(0.22, 0.66, 0.05, 0.68, 0.08, 0.13, -0.42, 0.55, 0, 0.5, 0, 0.08)
export const BENT = posture(0.48, 0.6, 0.33, 0.72, 0.35, 0.16, -0.13, 0.9, 0.02, 0.5, 0, 0.08)
export const SQUATTING = posture(0.3, 0.82, 0.15, 0.7, 0.35, 0.16, -0.22, 0.36, 0.2, 0.44, 0, 0.08)
export const ON_FLOOR = posture(
  -0.42,
  0.8,
  -0.46,
  0.6,
  -0.15,
  0.2,
  -0.5,
  0.1,
  -0.09,
  0.18,
  0.3,
  0.06
)
export const PLANK = posture(1.2, 0.68, 1, 0.6, 1, 0.04, 0.54, 0.42, 0.15, 0.26, -0.24, 0.1)

export function shifted(from: Posture, forward: number, up = 0): Posture {
  return posture(...JOINTS.flatMap((joint) => [from[joint][0] + forward, from[joint][1] + up]))
}

/** What a camera aimed at the figure's waist would make of these moves. */
export function act(start: Posture, moves: Move[], shot: Shot = {}): PoseFrame[] {
  const { fps = 15, aspect = 4 / 3 } = shot
  const frames: PoseFrame[] = []
  let from = start
  let began = 0
  for (const [seconds, to] of moves) {
    while (frames.length / fps < began + seconds) {
      const eased = (1 - Math.cos((Math.PI * (frames.length / fps - began)) / seconds)) / 2
      const place = (joint: Joint, axis: number) =>
        from[joint][axis] + (to[joint][axis] - from[joint][axis]) * eased
      const pose = POINTS.map(([a, b, aside]) =>
        project((place(a, 0) + place(b, 0)) / 2, (place(a, 1) + place(b, 1)) / 2, aside, shot)
      )
      frames.push({ t: (frames.length * 1000) / fps, aspect, pose })
    }
    from = to
    began += seconds
  }
  return frames
}

type Joint = 'head' | 'shoulder' | 'wrist' | 'hip' | 'knee' | 'ankle'

const JOINTS = Object.keys(STANDING) as Joint[]

// Each of COCO's points lies halfway between two joints, some metres to one side.
const POINTS: [Joint, Joint, number][] = [
  ['head', 'head', 0],
  ...bothSides('head', 'head', 0.03),
  ...bothSides('head', 'head', 0.07),
  ...bothSides('shoulder', 'shoulder', 0.18),
  ...bothSides('shoulder', 'wrist', 0.23),
  ...bothSides('wrist', 'wrist', 0.22),
  ...bothSides('hip', 'hip', 0.1),
  ...bothSides('knee', 'knee', 0.1),
  ...bothSides('ankle', 'ankle', 0.1),
]

function bothSides(a: Joint, b: Joint, aside: number): [Joint, Joint, number][] {
  return [aside, -aside].map((side) => [a, b, side])
}

function posture(...values: number[]): Posture {
  const at = (joint: number): [number, number] => [values[joint * 2], values[joint * 2 + 1]]
  return { head: at(0), shoulder: at(1), wrist: at(2), hip: at(3), knee: at(4), ankle: at(5) }
}

function project(forward: number, up: number, aside: number, shot: Shot): Keypoint {
  const { aspect = 4 / 3, distance = 3, height = 0.9, heading = 25 } = shot
  const turn = (heading * Math.PI) / 180
  const pitch = Math.atan2(height - 0.9, distance)
  const across = forward * Math.cos(turn) - aside * Math.sin(turn)
  const away = distance + forward * Math.sin(turn) + aside * Math.cos(turn)
  const depth = away * Math.cos(pitch) + (height - up) * Math.sin(pitch)
  const down = (height - up) * Math.cos(pitch) - away * Math.sin(pitch)
  const focal = Math.min(aspect, 1)
  return [0.5 + (focal * across) / depth / aspect, 0.5 + (focal * down) / depth, 1]
}

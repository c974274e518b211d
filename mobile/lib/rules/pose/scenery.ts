import { CHANGE, GRID, type Glance } from './glance'
import type { Pose } from './types'

/** Each cell of a glance as it last looked with nobody in front of it, or NaN if it never has. */
export type Scenery = number[]

const MARGIN = 2 / GRID
const LEAST_KNOWN = 12
const MOST_CHANGED = 3

export function learnScenery(scenery: Scenery, glance: Glance, pose: Pose): Scenery {
  'worklet'
  const xs = pose.map(([x]) => x)
  const ys = pose.map(([, y]) => y)
  const [left, right] = [Math.min(...xs) - MARGIN, Math.max(...xs) + MARGIN]
  const [top, bottom] = [Math.min(...ys) - MARGIN, Math.max(...ys) + MARGIN]
  return glance.map((cell, at) => {
    const x = ((at % GRID) + 0.5) / GRID
    const y = (Math.floor(at / GRID) + 0.5) / GRID
    return x > left && x < right && y > top && y < bottom ? (scenery[at] ?? NaN) : cell
  })
}

/** Once a person has left, the model may go on seeing one in a bedspread, low down and still. */
export function isScenery(scenery: Scenery, glance: Glance, pose: Pose): boolean {
  'worklet'
  // A camera changes its exposure when someone walks past it.
  const gains = scenery
    .map((cell, at) => (glance[at] + 1) / (cell + 1))
    .filter((gain) => !Number.isNaN(gain))
    .sort((a, b) => a - b)
  const exposure = gains[gains.length >> 1]
  const changes = pose
    .filter(([x, y]) => x >= 0 && x < 1 && y >= 0 && y < 1)
    .map(([x, y]) => Math.floor(y * GRID) * GRID + Math.floor(x * GRID))
    .map((at) => Math.abs(glance[at] - scenery[at] * exposure))
    .filter((change) => !Number.isNaN(change))
  const changed = changes.filter((change) => change >= CHANGE)
  return changes.length >= LEAST_KNOWN && changed.length <= MOST_CHANGED
}

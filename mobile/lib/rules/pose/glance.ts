import type { Crop, Picture, View } from './types'

/** The picture's brightness on a coarse grid, from 0 to 255. */
export type Glance = number[]

export const GRID = 32
const DARK_BELOW = 14
const EDGE = 24
const LEAST_EDGES = 8
export const CHANGE = 20
const LEAST_CHANGES = 8

export function glanceAt({ pixels, width, height, bytesPerRow }: Picture): Glance {
  'worklet'
  const glance: Glance = new Array(GRID * GRID).fill(0)
  // Four pixels a cell, so that a dark sensor's noise does not pass for detail.
  for (let row = 0; row < GRID * 2; row++) {
    const start = Math.floor(((row + 0.5) * height) / (GRID * 2)) * bytesPerRow
    for (let column = 0; column < GRID * 2; column++) {
      const at = start + Math.floor(((column + 0.5) * width) / (GRID * 2)) * 4
      glance[(row >> 1) * GRID + (column >> 1)] +=
        (pixels[at] + pixels[at + 1] * 2 + pixels[at + 2]) / 16
    }
  }
  return glance
}

/** A finger or a cloth over the lens may glow, but it has no edges. */
export function judgeView(glance: Glance): Exclude<View, 'frozen'> {
  'worklet'
  if (glance.reduce((sum, cell) => sum + cell, 0) / glance.length < DARK_BELOW) return 'dark'
  let edges = 0
  for (let row = 1; row < GRID - 1; row++) {
    for (let at = row * GRID + 1; at < (row + 1) * GRID - 1; at++) {
      const across = Math.abs(glance[at - 1] + glance[at + 1] - 2 * glance[at])
      const down = Math.abs(glance[at - GRID] + glance[at + GRID] - 2 * glance[at])
      if (Math.max(across, down) > EDGE) edges++
    }
  }
  return edges < LEAST_EDGES ? 'covered' : 'clear'
}

export function isWithin(crop: Crop, x: number, y: number): boolean {
  'worklet'
  return Math.hypot(x - crop.x, y - crop.y) < crop.side / 3
}

export function movesOnlyOutside(crop: Crop, picture: Picture, was: Glance, is: Glance): boolean {
  'worklet'
  let changes = 0
  for (let at = 0; at < was.length; at++) {
    if (Math.abs(is[at] - was[at]) < CHANGE) continue
    const x = (((at % GRID) + 0.5) * picture.width) / GRID
    const y = ((Math.floor(at / GRID) + 0.5) * picture.height) / GRID
    if (isWithin(crop, x, y)) return false
    changes++
  }
  return changes >= LEAST_CHANGES
}

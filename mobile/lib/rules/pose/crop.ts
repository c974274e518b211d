import type { Crop, Picture, PoseModel } from './types'

export type Point = { x: number; y: number }

// A worklet captures what it uses where it is defined, so in this folder helpers come first.
export const INPUTS = {
  finder: { size: 224, black: -1 },
  landmarks: { size: 256, black: 0 },
} as const

const MARGIN = 1.25

export function wholePicture({ width, height }: Picture): Crop {
  'worklet'
  return { x: width / 2, y: height / 2, side: Math.max(width, height), turn: 0 }
}

/** The square that stands a person upright, from their hips and a point beyond their head. */
export function cropAround(hips: Point, crown: Point): Crop {
  'worklet'
  const across = crown.x - hips.x
  const up = hips.y - crown.y
  const side = 2 * Math.hypot(across, up) * MARGIN
  return { x: hips.x, y: hips.y, side, turn: Math.atan2(across, up) }
}

/** From fractions of the crop to pixels of the picture. */
export function toPicture(crop: Crop, u: number, v: number): Point {
  'worklet'
  const cos = Math.cos(crop.turn) * crop.side
  const sin = Math.sin(crop.turn) * crop.side
  return {
    x: crop.x + (u - 0.5) * cos - (v - 0.5) * sin,
    y: crop.y + (u - 0.5) * sin + (v - 0.5) * cos,
  }
}

/** Takes the nearest pixel: phones interpret this loop, and blending four would triple its cost. */
export function drawCrop(picture: Picture, crop: Crop, model: PoseModel, into: Float32Array): void {
  'worklet'
  const { pixels, width, height, bytesPerRow } = picture
  const { size, black } = INPUTS[model]
  const gain = (1 - black) / 255
  const red = picture.order === 'rgba' ? 0 : 2
  const blue = 2 - red
  const stepX = (Math.cos(crop.turn) * crop.side) / size
  const stepY = (Math.sin(crop.turn) * crop.side) / size
  into.fill(black)
  for (let row = 0; row < size; row++) {
    let { x, y } = toPicture(crop, 0.5 / size, (row + 0.5) / size)
    const end = (row + 1) * size * 3
    for (let to = row * size * 3; to < end; to += 3, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= width || y >= height) continue
      const from = (y | 0) * bytesPerRow + (x | 0) * 4
      into[to] = pixels[from + red] * gain + black
      into[to + 1] = pixels[from + 1] * gain + black
      into[to + 2] = pixels[from + blue] * gain + black
    }
  }
}

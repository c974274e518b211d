import { cropAround, INPUTS, toPicture, type Point } from './crop'
import type { Crop, Keypoint, Picture, Pose } from './types'

// Cells along a side, and anchors in each cell.
const ANCHOR_GRIDS = [
  [28, 2],
  [14, 2],
  [7, 6],
]
const ANCHORS = 2254
const BOX_VALUES = 12
const LANDMARKS = 39
const LANDMARK_VALUES = 5
const COCO_LANDMARKS = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28]
const HIPS_LANDMARK = 33
const CROWN_LANDMARK = 34
const LEAST_PRESENCE = 0.5

// Runtimes list a model's outputs in different orders, but no two have the same length.
function outputOfLength(outputs: Float32Array[], length: number): Float32Array {
  'worklet'
  const output = outputs.find((candidate) => candidate.length === length)
  if (!output) throw new Error(`The pose model has no output of ${length} values`)
  return output
}

function anchorCentre(anchor: number): Point {
  'worklet'
  let rest = anchor
  for (const [cells, each] of ANCHOR_GRIDS) {
    const cell = Math.floor(rest / each)
    if (cell < cells * cells)
      return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells }
    rest -= cells * cells * each
  }
  throw new RangeError(`There is no anchor ${anchor}`)
}

/** A crop for each guess at a person, the likeliest first. */
export function readFinder(outputs: Float32Array[], shown: Crop): Crop[] {
  'worklet'
  const logits = outputOfLength(outputs, ANCHORS)
  const boxes = outputOfLength(outputs, ANCHORS * BOX_VALUES)
  const { size } = INPUTS.finder
  const likely: number[] = []
  for (let anchor = 0; anchor < ANCHORS; anchor++) if (logits[anchor] > 0) likely.push(anchor)
  return likely
    .sort((a, b) => logits[b] - logits[a])
    .map((anchor) => {
      const { x, y } = anchorCentre(anchor)
      const at = anchor * BOX_VALUES + 4
      return cropAround(
        toPicture(shown, x + boxes[at] / size, y + boxes[at + 1] / size),
        toPicture(shown, x + boxes[at + 2] / size, y + boxes[at + 3] / size)
      )
    })
}

/** The pose and where to look next, or null if the crop held nobody. */
export function readLandmarks(
  outputs: Float32Array[],
  shown: Crop,
  picture: Picture
): { pose: Pose; next: Crop } | null {
  'worklet'
  if (!(outputOfLength(outputs, 1)[0] >= LEAST_PRESENCE)) return null
  const values = outputOfLength(outputs, LANDMARKS * LANDMARK_VALUES)
  const { size } = INPUTS.landmarks
  const place = (landmark: number): Point => {
    const at = landmark * LANDMARK_VALUES
    return toPicture(shown, values[at] / size, values[at + 1] / size)
  }
  const pose = COCO_LANDMARKS.map((landmark): Keypoint => {
    const { x, y } = place(landmark)
    const visibility = 1 / (1 + Math.exp(-values[landmark * LANDMARK_VALUES + 3]))
    return [x / picture.width, y / picture.height, visibility]
  })
  return { pose, next: cropAround(place(HIPS_LANDMARK), place(CROWN_LANDMARK)) }
}

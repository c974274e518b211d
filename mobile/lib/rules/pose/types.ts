/** x and y are fractions of the frame, from its top left. Visibility is from 0 to 1. */
export type Keypoint = readonly [x: number, y: number, visibility: number]

/** The 17 points of COCO, in its order. */
export type Pose = readonly Keypoint[]

/** `t` is in milliseconds on a clock that only runs forward. `aspect` is width over height. */
export type PoseFrame = { t: number; aspect: number; pose: Pose | null }

export type View = 'clear' | 'dark' | 'covered' | 'frozen'

/** All that is kept of a camera frame. */
export type Sighting = PoseFrame & { view: View }

/** An upright camera frame, four bytes a pixel. */
export type Picture = {
  t: number
  pixels: Uint8Array | Uint8ClampedArray
  order: 'rgba' | 'bgra'
  width: number
  height: number
  bytesPerRow: number
}

/** A square of the picture: its centre and side in pixels, and its clockwise turn in radians. */
export type Crop = { x: number; y: number; side: number; turn: number }

/** BlazePose's two models. One finds a person, and the other marks their joints. */
export type PoseModel = 'finder' | 'landmarks'

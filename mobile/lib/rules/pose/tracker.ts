import { drawCrop, INPUTS, wholePicture } from './crop'
import { readFinder, readLandmarks } from './decode'
import { glanceAt, isWithin, judgeView, movesOnlyOutside, type Glance } from './glance'
import { isScenery, learnScenery, type Scenery } from './scenery'
import type { Crop, Picture, Pose, PoseModel, Sighting, View } from './types'

/**
 * A phone runs a model at once and a browser returns a promise, so the tracker runs none. It asks
 * its caller to, until it has the sighting.
 */
export type Step =
  | { model: PoseModel; input: Float32Array<ArrayBuffer>; resume(outputs: Float32Array[]): Step }
  | { model: null; sighting: Sighting }

export type Tracker = {
  inputs: Record<PoseModel, Float32Array<ArrayBuffer>>
  width: number
  /** Where the person was last seen. */
  crop: Crop | null
  lost: boolean
  seenAt: number
  searchedAt: number
  glance: Glance
  changedAt: number
  scenery: Scenery
}

const FROZEN_AFTER_MS = 3000
const EAGER_SEARCH_MS = 3000
const SEARCH_EVERY_MS = 300
const SECOND_LOOK_EVERY_MS = 1000

function ask(
  tracker: Tracker,
  picture: Picture,
  model: PoseModel,
  crop: Crop,
  resume: (outputs: Float32Array[]) => Step
): Step {
  'worklet'
  drawCrop(picture, crop, model, tracker.inputs[model])
  return { model, input: tracker.inputs[model], resume }
}

function finish({ t, width, height }: Picture, view: View, pose: Pose | null): Step {
  'worklet'
  return { model: null, sighting: { t, aspect: width / height, view, pose } }
}

function follow(tracker: Tracker, picture: Picture, crop: Crop | null, orElse: () => Step): Step {
  'worklet'
  if (!crop) return orElse()
  return ask(tracker, picture, 'landmarks', crop, (outputs) => {
    const found = readLandmarks(outputs, crop, picture)
    const isRetry = tracker.lost && crop === tracker.crop
    if (found && isRetry && isScenery(tracker.scenery, tracker.glance, found.pose)) {
      tracker.crop = null
      return orElse()
    }
    tracker.lost = !found
    if (!found) return orElse()
    tracker.scenery = learnScenery(tracker.scenery, tracker.glance, found.pose)
    tracker.crop = found.next
    tracker.seenAt = picture.t
    return finish(picture, 'clear', found.pose)
  })
}

function search(tracker: Tracker, picture: Picture, avoid: Crop | null, orElse: () => Step): Step {
  'worklet'
  const whole = wholePicture(picture)
  tracker.searchedAt = picture.t
  return ask(tracker, picture, 'finder', whole, (outputs) => {
    const crop = readFinder(outputs, whole).find(({ x, y }) => !avoid || !isWithin(avoid, x, y))
    return follow(tracker, picture, crop ?? null, orElse)
  })
}

export function createTracker(): Tracker {
  'worklet'
  return {
    inputs: {
      finder: new Float32Array(INPUTS.finder.size * INPUTS.finder.size * 3),
      landmarks: new Float32Array(INPUTS.landmarks.size * INPUTS.landmarks.size * 3),
    },
    width: 0,
    crop: null,
    lost: true,
    seenAt: -Infinity,
    searchedAt: -Infinity,
    glance: [],
    changedAt: -Infinity,
    scenery: [],
  }
}

export function track(tracker: Tracker, picture: Picture): Step {
  'worklet'
  const { t, width } = picture
  const before = tracker.glance
  const glance = glanceAt(picture)
  if (before.some((cell, at) => cell !== glance[at])) tracker.changedAt = t
  if (width !== tracker.width) tracker.crop = null
  tracker.glance = glance
  tracker.width = width

  const view = judgeView(glance)
  if (view !== 'clear') return finish(picture, view, null)
  // A working sensor's noise changes even the picture of a still room.
  if (t - tracker.changedAt >= FROZEN_AFTER_MS) return finish(picture, 'frozen', null)

  const { crop } = tracker
  const sinceSearch = t - tracker.searchedAt
  const nobody = (): Step => finish(picture, 'clear', null)
  // The finder often misses a person who is lying down, so their last place is tried too.
  const lastPlace = (): Step => follow(tracker, picture, crop, nobody)
  if (!crop || tracker.lost) {
    const due = t - tracker.seenAt < EAGER_SEARCH_MS || sinceSearch >= SEARCH_EVERY_MS
    return due ? search(tracker, picture, null, lastPlace) : nobody()
  }
  // A coat or a portrait can hold the tracker for ever, while the person moves about beside it.
  if (sinceSearch >= SECOND_LOOK_EVERY_MS && movesOnlyOutside(crop, picture, before, glance))
    return search(tracker, picture, crop, lastPlace)
  return follow(tracker, picture, crop, () => search(tracker, picture, null, nobody))
}

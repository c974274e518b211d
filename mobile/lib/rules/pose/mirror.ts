import type { Keypoint, Sighting } from './types'

export function mirror(sighting: Sighting): Sighting {
  'worklet'
  const pose = sighting.pose?.map(([x, y, visibility]): Keypoint => [1 - x, y, visibility])
  return { ...sighting, pose: pose ?? null }
}

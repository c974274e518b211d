import type { Sighting } from '@/lib/rules/pose/types'
import type { ComponentType, ReactNode } from 'react'

export type PoseAdapters = {
  /** The live preview. The camera and the models run for as long as it is mounted. */
  PoseCamera: ComponentType<PoseCameraProps>
}

export type PoseCameraProps = {
  /** Of the latest sighting. */
  aspect: number
  /** Poses are upright, and mirrored if the preview is. Both callbacks must be stable. */
  onSighting: (sighting: Sighting) => void
  onFailure: () => void
  /** Laid exactly over the picture. */
  children: ReactNode
}

import type { PoseAdapters } from '@/lib/ports/pose'
import { PoseCamera } from './pose-camera'

export const poseAdapters: PoseAdapters = { PoseCamera }

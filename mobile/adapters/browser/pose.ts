import type { PoseAdapters } from '@/lib/ports/pose'

export const poseAdapters: PoseAdapters = {}

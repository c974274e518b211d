export type PoseAdapters = object

export type SafetyAdapters = object

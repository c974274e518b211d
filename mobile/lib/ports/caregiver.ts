export type CaregiverAdapters = object

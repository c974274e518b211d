export type RecordsAdapters = object

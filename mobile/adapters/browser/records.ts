import type { RecordsAdapters } from '@/lib/ports/records'

export const recordsAdapters: RecordsAdapters = {}

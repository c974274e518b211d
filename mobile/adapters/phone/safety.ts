import type { SafetyAdapters } from '@/lib/ports/safety'

export const safetyAdapters: SafetyAdapters = {}

import type { CaregiverAdapters } from '@/lib/ports/caregiver'

export const caregiverAdapters: CaregiverAdapters = {}

import type { Routine } from './types'

export const checkInRoutines: Routine[] = []

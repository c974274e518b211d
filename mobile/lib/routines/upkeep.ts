import type { Routine } from './types'

export const upkeepRoutines: Routine[] = []

import type { Routine } from './types'

export const alertRoutines: Routine[] = []

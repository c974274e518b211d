import type { Routine } from './types'

export const medicineRoutines: Routine[] = []

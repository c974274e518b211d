import type { Routine } from './types'

export const appointmentRoutines: Routine[] = []

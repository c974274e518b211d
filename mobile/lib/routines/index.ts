import { alertRoutines } from './alerts'
import { appointmentRoutines } from './appointments'
import { checkInRoutines } from './check-ins'
import { medicineRoutines } from './medicines'
import type { Routine } from './types'
import { upkeepRoutines } from './upkeep'

export const routines: Routine[] = [
  ...alertRoutines,
  ...medicineRoutines,
  ...appointmentRoutines,
  ...checkInRoutines,
  ...upkeepRoutines,
]

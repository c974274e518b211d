import type { ReactNode } from 'react'

export function ExactAlarmCard(): ReactNode {
  return null
}

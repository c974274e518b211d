import type { ReactNode } from 'react'

export function MedicineNotices(): ReactNode {
  return null
}

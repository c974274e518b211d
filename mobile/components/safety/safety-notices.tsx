import type { ReactNode } from 'react'

export function SafetyNotices(): ReactNode {
  return null
}

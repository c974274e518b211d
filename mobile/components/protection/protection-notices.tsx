import type { ReactNode } from 'react'

export function ProtectionNotices(): ReactNode {
  return null
}

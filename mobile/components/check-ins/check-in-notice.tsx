import type { ReactNode } from 'react'

export function CheckInNotice(): ReactNode {
  return null
}

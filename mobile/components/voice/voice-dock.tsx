import type { ReactNode } from 'react'

export function VoiceDock(): ReactNode {
  return null
}

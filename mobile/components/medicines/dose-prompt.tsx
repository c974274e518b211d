import type { ReactNode } from 'react'

export function DosePrompt(): ReactNode {
  return null
}

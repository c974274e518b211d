import type { ReactNode } from 'react'

export function SafetyPrompt(): ReactNode {
  return null
}

import type { ReactNode } from 'react'

export function TalkPanel(): ReactNode {
  return null
}

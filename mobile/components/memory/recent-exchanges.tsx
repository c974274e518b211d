import type { ReactNode } from 'react'

export function RecentExchanges(): ReactNode {
  return null
}

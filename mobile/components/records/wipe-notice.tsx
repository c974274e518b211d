import { Banner } from '@/components/ui/banner'
import { useRuntime } from '@/lib/hooks/use-runtime'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

export function WipeNotice(): ReactNode {
  if (!useStore(useRuntime().state, (state) => state.wipeUnfinished)) return null
  return (
    <Banner
      tone="warning"
      title="Deleting is not finished"
      detail="This device is empty, but our server has not heard yet. Connect to the internet and leave Clementine open until this notice goes."
    />
  )
}

import { Dialog } from '@/components/ui/dialog'
import { failure } from '@/components/ui/failure'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

export function FailureDialog(): ReactNode {
  return (
    <Dialog
      overPrompts
      open={useStore(failure)}
      title="That didn't work"
      detail="It was not saved. Please try again. If it keeps happening, check that this device has free space."
      closeLabel="OK"
      onClose={() => failure.setState(false, true)}
    />
  )
}

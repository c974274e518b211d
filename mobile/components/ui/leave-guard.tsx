import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState, type ReactNode } from 'react'
import { Dialog } from './dialog'

type LeaveGuardProps = {
  dirty: boolean
  /** Read at the moment of leaving, so that a form may save and leave in one step. */
  isSaved(): boolean
}

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({ dirty, isSaved }: LeaveGuardProps): ReactNode {
  const navigation = useNavigation()
  const [leave, setLeave] = useState<(() => void) | null>(null)
  usePreventRemove(dirty, ({ data }) => {
    const proceed = (): void => navigation.dispatch(data.action)
    if (isSaved()) proceed()
    else setLeave(() => proceed)
  })
  return (
    <Dialog
      open={leave !== null}
      title="Leave without saving?"
      detail="What you have typed here will be lost."
      closeLabel="Keep editing"
      onClose={() => setLeave(null)}
      confirm={{ label: 'Leave', destructive: true, onPress: () => leave?.() }}
    />
  )
}

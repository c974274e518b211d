import { attempts } from '@/components/ui/failure'
import { notePresence } from '@/lib/care/alerts/presence'
import { useCare } from '@/lib/hooks/use-services'
import { useCallback, useEffect, type ReactNode } from 'react'
import { Platform, View } from 'react-native'

/** Any touch or key shows that the client is about, which puts off the silence alert. */
export function PresenceWatch({ children }: { children: ReactNode }): ReactNode {
  const care = useCare()
  const note = useCallback(() => void notePresence(care), [care])
  // A screen reader or a switch presses controls without any touch.
  useEffect(() => attempts.subscribe(note), [note])
  useEffect(() => {
    if (Platform.OS !== 'web') return
    for (const name of PAGE_EVENTS) document.addEventListener(name, note, true)
    return () => PAGE_EVENTS.forEach((name) => document.removeEventListener(name, note, true))
  }, [note])
  return (
    <View className="flex-1" onTouchStart={note}>
      {children}
    </View>
  )
}

const PAGE_EVENTS = ['pointerdown', 'keydown', 'wheel']

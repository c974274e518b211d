import type { Rank } from '@/lib/replies/types'
import { useEffect, type ReactNode } from 'react'
import { BackHandler, Keyboard, Platform, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useFront } from './focus'
import { useIsTopPrompt } from './prompt-stack'

type PromptProps = { label: string; rank: Rank; children: ReactNode }

/** Covers the screen, which keeps running beneath. Of several, only the highest rank shows. */
export function Prompt({ rank, ...props }: PromptProps): ReactNode {
  return useIsTopPrompt(rank) ? <Cover {...props} /> : null
}

function Cover({ label, children }: Omit<PromptProps, 'rank'>): ReactNode {
  const insets = useSafeAreaInsets()
  const cover = useFront(label, true)
  useEffect(() => {
    Keyboard.dismiss()
    if (Platform.OS === 'web') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true)
    return () => subscription.remove()
  }, [])
  return (
    <View
      ref={cover}
      role="alertdialog"
      // In a browser the rest is inert already, and this would silence her words for a screen reader.
      aria-modal={Platform.OS !== 'web'}
      aria-label={label}
      tabIndex={-1}
      className="absolute inset-0 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <ScrollView contentContainerClassName="w-full max-w-2xl grow gap-5 self-center p-4">
        {children}
      </ScrollView>
    </View>
  )
}

import { useTopPrompt } from '@/components/ui/prompt-stack'
import type { ReactNode } from 'react'
import { View } from 'react-native'

/** Steps aside for a full-screen prompt's own controls, and keeps what was being typed. */
export function UnderPrompts({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ display: useTopPrompt() ? 'none' : 'flex' }}>{children}</View>
}

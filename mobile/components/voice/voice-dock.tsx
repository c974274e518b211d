import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useIsFocused } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { UnderPrompts } from './under-prompts'
import { useLatestReply } from './use-latest-reply'
import { VoiceBar } from './voice-bar'

/** Clementine at the foot of every client screen but Home. */
export function VoiceDock(): ReactNode {
  if (!useIsFocused()) return null
  return (
    <UnderPrompts>
      <View role="group" aria-label="Clementine" className="border-t border-border bg-card">
        <View className="w-full max-w-2xl gap-2 self-center px-4 py-2">
          <LatestReply />
          <VoiceBar />
        </View>
      </View>
    </UnderPrompts>
  )
}

function LatestReply(): ReactNode {
  const { reply, live, close } = useLatestReply()
  const maxHeight = useWindowDimensions().height * 0.17
  if (!reply) return null
  return (
    <View className="flex-row items-start gap-3">
      <ScrollView
        tabIndex={0}
        className="flex-1"
        style={{ maxHeight }}
        contentContainerClassName="min-h-14 justify-center">
        <Text variant="caption" aria-live={live}>
          {reply}
        </Text>
      </ScrollView>
      <IconButton label="Close these words" icon={X} onPress={close} />
    </View>
  )
}

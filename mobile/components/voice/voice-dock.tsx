import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useIsFocused } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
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
  if (!reply) return null
  return (
    <View className="flex-row items-start gap-3">
      <ScrollView
        tabIndex={0}
        className="max-h-32 flex-1"
        contentContainerClassName="min-h-14 justify-center">
        <Text variant="small" aria-live={live}>
          {reply}
        </Text>
      </ScrollView>
      <IconButton label="Close these words" icon={X} onPress={close} />
    </View>
  )
}

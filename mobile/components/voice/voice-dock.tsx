import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useConversation } from '@/lib/hooks/use-services'
import { useIsFocused } from 'expo-router'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { UnderPrompts } from './under-prompts'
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

// Stays until it is closed or the screen is left. What was said before arriving is old news.
function LatestReply(): ReactNode {
  const conversation = useConversation()
  const phase = useConversationState('phase')
  const said = useConversationState('said')
  const [closed, setClosed] = useState(phase === 'idle' ? said : '')
  if (phase === 'speaking' && closed) setClosed('')
  if (!said || said === closed) return null

  function close(): void {
    conversation.hush()
    setClosed(conversation.state.getState().said)
  }

  return (
    <View className="flex-row items-start gap-3">
      <ScrollView
        tabIndex={0}
        className="max-h-32 flex-1"
        contentContainerClassName="min-h-14 justify-center">
        <Text variant="small">{said}</Text>
      </ScrollView>
      <IconButton label="Close these words" icon={X} onPress={close} />
    </View>
  )
}

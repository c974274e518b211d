import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useConversation } from '@/lib/hooks/use-services'
import { useIsFocused } from 'expo-router'
import Keyboard from 'lucide-react-native/icons/keyboard'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { caption } from './caption'
import { Halo } from './halo'
import { TalkButton } from './talk-button'
import { TypeBox } from './type-box'
import { UnderPrompts } from './under-prompts'
import { useLatestReply } from './use-latest-reply'
import { useTalkWords } from './use-talk-words'
import { HearingNotice, SpeakingNotice } from './voice-notices'

export function TalkPanel(): ReactNode {
  const conversation = useConversation()
  const phase = useConversationState('phase')
  const deaf = useConversationState('deafBecause') !== null
  const { word, hint } = useTalkWords()
  const focused = useIsFocused()
  const [typing, setTyping] = useState(false)
  // A screen reader would say "Listening" into the microphone, and "Speaking" over her voice.
  const announced = Platform.OS === 'web' && (phase === 'idle' || phase === 'thinking')
  return (
    <View className="gap-3">
      <View className="items-center">
        <Text
          role="status"
          aria-live={announced ? 'polite' : 'off'}
          variant="display"
          color={phase === 'listening' ? 'success' : 'primary'}>
          {word}
        </Text>
        {!deaf && (
          <>
            <View className="size-[228px] items-center justify-center">
              <Halo size={BUTTON} lit={phase === 'listening'} />
              <TalkButton size={BUTTON} />
            </View>
            <Text color="muted-foreground" className="text-center">
              {hint}
            </Text>
          </>
        )}
      </View>
      <UnderPrompts>
        {deaf || typing ? (
          <TypeBox autoFocus={typing} />
        ) : (
          <Button
            variant="ghost"
            size="small"
            icon={Keyboard}
            label="Type instead"
            className="self-center"
            onPress={() => setTyping(true)}
          />
        )}
      </UnderPrompts>
      {focused && <LiveWords linger={deaf || typing} />}
      {deaf && phase === 'speaking' && (
        <Button
          variant="outline"
          size="small"
          icon={VolumeX}
          label="Stop speaking"
          onPress={conversation.hush}
        />
      )}
      <HearingNotice />
      <SpeakingNotice />
    </View>
  )
}

const BUTTON = 160

// With a keyboard open, the exchanges further down are out of sight, so the reply may `linger`.
function LiveWords({ linger }: { linger: boolean }): ReactNode {
  const phase = useConversationState('phase')
  const heard = useConversationState('heard')
  const { reply, live } = useLatestReply()
  const shown = phase !== 'idle' || linger || live === 'polite'
  useLayoutEffect(() => {
    caption.setState(shown ? reply : '', true)
    return () => caption.setState('', true)
  }, [shown, reply])
  if (!shown) return null
  return (
    <>
      {reply ? (
        <View className="rounded-lg border-2 border-primary bg-card p-4">
          <Text variant="large" aria-live={live}>
            {reply}
          </Text>
        </View>
      ) : null}
      {heard && (phase === 'listening' || !reply) ? (
        <View className="self-end rounded-lg bg-accent px-4 py-3">
          <Text variant="large" color="accent-foreground">
            {heard}
          </Text>
        </View>
      ) : null}
    </>
  )
}

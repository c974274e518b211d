import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useConversation } from '@/lib/hooks/use-services'
import Keyboard from 'lucide-react-native/icons/keyboard'
import KeyboardOff from 'lucide-react-native/icons/keyboard-off'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { TalkButton } from './talk-button'
import { TypeBox } from './type-box'
import { useTalkWords } from './use-talk-words'

/** Talk, what is being heard, and typing, in one row. */
export function VoiceBar(): ReactNode {
  const conversation = useConversation()
  const phase = useConversationState('phase')
  const heard = useConversationState('heard')
  const deaf = useConversationState('deafBecause') !== null
  const untouched = useConversationState('speakingTrouble') === 'needs-touch'
  const { word, hint } = useTalkWords()
  const [typing, setTyping] = useState(false)
  const resting = untouched ? 'Tap anywhere so that I can speak.' : hint
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        {!deaf && <TalkButton size={56} />}
        {deaf && phase === 'speaking' && (
          <IconButton label="Stop speaking" icon={VolumeX} onPress={conversation.hush} />
        )}
        <View className="flex-1">
          <Text variant="bar" color={phase === 'idle' ? 'muted-foreground' : 'primary'}>
            {phase === 'idle' ? resting : word}
          </Text>
          {heard && phase !== 'speaking' ? <Text variant="bar">{latestOf(heard)}</Text> : null}
        </View>
        <IconButton
          label={typing ? 'Close typing' : 'Type instead'}
          icon={typing ? KeyboardOff : Keyboard}
          onPress={() => setTyping(!typing)}
        />
      </View>
      {typing && <TypeBox autoFocus />}
    </View>
  )
}

const WORDS_SHOWN = 12

function latestOf(heard: string): string {
  const words = heard.split(' ')
  return words.length > WORDS_SHOWN ? `…${words.slice(-WORDS_SHOWN).join(' ')}` : heard
}

import { cn } from '@/components/ui/cn'
import { Icon } from '@/components/ui/icon'
import { Touchable } from '@/components/ui/touchable'
import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useConversation } from '@/lib/hooks/use-services'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Mic from 'lucide-react-native/icons/mic'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'

export function TalkButton({ size }: { size: number }): ReactNode {
  const conversation = useConversation()
  const phase = useConversationState('phase')
  const listening = phase === 'listening'
  return (
    <Touchable
      aria-label={LOOKS[phase].label}
      className={cn(
        'items-center justify-center rounded-full',
        listening ? 'bg-success' : 'bg-primary'
      )}
      style={{ width: size, height: size }}
      onPress={conversation.tap}>
      <Icon
        as={LOOKS[phase].icon}
        color={listening ? 'success-foreground' : 'primary-foreground'}
        size={Math.max(28, size * 0.4)}
      />
    </Touchable>
  )
}

const LOOKS = {
  idle: { icon: Mic, label: 'Talk to Clementine' },
  listening: { icon: AudioLines, label: 'I have finished talking' },
  thinking: { icon: Ellipsis, label: 'Interrupt and talk' },
  speaking: { icon: Volume2, label: 'Interrupt and talk' },
}

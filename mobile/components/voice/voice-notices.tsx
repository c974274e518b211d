import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { usePermission } from '@/lib/hooks/use-permission'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import MicOff from 'lucide-react-native/icons/mic-off'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'
import { DownloadSpeechPack } from './speech-pack-card'

/** Why Clementine cannot hear, with the way to put it right. */
export function HearingNotice(): ReactNode {
  const conversation = useConversation()
  const hearing = useConversationState('hearing')
  const reason = useConversationState('deafBecause')
  if (!reason) return null
  return (
    <Banner tone="neutral" icon={MicOff} title="I can’t hear you" detail={reason}>
      {hearing === 'microphone-off' && <TurnOn name="microphone" label="Turn on the microphone" />}
      {hearing === 'speech-off' && <TurnOn name="speech" label="Turn on speech recognition" />}
      {hearing === 'no-model' && <DownloadSpeechPack />}
      {(hearing === 'needs-touch' || hearing === 'failed') && (
        <Button
          variant="outline"
          size="small"
          label="Start listening"
          onPress={conversation.refresh}
        />
      )}
    </Banner>
  )
}

export function SpeakingNotice(): ReactNode {
  const trouble = useConversationState('speakingTrouble')
  return trouble && <Banner tone="warning" icon={VolumeX} {...SPEAKING_WORDS[trouble]} />
}

const SPEAKING_WORDS = {
  'needs-touch': {
    title: 'Tap anywhere so that I can speak',
    detail: 'The browser keeps me silent until you do, even for reminders.',
  },
  'no-voice': {
    title: 'I have no voice on this device',
    detail: 'I will show my words instead. An English voice can be added in the device’s settings.',
  },
}

function TurnOn({ name, label }: { name: 'microphone' | 'speech'; label: string }): ReactNode {
  const { state, turnOn } = usePermission(name)
  const { openSettings } = useCare().adapters.permissions
  return (
    <>
      {state === 'blocked' && !openSettings && (
        <Text variant="small">First allow it from the icon beside the page’s address.</Text>
      )}
      <Button variant="outline" size="small" label={label} onPress={turnOn} />
    </>
  )
}

import { PermissionButton } from '@/components/permissions/permission-button'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useConversationState } from '@/lib/hooks/use-conversation-state'
import { useSetting } from '@/lib/hooks/use-runtime'
import { useConversation } from '@/lib/hooks/use-services'
import { SCREEN_READER_VOICE } from '@/lib/ports/voice'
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
      {hearing === 'microphone-off' && (
        <PermissionButton name="microphone" label="Turn on the microphone" />
      )}
      {hearing === 'speech-off' && (
        <PermissionButton name="speech" label="Turn on speech recognition" />
      )}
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
  if (useSetting('voice') === SCREEN_READER_VOICE)
    return <Banner tone="neutral" icon={VolumeX} {...LEFT_TO_THE_READER} />
  return trouble && <Banner tone="warning" icon={VolumeX} {...SPEAKING_WORDS[trouble]} />
}

// Turned on by mistake, the switch would silence every reminder, so it is never out of sight.
const LEFT_TO_THE_READER = {
  title: 'Your screen reader speaks for me',
  detail: 'To hear my own voice, turn off “I use a screen reader” in Settings.',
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

import { Card } from '@/components/ui/card'
import { ChoiceField } from '@/components/ui/choice-field'
import { SwitchRow } from '@/components/ui/switch-row'
import { saveProfile } from '@/lib/care/setup'
import { useProfile } from '@/lib/hooks/use-profile'
import { useSetting, useUpdateSettings } from '@/lib/hooks/use-runtime'
import { useCare } from '@/lib/hooks/use-services'
import { SCREEN_READER_VOICE, WAKE_PHRASE } from '@/lib/ports/voice'
import { useQuery } from '@tanstack/react-query'
import Ear from 'lucide-react-native/icons/ear'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { ScreenReaderSwitch } from './screen-reader-switch'
import { SpeechRateField } from './speech-rate-field'
import { HearingNotice, SpeakingNotice } from './voice-notices'

export function ListeningCard(): ReactNode {
  const care = useCare()
  return (
    <Card
      title="Listening"
      icon={Ear}
      description="Your voice never leaves this device, and talk that is not meant for me is never kept.">
      <SwitchRow
        label={`Listen for “${WAKE_PHRASE}”`}
        hint="While this is off, I listen only after you tap or I ask, so I will not hear you call for help."
        value={useProfile().wakeEnabled}
        onChange={(wakeEnabled) => saveProfile(care, { wakeEnabled })}
      />
      <HearingNotice />
    </Card>
  )
}

export function VoiceCard(): ReactNode {
  const care = useCare()
  return (
    <Card title="My voice" icon={Volume2}>
      <SpeakingNotice />
      <VoiceChoice />
      <SpeechRateField
        value={useProfile().speechRate}
        onChange={(speechRate) => saveProfile(care, { speechRate })}
      />
      <ScreenReaderSwitch />
    </Card>
  )
}

const MOST_VOICES = 6

function VoiceChoice(): ReactNode {
  const { speaker } = useCare().adapters
  const chosen = useSetting('voice')
  const update = useUpdateSettings()
  const { data: voices = [] } = useQuery({ queryKey: ['voices'], queryFn: speaker.voices })
  if (voices.length < 2 || chosen === SCREEN_READER_VOICE) return null
  const offered = voices.filter(({ id }, at) => at < MOST_VOICES || id === chosen)
  return (
    <ChoiceField
      label="Voice"
      choices={offered.map(({ id, name }) => ({ value: id, label: name }))}
      value={(offered.find(({ id }) => id === chosen) ?? offered[0]).id}
      onChange={(voice) => update({ voice })}
    />
  )
}

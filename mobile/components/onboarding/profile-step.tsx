import { ProfileFields, useProfileForm } from '@/components/profile/profile-fields'
import { Card } from '@/components/ui/card'
import { ScreenReaderSwitch } from '@/components/voice/screen-reader-switch'
import { SpeechRateField } from '@/components/voice/speech-rate-field'
import { saveProfile } from '@/lib/care/setup'
import { ProfileContext } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import { use, useState, type ReactNode } from 'react'
import { StepFrame } from './step-frame'
import { useStepDraft } from './use-step-draft'

export function ProfileStep(): ReactNode {
  const care = useCare()
  const form = useProfileForm()
  const [speechRate, setSpeechRate] = useState(use(ProfileContext)?.speechRate ?? 1)
  useStepDraft('profile', form)
  return (
    <StepFrame
      title="Let's get to know each other."
      reason="You can change any of this later, in Settings."
      onContinue={(next) =>
        form.handleSubmit((details) => saveProfile(care, { ...details, speechRate }).then(next))()
      }>
      <Card>
        <ProfileFields control={form.control} />
      </Card>
      <Card>
        <SpeechRateField value={speechRate} onChange={setSpeechRate} />
        <ScreenReaderSwitch />
      </Card>
    </StepFrame>
  )
}

import { Card } from '@/components/ui/card'
import { SliderField } from '@/components/ui/slider-field'
import { useProfileField } from '@/lib/hooks/use-profile-field'
import { moodWord } from '@/lib/rules/check-in'
import Gauge from 'lucide-react-native/icons/gauge'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import type { ReactNode } from 'react'
import { CheckInChoices } from './check-in-choices'

export function CheckInCard(): ReactNode {
  return (
    <Card title="Check-in" icon={HeartPulse}>
      <CheckInChoices />
    </Card>
  )
}

export function ThresholdsCard(): ReactNode {
  const pain = useProfileField('painThreshold')
  const mood = useProfileField('moodThreshold')
  const drop = useProfileField('moodDropThreshold')
  return (
    <Card
      title="Check-in alerts"
      icon={Gauge}
      description="When a check-in should alert your coordinators. If you live with pain, set it above your usual day.">
      <SliderField
        label="Pain"
        words={`${pain.value} or more`}
        min={1}
        max={10}
        step={1}
        lessLabel="Lower the pain level"
        moreLabel="Raise the pain level"
        {...pain}
      />
      <SliderField
        label="Mood"
        words={`${mood.value} (${moodWord(mood.value)}) or less`}
        min={1}
        max={4}
        step={1}
        lessLabel="Lower the mood level"
        moreLabel="Raise the mood level"
        {...mood}
      />
      <SliderField
        label="A drop in mood"
        words={`${drop.value} or more below the last three days`}
        min={1}
        max={4}
        step={1}
        lessLabel="A smaller drop"
        moreLabel="A larger drop"
        {...drop}
      />
    </Card>
  )
}

import { SliderField } from '@/components/ui/slider-field'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { VoiceSample } from './voice-sample'

export function SpeechRateField({
  value,
  onChange,
}: {
  value: number
  onChange(rate: number): unknown
}): ReactNode {
  const words =
    value === 1
      ? 'Usual speed'
      : `${Math.round(Math.abs(value - 1) * 100)}% ${value < 1 ? 'slower' : 'faster'}`
  return (
    <View className="gap-3">
      <SliderField
        label="How fast I speak"
        min={0.5}
        max={1.5}
        step={0.1}
        lessLabel="Slower"
        moreLabel="Faster"
        {...{ value, words, onChange }}
      />
      <VoiceSample rate={value} />
    </View>
  )
}

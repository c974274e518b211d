import { useColors } from '@/lib/hooks/use-colors'
import Slider from '@react-native-community/slider'
import type { ReactNode } from 'react'

export type SliderTrackProps = {
  label: string
  words: string
  value: number
  min: number
  max: number
  step: number
  onChange(value: number): void
}

export function SliderTrack({
  label,
  words,
  value,
  min,
  max,
  step,
  onChange,
}: SliderTrackProps): ReactNode {
  const colors = useColors()
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: words }}
      style={{ flex: 1, height: 56 }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.input}
      thumbTintColor={colors.primary}
      onValueChange={onChange}
    />
  )
}

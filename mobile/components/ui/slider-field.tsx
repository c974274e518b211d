import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { attempt } from './failure'
import { Field, type FieldProps } from './field'
import { IconButton } from './icon-button'
import { SliderTrack } from './slider-track'
import { Text } from './text'

type SliderFieldProps = FieldProps<number> & {
  min: number
  max: number
  step: number
  /** The value in words. */
  words: string
  lessLabel: string
  moreLabel: string
}

export function SliderField({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
  step,
  words,
  lessLabel,
  moreLabel,
}: SliderFieldProps): ReactNode {
  const set = (next: number): unknown =>
    onChange(Number(Math.min(max, Math.max(min, next)).toFixed(2)))
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-3">
        <IconButton
          repeatable
          label={lessLabel}
          icon={Minus}
          disabled={value <= min}
          onPress={() => set(value - step)}
        />
        <SliderTrack
          {...{ label, value, min, max, step, words }}
          onChange={(next) => void attempt(() => set(next))}
        />
        <IconButton
          repeatable
          label={moreLabel}
          icon={Plus}
          disabled={value >= max}
          onPress={() => set(value + step)}
        />
      </View>
      <Text aria-live="polite" className="text-center">
        {words}
      </Text>
    </Field>
  )
}

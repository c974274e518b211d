import { useRuntime } from '@/lib/hooks/use-runtime'
import { formatDate, formatTime } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useColorScheme } from 'nativewind'
import { useState, type ReactNode } from 'react'
import { Keyboard, Platform } from 'react-native'
import { Button } from './button'
import { cn } from './cn'
import { attempt } from './failure'
import { boxClass, Field, type FieldProps } from './field'
import { Text } from './text'
import { Touchable } from './touchable'

/** The value is YYYY-MM-DD or HH:mm, and empty until one is chosen. */
export type MomentFieldProps = FieldProps<string> & {
  mode: 'date' | 'time'
  clearable?: boolean
  ref?: (input: unknown) => void
}

export function MomentField({
  mode,
  value,
  onChange,
  clearable,
  label,
  hint,
  error,
}: MomentFieldProps): ReactNode {
  const { device } = useRuntime().adapters
  const { colorScheme } = useColorScheme()
  const [open, setOpen] = useState(false)
  const region = device.region()
  const shown = { ...toLocal(device.now(), region.zone), ...(value && { [mode]: value }) }
  // The picker works on the wall clock in UTC, so no zone or clock change can shift the value.
  const picker = {
    mode,
    value: new Date(`${shown.date}T${shown.time}:00Z`),
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, picked: Date) =>
      void attempt(() => onChange(toLocal(picked, 'UTC')[mode])),
  }
  const words = !value
    ? `Choose a ${mode}`
    : mode === 'time'
      ? formatTime(value, region)
      : formatDate(value, region, FULL_DATE)

  function choose(): unknown {
    Keyboard.dismiss()
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker)
    setOpen(!open)
    // The wheel reports only changes, so what it first shows must already be the value.
    return value ? undefined : onChange(shown[mode])
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${words}`}
        aria-expanded={open}
        className={cn(boxClass(error), 'justify-center')}
        onPress={choose}>
        <Text color={value ? 'foreground' : 'muted-foreground'}>{words}</Text>
      </Touchable>
      {open && value ? (
        <DateTimePicker {...picker} display="spinner" themeVariant={colorScheme} />
      ) : null}
      {clearable && value ? (
        <Button
          variant="ghost"
          size="small"
          label={`Clear the ${mode}`}
          onPress={() => onChange('')}
        />
      ) : null}
    </Field>
  )
}

const FULL_DATE: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
}

import * as Switch from '@rn-primitives/switch'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { attempt } from './failure'
import type { FieldProps } from './field'
import { Icon } from './icon'
import { Text } from './text'

/** The whole row is the switch. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: FieldProps<boolean> & { disabled?: boolean }): ReactNode {
  return (
    <View>
      <Switch.Root
        aria-label={label}
        checked={value}
        disabled={disabled}
        onCheckedChange={(checked) => void attempt(() => onChange(checked))}
        className={cn(
          'min-h-14 flex-row items-center gap-3 rounded-lg active:opacity-70',
          disabled && 'opacity-50'
        )}>
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
        <View
          className={cn(
            'h-10 w-16 justify-center rounded-full border-2 px-1',
            value ? 'items-end border-primary bg-primary' : 'items-start border-input bg-muted'
          )}>
          <Switch.Thumb
            className={cn(
              'size-7 items-center justify-center rounded-full',
              value ? 'bg-primary-foreground' : 'bg-input'
            )}>
            {value && <Icon as={Check} color="primary" size={18} />}
          </Switch.Thumb>
        </View>
      </Switch.Root>
      {hint ? (
        <Text variant="small" color="muted-foreground">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

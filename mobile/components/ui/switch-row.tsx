import * as Switch from '@rn-primitives/switch'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { attempt } from './failure'
import { useDescription, type FieldProps } from './field'
import { Icon } from './icon'
import { pressOnSpace } from './space-key'
import { Text, useRoomy } from './text'

/** The whole row is the switch. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: FieldProps<boolean> & { disabled?: boolean }): ReactNode {
  const [id, description] = useDescription(hint)
  const roomy = useRoomy()
  return (
    <View className={cn(!roomy && 'gap-2')}>
      <Switch.Root
        {...description}
        onKeyDown={pressOnSpace}
        aria-label={label}
        checked={value}
        disabled={disabled}
        onCheckedChange={(checked) => void attempt(() => onChange(checked))}
        className={cn(
          'min-h-14 gap-3 rounded-lg active:opacity-70',
          roomy && 'flex-row items-center',
          disabled && 'opacity-50'
        )}>
        <Text variant="strong" className={cn(roomy && 'flex-1')}>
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
        <Text id={`${id}-hint`} variant="small" color="muted-foreground">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}

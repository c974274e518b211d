import * as RadioGroup from '@rn-primitives/radio-group'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { attempt } from './failure'
import { Field, type FieldProps } from './field'
import { pressOnSpace, type KeyEvent } from './space-key'
import { Text, useRoomy } from './text'

export type Choice<T> = { value: T; label: string; hint?: string }

type ChoiceFieldProps<T> = Omit<FieldProps<NoInfer<T>>, 'value'> & {
  value: T | null
  choices: readonly Choice<T>[]
  /** Short labels, such as a scale of numbers, side by side. */
  compact?: boolean
}

export function ChoiceField<T extends string | number>({
  label,
  hint,
  error,
  value,
  onChange,
  choices,
  compact,
}: ChoiceFieldProps<T>): ReactNode {
  const roomy = useRoomy()
  const choose = (at: number): void => void attempt(() => onChange(choices[at].value))
  return (
    <Field label={label} hint={hint} error={error}>
      <RadioGroup.Root
        aria-label={label}
        value={String(choices.findIndex((choice) => choice.value === value))}
        onValueChange={(at) => choose(Number(at))}
        className={cn('gap-2', compact && 'flex-row flex-wrap')}>
        {choices.map((choice, at) => {
          const chosen = choice.value === value
          return (
            <RadioGroup.Item
              key={choice.value}
              value={String(at)}
              aria-label={choice.label}
              {...{ onKeyDown: (key: KeyEvent) => pressOnSpace(key, () => choose(at)) }}
              className={cn(
                'min-h-16 min-w-16 max-w-full flex-row items-center justify-center gap-3 rounded-lg border-2 px-4 py-2 active:opacity-70',
                (compact || !roomy) && 'gap-2 px-2',
                compact && (choices.length > 4 ? 'w-[22.5%]' : 'grow'),
                chosen
                  ? ['border-primary', compact ? 'bg-primary' : 'bg-accent']
                  : 'border-input bg-card'
              )}>
              {compact ? (
                <Text variant="button" color={chosen ? 'primary-foreground' : 'foreground'}>
                  {choice.label}
                </Text>
              ) : (
                <>
                  <View
                    className={cn(
                      'size-7 items-center justify-center rounded-full border-2',
                      chosen ? 'border-primary' : 'border-input'
                    )}>
                    <RadioGroup.Indicator className="size-4 rounded-full bg-primary" />
                  </View>
                  <View className="flex-1">
                    <Text variant={chosen ? 'strong' : 'body'}>{choice.label}</Text>
                    {choice.hint ? (
                      <Text variant="small" color="muted-foreground">
                        {choice.hint}
                      </Text>
                    ) : null}
                  </View>
                </>
              )}
            </RadioGroup.Item>
          )
        })}
      </RadioGroup.Root>
    </Field>
  )
}

import { useColors } from '@/lib/hooks/use-colors'
import type { ReactNode, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'
import { cn } from './cn'
import { boxClass, Field, useDescription, type FieldProps } from './field'
import { useTextStyle } from './text'

type TextFieldProps = FieldProps<string> &
  Omit<TextInputProps, 'value' | 'onChange'> & { ref?: Ref<TextInput> }

export function TextField({ hint, ...props }: TextFieldProps): ReactNode {
  const [id, description] = useDescription(hint, props.error)
  return (
    <Field id={id} label={props.label} hint={hint} error={props.error}>
      <TextBox {...description} {...props} />
    </Field>
  )
}

/** The box alone, where its purpose is plain without a visible label. */
export function TextBox({
  label,
  error,
  onChange,
  className,
  ...props
}: Omit<TextFieldProps, 'hint'>): ReactNode {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      allowFontScaling={false}
      placeholderTextColor={useColors()['muted-foreground']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        boxClass(error),
        // Tailwind's reset, as compiled, turns an empty box's caret pale grey.
        'web:placeholder-shown:text-foreground',
        props.multiline && 'min-h-32',
        className
      )}
      style={useTextStyle('body')}
      onChangeText={onChange}
      {...props}
    />
  )
}

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { use, useEffect, useId, useRef, type ReactNode } from 'react'
import { Platform, View } from 'react-native'
import { cn } from './cn'
import { IconLine } from './icon-line'
import { Reveal } from './reveal'
import { Text } from './text'

export type FieldProps<T> = {
  label: string
  hint?: string
  error?: string
  value: T
  onChange(value: T): unknown
}

type FrameProps = Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'> & {
  /** From `useDescription`. */
  id?: string
  children: ReactNode
}

export function Field({ id, label, hint, error, children }: FrameProps): ReactNode {
  const frame = useRef<View>(null)
  const reveal = use(Reveal)
  const wrong = Boolean(error)
  useEffect(() => {
    if (wrong && frame.current) reveal(frame.current)
  }, [reveal, wrong])
  return (
    <View ref={frame} className="gap-2">
      <View>
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text id={id && `${id}-hint`} variant="small" color="muted-foreground">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <IconLine role="alert" aria-live="polite" as={CircleAlert} color="destructive" size={22}>
          <Text id={id && `${id}-error`} variant="label" color="destructive">
            {error}
          </Text>
        </IconLine>
      ) : null}
    </View>
  )
}

/** Has a screen reader read a field's hint and error with its control. */
export function useDescription(hint?: string, error?: string): [id: string, props: object] {
  const id = useId()
  const ids = [error && `${id}-error`, hint && `${id}-hint`].filter(Boolean).join(' ')
  const words = [error, hint].filter(Boolean).join(' ')
  return [
    id,
    words
      ? { 'aria-describedby': ids, ...(Platform.OS !== 'web' && { accessibilityHint: words }) }
      : {},
  ]
}

export function boxClass(error?: string): string {
  return cn(
    'min-h-16 w-full rounded-lg border-2 bg-card px-4 py-3 text-foreground',
    error ? 'border-destructive' : 'border-input'
  )
}

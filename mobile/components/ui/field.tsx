import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { use, useEffect, useRef, type ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { Icon } from './icon'
import { Reveal } from './reveal'
import { Text } from './text'

export type FieldProps<T> = {
  label: string
  hint?: string
  error?: string
  value: T
  onChange(value: T): unknown
}

type FrameProps = Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'> & { children: ReactNode }

export function Field({ label, hint, error, children }: FrameProps): ReactNode {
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
          <Text variant="small" color="muted-foreground">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" className="flex-row gap-2">
          <Icon as={CircleAlert} color="destructive" size={22} />
          <Text variant="label" color="destructive">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  )
}

export function boxClass(error?: string): string {
  return cn(
    'min-h-16 w-full rounded-lg border-2 bg-card px-4 py-3 text-foreground',
    error ? 'border-destructive' : 'border-input'
  )
}

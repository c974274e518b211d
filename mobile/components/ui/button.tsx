import type { ColorName } from '@/lib/hooks/use-colors'
import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { cn } from './cn'
import { Icon } from './icon'
import { Text, useRoomy, type TextVariant } from './text'
import { Touchable, type TouchableProps } from './touchable'

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string
  icon?: LucideIcon
  variant?: keyof typeof INK
  size?: keyof typeof LETTERING
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  className,
  ...props
}: ButtonProps): ReactNode {
  // A tick is kept at any size, since it says that a choice is on.
  const roomy = useRoomy() || size === 'bar' || props.role === 'checkbox'
  return (
    <Touchable className={cn(shape({ variant, size }), !roomy && 'px-2', className)} {...props}>
      {icon && roomy && (
        <Icon
          as={icon}
          color={INK[variant]}
          size={size === 'answer' || size === 'huge' ? 34 : 24}
        />
      )}
      <Text role="none" variant={LETTERING[size]} color={INK[variant]} className="text-center">
        {label}
      </Text>
    </Touchable>
  )
}

const shape = cva('max-w-full flex-row items-center justify-center gap-2 rounded-lg py-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      success: 'bg-success',
      destructive: 'bg-destructive',
      outline: 'border-2 border-input bg-card',
      caution: 'border-2 border-destructive bg-card',
      warning: 'border-2 border-warning bg-card',
      ghost: 'active:bg-accent',
    },
    size: {
      bar: 'min-h-14 min-w-14 px-3',
      small: 'min-h-14 min-w-14 px-4',
      regular: 'min-h-16 px-5',
      answer: 'min-h-[88px] px-5',
      huge: 'min-h-[120px] px-5',
    },
  },
})

const INK = {
  primary: 'primary-foreground',
  success: 'success-foreground',
  destructive: 'destructive-foreground',
  outline: 'foreground',
  caution: 'destructive',
  warning: 'warning',
  ghost: 'primary',
} satisfies Record<string, ColorName>

const LETTERING = {
  bar: 'bar',
  small: 'small-button',
  regular: 'button',
  answer: 'title',
  huge: 'display',
} satisfies Record<string, TextVariant>

import type { ColorName } from '@/lib/hooks/use-colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { cn } from './cn'
import { Icon } from './icon'
import { Touchable, type TouchableProps } from './touchable'

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  label: string
  icon: LucideIcon
  color?: ColorName
}

export function IconButton({
  label,
  icon,
  color,
  className,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={cn(
        'size-14 items-center justify-center rounded-lg border-2 border-input bg-card',
        className
      )}
      {...props}>
      <Icon as={icon} color={color} />
    </Touchable>
  )
}

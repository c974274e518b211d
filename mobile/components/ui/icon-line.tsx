import type { ComponentProps, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from './cn'
import { Icon } from './icon'
import { useRoomy } from './text'

type IconLineProps = ViewProps & ComponentProps<typeof Icon>

/** An icon beside some words, or above them when large text needs the whole width. */
export function IconLine({
  as,
  color,
  size,
  className,
  children,
  ...props
}: IconLineProps): ReactNode {
  const roomy = useRoomy()
  return (
    <View className={cn(roomy ? 'flex-row gap-3' : 'gap-1', className)} {...props}>
      <Icon {...{ as, color, size }} />
      <View className={cn('gap-1', roomy && 'flex-1')}>{children}</View>
    </View>
  )
}

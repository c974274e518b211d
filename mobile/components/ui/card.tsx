import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from './cn'
import { IconTile } from './icon'
import { Text } from './text'

type CardProps = ViewProps & { title?: string; description?: string; icon?: LucideIcon }

export function Card({
  title,
  description,
  icon,
  className,
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View className={cn('gap-4 rounded-lg border border-border bg-card p-4', className)} {...props}>
      {title ? (
        <View className="gap-2">
          <View className="flex-row flex-wrap items-center gap-3">
            {icon && <IconTile as={icon} />}
            <Text variant="heading">{title}</Text>
          </View>
          {description ? (
            <Text variant="small" color="muted-foreground">
              {description}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  )
}

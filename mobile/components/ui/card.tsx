import type { LucideIcon } from 'lucide-react-native'
import { createContext, use, type Context, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { cn } from './cn'
import { IconTile } from './icon'
import { Text, useRoomy } from './text'

type CardProps = ViewProps & { title?: string; description?: string; icon?: LucideIcon }

/** The heading level of a card's title. */
export const CardLevel: Context<number> = createContext(2)

export function Card({
  title,
  description,
  icon,
  className,
  children,
  ...props
}: CardProps): ReactNode {
  const roomy = useRoomy()
  return (
    <View
      className={cn(
        'gap-4 rounded-lg border border-border bg-card',
        roomy ? 'p-4' : 'p-3',
        className
      )}
      {...props}>
      {title ? (
        <View className="gap-2">
          <View className="flex-row items-center gap-3">
            {icon && roomy && <IconTile as={icon} />}
            <Text variant="heading" aria-level={use(CardLevel)}>
              {title}
            </Text>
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

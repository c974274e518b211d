import { useColors, type ColorName } from '@/lib/hooks/use-colors'
import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type IconProps = { as: LucideIcon; color?: ColorName; size?: number }

/** Decoration: the words beside it carry the meaning. */
export function Icon({ as: Drawing, color = 'foreground', size = 26 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} />
    </View>
  )
}

export function IconTile({ as, color = 'accent-foreground' }: Omit<IconProps, 'size'>): ReactNode {
  return (
    <View className="size-12 items-center justify-center rounded-lg bg-accent">
      <Icon as={as} color={color} />
    </View>
  )
}

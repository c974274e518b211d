import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { Icon } from './icon'
import { Text } from './text'
import { tones, type Tone } from './tones'

type BannerProps = {
  title: string
  detail?: string
  tone?: Tone
  icon?: LucideIcon
  children?: ReactNode
}

/** A notice that stays until its cause has gone. Children are its actions. */
export function Banner({ title, detail, tone = 'info', icon, children }: BannerProps): ReactNode {
  const { color, border, icon: usualIcon } = tones[tone]
  return (
    <View className={cn('gap-3 rounded-lg border-2 bg-card p-4', border)}>
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-row gap-3">
        <Icon as={icon ?? usualIcon} color={color} />
        <View className="flex-1 gap-1">
          <Text variant="strong" color={color}>
            {title}
          </Text>
          {detail ? <Text variant="small">{detail}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  )
}

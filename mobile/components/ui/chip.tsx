import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { Icon } from './icon'
import { Text } from './text'
import { tones, type Tone } from './tones'

type ChipProps = { label: string; tone?: Tone; icon?: LucideIcon }

export function Chip({ label, tone = 'neutral', icon }: ChipProps): ReactNode {
  const { color, border } = tones[tone]
  return (
    <View
      className={cn(
        'max-w-full flex-row items-center gap-1.5 rounded-2xl border bg-card px-3 py-0.5',
        border
      )}>
      {icon && <Icon as={icon} color={color} size={18} />}
      <Text variant="small-button" color={color}>
        {label}
      </Text>
    </View>
  )
}

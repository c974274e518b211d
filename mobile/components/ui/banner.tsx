import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { IconLine } from './icon-line'
import { Text, useRoomy } from './text'
import { tones, type Tone } from './tones'

type BannerProps = {
  title: string
  detail?: string
  tone?: Tone
  icon?: LucideIcon
  /** As a row of a `ListGroup`, with no frame of its own. */
  bare?: boolean
  children?: ReactNode
}

/** A notice that stays until its cause has gone. Children are its actions. */
export function Banner({
  title,
  detail,
  tone = 'info',
  icon,
  bare,
  children,
}: BannerProps): ReactNode {
  const { color, border, icon: usualIcon } = tones[tone]
  return (
    <View
      className={cn(
        'gap-3',
        useRoomy() ? 'p-4' : 'p-3',
        !bare && ['rounded-lg border-2 bg-card', border]
      )}>
      <IconLine
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        as={icon ?? usualIcon}
        color={color}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </IconLine>
      {children}
    </View>
  )
}

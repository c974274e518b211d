import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Children, isValidElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from './cn'
import { Icon, IconTile } from './icon'
import { Text, useRoomy, type TextProps } from './text'
import { Touchable } from './touchable'

type ListGroupProps = { title?: string; titleRef?: TextProps['ref']; children: ReactNode }

/** Rows in one card, under an optional heading. */
export function ListGroup({ title, titleRef, children }: ListGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title ? (
        <Text ref={titleRef} variant="heading">
          {title}
        </Text>
      ) : null}
      <View role="list" aria-label={title} className="rounded-lg border border-border bg-card">
        {Children.toArray(children).map((row, at) => (
          <View
            role="listitem"
            key={isValidElement(row) ? row.key : at}
            className={cn('border-border', at > 0 && 'border-t')}>
            {row}
          </View>
        ))}
      </View>
    </View>
  )
}

type ListRowProps = {
  title: string
  detail?: string
  icon?: LucideIcon
  /** At the right. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode
  /** Under the detail. */
  children?: ReactNode
  onPress?: () => unknown
}

export function ListRow({
  title,
  detail,
  icon,
  trailing,
  children,
  onPress,
}: ListRowProps): ReactNode {
  const roomy = useRoomy()
  const className = cn(
    'min-h-[72px] flex-row items-center gap-3 rounded-lg py-3',
    roomy ? 'px-4' : 'px-3'
  )
  const content = (
    <>
      {icon && roomy && <IconTile as={icon} />}
      <View className="flex-1 items-start gap-1">
        <Text variant="strong" className="max-w-full">
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="muted-foreground" className="max-w-full">
            {detail}
          </Text>
        ) : null}
        {children}
        {!roomy && trailing}
      </View>
      {roomy && trailing}
    </>
  )
  if (!onPress) return <View className={className}>{content}</View>
  return (
    <Touchable className={cn(className, !roomy && 'gap-0 pr-0')} onPress={onPress}>
      {content}
      <Icon as={ChevronRight} color="muted-foreground" />
    </Touchable>
  )
}

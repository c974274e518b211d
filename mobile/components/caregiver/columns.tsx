import { cn } from '@/components/ui/cn'
import { useTextScale } from '@/components/ui/text'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

/** Side by side where there is room, and otherwise `aside` comes second. */
export function Columns({ children, aside }: { children: ReactNode; aside: ReactNode }): ReactNode {
  const wide = useWindowDimensions().width >= 900 * useTextScale()
  return (
    <View className={cn('gap-7', wide && 'flex-row items-start')}>
      <View className={cn('gap-7', wide && 'flex-[3]')}>{children}</View>
      <View className={cn('gap-7', wide && 'flex-[2]')}>{aside}</View>
    </View>
  )
}

import { Text } from '@/components/ui/text'
import { useNow } from '@/lib/hooks/use-now'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare } from '@/lib/hooks/use-services'
import { formatDate } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function Greeting(): ReactNode {
  const region = useCare().region()
  const { preferredName } = useProfile()
  const { date, time } = toLocal(useNow(), region.zone)
  const hello =
    time < '05:00'
      ? 'Hello'
      : time < '12:00'
        ? 'Good morning'
        : time < '17:00'
          ? 'Good afternoon'
          : 'Good evening'
  return (
    <View className="gap-1">
      <Text variant="title">
        {hello}, {preferredName}
      </Text>
      <Text color="muted-foreground">{formatDate(date, region)}</Text>
    </View>
  )
}

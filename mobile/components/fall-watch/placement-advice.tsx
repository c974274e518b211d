import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function PlacementAdvice(): ReactNode {
  return (
    <Card title="Where to stand the phone">
      {ADVICE.map((line) => (
        <View key={line} className="flex-row gap-3">
          <Icon as={Check} color="success" />
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
      <Text variant="small" color="muted-foreground">
        No picture is kept or sent. I can miss a fall, so call for help if you need it.
      </Text>
    </Card>
  )
}

const ADVICE = [
  'On its charger, about waist high, with the screen facing the room.',
  'Three to five steps away, so I see all of you and the floor.',
  'In good light, with no television or mirror in the picture.',
  'Leave this screen open. I stop watching when you leave it.',
]

import { Card } from '@/components/ui/card'
import { IconLine } from '@/components/ui/icon-line'
import { Text } from '@/components/ui/text'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'

export function PlacementAdvice(): ReactNode {
  return (
    <Card title="Where to stand the phone">
      {ADVICE.map((line) => (
        <IconLine key={line} as={Check} color="success">
          <Text>{line}</Text>
        </IconLine>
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

import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { EXAMPLES, type ExampleTopic } from '@/lib/replies/app/examples'
import type { LucideIcon } from 'lucide-react-native'
import BookHeart from 'lucide-react-native/icons/book-heart'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Mic from 'lucide-react-native/icons/mic'
import Pill from 'lucide-react-native/icons/pill'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function ExampleCards(): ReactNode {
  return Object.entries(EXAMPLES).map(([topic, examples]) => (
    <Card
      key={topic}
      role="group"
      aria-label={topic}

      title={topic}
      icon={ICONS[topic as ExampleTopic]}>
      <View role="list" className="gap-3">
        {examples.map(([say, does]) => (
          <View key={say} role="listitem" className="gap-1 border-t border-border pt-3">
            <Text variant="strong">“{say}”</Text>
            <Text variant="small" color="muted-foreground">
              {does}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  ))
}

const ICONS: Record<ExampleTopic, LucideIcon> = {
  'Getting help': ShieldCheck,
  Medicines: Pill,
  'Your day': CalendarDays,
  'How you feel': HeartPulse,
  Email: Mail,
  Memory: BookHeart,
  Questions: MessageCircle,
  'Any time': Mic,
}

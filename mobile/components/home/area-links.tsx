import { cn } from '@/components/ui/cn'
import { IconTile } from '@/components/ui/icon'
import { Text, useRoomy, useTextScale } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { router } from 'expo-router'
import BookHeart from 'lucide-react-native/icons/book-heart'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Eye from 'lucide-react-native/icons/eye'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Mail from 'lucide-react-native/icons/mail'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Pill from 'lucide-react-native/icons/pill'
import Settings from 'lucide-react-native/icons/settings'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

export function AreaLinks(): ReactNode {
  const paired = useWindowDimensions().width / useTextScale() >= 350
  const roomy = useRoomy()
  return (
    <View role="navigation" aria-label="Areas" className="flex-row flex-wrap gap-3">
      <Text variant="heading" className="basis-full">
        Go to
      </Text>
      {AREAS.map(({ label, path, icon }) => (
        <Touchable
          key={path}
          className={cn(
            'grow items-center gap-3 rounded-lg border border-input bg-card',
            paired ? 'basis-2/5 px-1 py-4' : 'min-h-[72px] basis-full flex-row p-3'
          )}
          onPress={() => router.navigate(path)}>
          {roomy && <IconTile as={icon} />}
          <Text variant="button" className={cn(paired && 'text-center')}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const AREAS = [
  { label: 'Today', path: '/today', icon: ListChecks },
  { label: 'Medicines', path: '/medicines', icon: Pill },
  { label: 'Appointments', path: '/appointments', icon: CalendarDays },
  { label: 'Email', path: '/email', icon: Mail },
  { label: 'Check-ins', path: '/check-in', icon: HeartPulse },
  { label: 'Fall watch', path: '/fall-watch', icon: Eye },
  { label: 'Memory', path: '/memory', icon: BookHeart },
  { label: 'Settings', path: '/settings', icon: Settings },
  { label: 'What can I say?', path: '/phrases', icon: MessageCircle },
  { label: 'Am I protected?', path: '/protection', icon: ShieldCheck },
]

import type { Tone } from '@/components/ui/tones'
import type { AlertKind } from '@clementine/contract/alerts'
import type { LucideIcon } from 'lucide-react-native'
import BellRing from 'lucide-react-native/icons/bell-ring'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import Pill from 'lucide-react-native/icons/pill'
import Siren from 'lucide-react-native/icons/siren'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

export const kinds: Record<AlertKind, { label: string; icon: LucideIcon; tone: Tone }> = {
  help: { label: 'Call for help', icon: Siren, tone: 'danger' },
  fall: { label: 'Possible fall', icon: TriangleAlert, tone: 'danger' },
  silence: { label: 'No word', icon: MessageCircleOff, tone: 'warning' },
  missed_doses: { label: 'Doses not confirmed', icon: Pill, tone: 'warning' },
  checkin: { label: 'Check-in', icon: HeartPulse, tone: 'warning' },
  test: { label: 'Test', icon: BellRing, tone: 'neutral' },
}

import { Chip } from '@/components/ui/chip'
import type { Dose } from '@/lib/rules/medicines/schedule'
import AlarmClock from 'lucide-react-native/icons/alarm-clock'
import Bell from 'lucide-react-native/icons/bell'
import Check from 'lucide-react-native/icons/check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

export function DoseChip({ dose }: { dose: Dose }): ReactNode {
  return <Chip {...LOOKS[dose.status === 'pending' && dose.promptedAt ? 'due' : dose.status]} />
}

const LOOKS = {
  pending: { label: 'To come' },
  due: { label: 'Due now', tone: 'info', icon: Bell },
  snoozed: { label: 'Snoozed', tone: 'info', icon: AlarmClock },
  taken: { label: 'Taken', tone: 'success', icon: Check },
  skipped: { label: 'Skipped' },
  // They may well have taken it, and "missed" would invite a second dose.
  missed: { label: 'Not confirmed', tone: 'warning', icon: TriangleAlert },
} as const

import { CalendarCard } from '@/components/appointments/calendar-card'
import { CheckInCard, ThresholdsCard } from '@/components/check-ins/check-in-cards'
import { CoordinatorsCard } from '@/components/coordinators/coordinators-card'
import { ModelCard, SearchCard } from '@/components/memory/assistant-cards'
import { PrivacyCard } from '@/components/privacy/privacy-card'
import { ProfileCard } from '@/components/profile/profile-card'
import { ProtectionCard } from '@/components/protection/protection-card'
import { RecordsCard } from '@/components/records/records-card'
import { WipeCard } from '@/components/records/wipe-card'
import { AwayCard } from '@/components/safety/away-card'
import { AboutCard } from '@/components/settings/about-card'
import { AppearanceCard } from '@/components/settings/appearance-card'
import { Sections, type Section } from '@/components/settings/sections'
import { Screen } from '@/components/ui/screen'
import { ListeningCard, VoiceCard } from '@/components/voice/voice-cards'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Lock from 'lucide-react-native/icons/lock'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'

export default function SettingsScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Settings" subtitle="Each change is saved as you make it.">
      <Sections sections={SECTIONS} />
    </Screen>
  )
}

const SECTIONS: Section[] = [
  { title: 'Voice and display', icon: Volume2, cards: [AppearanceCard, VoiceCard, ListeningCard] },
  { title: 'Staying safe', icon: ShieldCheck, cards: [CoordinatorsCard, ProtectionCard, AwayCard] },
  {
    title: 'You and your day',
    icon: HeartPulse,
    cards: [CheckInCard, ThresholdsCard, ProfileCard, CalendarCard],
  },
  { title: 'Chat and search', icon: MessageCircle, cards: [ModelCard, SearchCard] },
  {
    title: 'Privacy and records',
    icon: Lock,
    cards: [PrivacyCard, RecordsCard, AboutCard, WipeCard],
  },
]

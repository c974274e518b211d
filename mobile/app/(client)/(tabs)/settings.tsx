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
import { Screen } from '@/components/ui/screen'
import { ListeningCard, VoiceCard } from '@/components/voice/voice-cards'
import type { ReactNode } from 'react'

export default function SettingsScreen(): ReactNode {
  return (
    <Screen kind="tab" title="Settings" subtitle="Each change is saved as you make it.">
      <ListeningCard />
      <VoiceCard />
      <AppearanceCard />
      <CoordinatorsCard />
      <AwayCard />
      <ProtectionCard />
      <CheckInCard />
      <ThresholdsCard />
      <ProfileCard />
      <ModelCard />
      <SearchCard />
      <CalendarCard />
      <PrivacyCard />
      <RecordsCard />
      <AboutCard />
      <WipeCard />
    </Screen>
  )
}

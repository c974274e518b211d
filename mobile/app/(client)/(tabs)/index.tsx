import { CheckInNotice } from '@/components/check-ins/check-in-notice'
import { AreaLinks } from '@/components/home/area-links'
import { Greeting } from '@/components/home/greeting'
import { MedicineNotices } from '@/components/medicines/medicine-notices'
import { NextReminder } from '@/components/medicines/next-reminder'
import { RecentExchanges } from '@/components/memory/recent-exchanges'
import { ProtectionNotices } from '@/components/protection/protection-notices'
import { SafetyNotices } from '@/components/safety/safety-notices'
import { Screen } from '@/components/ui/screen'
import { TalkPanel } from '@/components/voice/talk-panel'
import type { ReactNode } from 'react'

export default function HomeScreen(): ReactNode {
  return (
    <Screen kind="tab" hideDock>
      <Greeting />
      <SafetyNotices />
      <TalkPanel />
      <NextReminder />
      <CheckInNotice />
      <RecentExchanges />
      <MedicineNotices />
      <ProtectionNotices />
      <AreaLinks />
    </Screen>
  )
}

import { CheckInNotice } from '@/components/check-ins/check-in-notice'
import { AreaLinks } from '@/components/home/area-links'
import { Attention } from '@/components/home/attention'
import { Greeting } from '@/components/home/greeting'
import { NextReminder } from '@/components/medicines/next-reminder'
import { RecentExchanges } from '@/components/memory/recent-exchanges'
import { SafetyNotices } from '@/components/safety/safety-notices'
import { Screen } from '@/components/ui/screen'
import { TalkPanel } from '@/components/voice/talk-panel'
import type { ReactNode } from 'react'

export default function HomeScreen(): ReactNode {
  return (
    <Screen kind="tab" name="Home" hideDock>
      <Greeting />
      <SafetyNotices />
      <Attention>
        <TalkPanel />
        <NextReminder />
        <CheckInNotice />
        <RecentExchanges />
      </Attention>
      <AreaLinks />
    </Screen>
  )
}

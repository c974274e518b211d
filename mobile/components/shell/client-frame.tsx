import { DosePrompt } from '@/components/medicines/dose-prompt'
import { HelpButton } from '@/components/safety/help-button'
import { PresenceWatch } from '@/components/safety/presence-watch'
import { SafetyPrompt } from '@/components/safety/safety-prompt'
import { useTopPrompt } from '@/components/ui/prompt-stack'
import { goBack, ScreenExtras } from '@/components/ui/screen'
import { VoiceDock } from '@/components/voice/voice-dock'
import { useAwakeOnCharger } from '@/lib/hooks/use-awake-on-charger'
import { useConversation } from '@/lib/hooks/use-services'
import type { Route } from '@/lib/intents/types'
import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, type ReactNode } from 'react'
import { View } from 'react-native'

/** What every client screen has: listening, Help, and the prompts that can appear over it. */
export function ClientFrame({ children }: { children: ReactNode }): ReactNode {
  const conversation = useConversation()
  const covered = useTopPrompt() !== null
  useAwakeOnCharger()
  const watching = usePathname() === '/fall-watch'
  // Leaving Fall watch stops the camera, so there only "open" and "go back" may do it.
  const follow = useEffectEvent((screen: string, route: Route) => {
    if (!watching || route === 'app') navigate(screen)
  })
  useEffect(() => {
    conversation.start((screen, route) => follow(screen, route))
    return () => conversation.stop()
  }, [conversation])

  return (
    <PresenceWatch>
      <View className="flex-1" aria-hidden={covered} {...{ inert: covered }}>
        <ScreenExtras value={extras}>{children}</ScreenExtras>
      </View>
      <DosePrompt />
      <SafetyPrompt />
    </PresenceWatch>
  )
}

const extras = { action: <HelpButton />, dock: <VoiceDock /> }
const TABS = ['/', '/today', '/settings']

function navigate(screen: string): void {
  if (screen === 'back') goBack()
  // Navigating to a tab from above would stack a second set of tabs.
  else if (TABS.includes(screen) && router.canDismiss()) router.dismissTo(screen)
  else router.navigate(screen)
}

import { attempt } from '@/components/ui/failure'
import { readRegimen } from '@/lib/care/medicines/regimen'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { promptedRound } from '@/lib/rules/medicines/rounds'
import type { NotificationKind } from '@/lib/rules/notifications/types'
import { router } from 'expo-router'
import { useEffect } from 'react'

/** Opens what a tapped notification was about. An alarm's prompt is on screen already. */
export function useNotificationTaps(showDosePrompt: () => void): void {
  const care = useCare()
  const conversation = useConversation()
  useEffect(() => {
    async function open(kind: NotificationKind): Promise<void> {
      const round = promptedRound(await readRegimen(care), care.now())
      if (kind === 'appointment') router.navigate('/appointments')
      if (kind === 'check-in') router.navigate('/check-in')
      if (kind !== 'dose') return
      if (round) return showDosePrompt()
      conversation.announce({
        key: 'old-dose-notification',
        rank: 'other',
        route: 'medicine',
        say: 'That reminder has passed. Here is where your medicines stand.',
        screen: '/today',
      })
    }
    return care.adapters.scheduler.onTap((kind) => void attempt(() => open(kind)))
  }, [care, conversation, showDosePrompt])
}

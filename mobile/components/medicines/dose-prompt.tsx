import { HelpButton } from '@/components/safety/help-button'
import { Button } from '@/components/ui/button'
import { Prompt } from '@/components/ui/prompt'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { promptedRound } from '@/lib/rules/medicines/rounds'
import X from 'lucide-react-native/icons/x'
import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { RoundQuestion } from './round-question'
import { useNotificationTaps } from './use-notification-taps'
import { TAP_OUTCOME_KEY } from './use-say'

export function DosePrompt(): ReactNode {
  const care = useCare()
  const conversation = useConversation()
  const regimen = useRegimen().data
  const [putAside, setPutAside] = useState('')
  useNotificationTaps(useCallback(() => setPutAside(''), []))

  const round = regimen && promptedRound(regimen, care.now())
  // Left queued behind the prompt, "Undone" could be said after the dose is answered again.
  useEffect(() => {
    if (round?.key) conversation.withdraw(TAP_OUTCOME_KEY)
  }, [conversation, round?.key])
  if (!round || round.key === putAside) return null

  function leaveUntilNextReminder(key: string): void {
    conversation.withdraw(key)
    setPutAside(key)
  }

  return (
    <Prompt rank="dose" label="Time for your medicine">
      <View className="flex-row items-center justify-between gap-2">
        <Button
          variant="ghost"
          size="bar"
          icon={X}
          label="Not now"
          className="-ml-3"
          onPress={() => leaveUntilNextReminder(round.key)}
        />
        <HelpButton />
      </View>
      <RoundQuestion key={round.at.getTime()} round={round} />
    </Prompt>
  )
}

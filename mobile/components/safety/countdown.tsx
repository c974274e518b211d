import { Button } from '@/components/ui/button'
import { Text, useRoomy } from '@/components/ui/text'
import { PromptVoice } from '@/components/voice/prompt-voice'
import { askForHelp } from '@/lib/care/alerts/help'
import type { Standing } from '@/lib/care/alerts/standing'
import { useNow } from '@/lib/hooks/use-now'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { replyToCancel } from '@/lib/replies/help/countdown'
import { ARE_YOU_OK_MS, CANCEL_HELP_MS, isAskedFor } from '@/lib/rules/alerts/incident'
import { describeCountdown } from '@/lib/rules/alerts/wording'
import { formatCount } from '@/lib/rules/format'
import { SECOND } from '@/lib/rules/local-time'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { EmergencyCall } from './call-buttons'

export function Countdown({ title, standing }: { title: string; standing: Standing }): ReactNode {
  const care = useCare()
  const conversation = useConversation()
  const { incident, coordinators } = standing
  const asked = isAskedFor(incident)
  // There is no time to scroll, so large text comes after the answers.
  const roomy = useRoomy()
  const plan = <Text className="text-center">{describeCountdown(incident, coordinators)}</Text>

  async function cancel(): Promise<void> {
    const reply = await replyToCancel(care, incident.id)
    conversation.announce({ ...reply, key: `cancel:${incident.id}`, rank: 'safety', route: 'help' })
  }

  return (
    <>
      <View className="items-center gap-3">
        <Text role="heading" aria-level={1} variant="display" className="text-center">
          {title}
        </Text>
        <SecondsLeft until={incident.dueAt} longestMs={asked ? CANCEL_HELP_MS : ARE_YOU_OK_MS} />
        {roomy && plan}
      </View>
      <Button
        variant={asked ? 'outline' : 'success'}
        size="huge"
        label={asked ? 'Cancel' : "I'm OK"}
        onPress={cancel}
      />
      <Button
        variant="destructive"
        size="answer"
        label={asked ? 'Get help now' : 'I need help'}
        className="mt-3"
        onPress={() => askForHelp(care)}
      />
      {!roomy && plan}
      <EmergencyCall />
      <PromptVoice />
    </>
  )
}

function SecondsLeft({ until, longestMs }: { until: Date; longestMs: number }): ReactNode {
  const leftMs = Math.max(0, Math.min(longestMs, +until - +useNow(250)))
  const seconds = Math.ceil(leftMs / SECOND)
  return (
    <View
      accessible
      role="timer"
      aria-label={`${formatCount(seconds, 'second')} left`}
      className="size-36 items-center justify-center rounded-full border-4 border-destructive bg-card">
      <Text variant="countdown" color="destructive">
        {seconds}
      </Text>
    </View>
  )
}

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconLine } from '@/components/ui/icon-line'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import type { Care } from '@/lib/care/context'
import { markRead } from '@/lib/care/mail/inbox'
import { useMailState, useMailVoice } from '@/lib/hooks/use-mail'
import { startReply } from '@/lib/replies/email/drafting'
import { readNext, readOut, readRest } from '@/lib/replies/email/reading'
import type { Reply } from '@/lib/replies/types'
import type { MailMessage } from '@clementine/contract/mail'
import Paperclip from 'lucide-react-native/icons/paperclip'
import ReplyIcon from 'lucide-react-native/icons/reply'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function OpenMessage({ message }: { message: MailMessage }): ReactNode {
  const { say } = useMailVoice()
  const isRead = useMailState().read.includes(message.id)
  const { warning, body, attached, rest } = message.reading

  async function putAway(care: Care): Promise<Reply> {
    await markRead(care, message.id)
    return { say: 'Marked as read.', screen: 'back' }
  }

  return (
    <Screen
      title={message.sender}
      subtitle={message.senderAddress === message.sender ? undefined : message.senderAddress}
      footer={
        <View className="flex-row flex-wrap gap-3">
          {message.replyTo && (
            <Button
              className="grow"
              icon={ReplyIcon}
              label="Reply"
              onPress={() => say((care) => startReply(care, message))}
            />
          )}
          <Button
            className="grow"
            variant="outline"
            icon={SkipForward}
            label="Next"
            onPress={() => say(readNext)}
          />
        </View>
      }>
      {warning ? <Banner tone="warning" title="Take care with this one" detail={warning} /> : null}
      <Card title={message.subject || 'No subject'}>
        <Text selectable>{body}</Text>
        {attached ? (
          <IconLine as={Paperclip} color="muted-foreground" className="border-t border-border pt-4">
            <Text variant="small">{attached}</Text>
          </IconLine>
        ) : null}
      </Card>
      <Button
        variant="outline"
        icon={Volume2}
        label="Read again"
        onPress={() => say((care) => readOut(care, message))}
      />
      {!isRead && <Button variant="outline" label="Mark as read" onPress={() => say(putAway)} />}
      {rest ? (
        <Card title="The rest">
          <Button
            variant="outline"
            icon={Volume2}
            label="Read the rest"
            onPress={() => say((care) => readRest(care, message))}
          />
          <Text selectable color="muted-foreground">
            {rest}
          </Text>
        </Card>
      ) : null}
    </Screen>
  )
}

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import type { CheckIn } from '@/db/schema/check-ins'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { askScores } from '@/lib/replies/checkin/questions'
import { describeScores } from '@/lib/rules/check-in'
import BellRing from 'lucide-react-native/icons/bell-ring'
import Check from 'lucide-react-native/icons/check'
import Mic from 'lucide-react-native/icons/mic'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { CheckInForm } from './check-in-form'

export function TodaysCheckIn({ checkIn }: { checkIn?: CheckIn }): ReactNode {
  const care = useCare()
  const conversation = useConversation()
  const [editing, setEditing] = useState(false)
  if (!checkIn || editing) {
    return (
      <>
        <Button
          variant="outline"
          icon={Mic}
          label="Ask me aloud"
          onPress={() =>
            conversation.announce({
              ...askScores(care, {}),
              key: 'check-in asked for',
              rank: 'checkin',
              route: 'checkin',
            })
          }
        />
        <CheckInForm earlier={checkIn} onSaved={() => setEditing(false)} />
      </>
    )
  }
  return (
    <Card title="Done for today" icon={Check}>
      <Text variant="strong">{describeScores(checkIn)}</Text>
      {checkIn.note ? <Text>{checkIn.note}</Text> : null}
      {checkIn.alerted && (
        <View className="items-start">
          <Chip tone="warning" icon={BellRing} label="An alert was raised" />
        </View>
      )}
      <Button variant="outline" label="Change my answers" onPress={() => setEditing(true)} />
    </Card>
  )
}

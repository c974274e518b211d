import { StandingBanner } from '@/components/safety/standing-banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import type { Coordinator } from '@/db/schema/alerts'
import { sendTestAlert } from '@/lib/care/alerts/coordinators'
import { useCare } from '@/lib/hooks/use-services'
import { useStandings } from '@/lib/hooks/use-standings'
import { formatPhone } from '@/lib/rules/alerts/phone-number'
import { formatList } from '@/lib/rules/format'
import { takesAlert } from '@clementine/contract/coordinators'
import { router } from 'expo-router'
import User from 'lucide-react-native/icons/user'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CaregiverLink } from './caregiver-link'

export function CoordinatorCard({ coordinator }: { coordinator: Coordinator }): ReactNode {
  const care = useCare()
  const { id, name, phone } = coordinator
  const topics = TOPICS.filter(([kind]) => takesAlert(coordinator, kind)).map(([, words]) => words)
  const test = useStandings().find(
    ({ incident: { details } }) => details.kind === 'test' && details.coordinatorId === id
  )
  return (
    <Card role="group" aria-label={name} title={name} icon={User}>
      <View className="gap-1">
        <Text variant="strong">{formatPhone(phone, care.region().country)}</Text>
        <Text variant="small" color="muted-foreground">
          Told about {formatList(topics)}.
        </Text>
      </View>
      <Button
        variant="outline"
        label="Change or remove"
        onPress={() => router.navigate(`/coordinators/${id}`)}
      />
      <Button
        variant="outline"
        label="Send a test alert"
        disabled={test?.incident.stage === 'queued'}
        onPress={() => sendTestAlert(care, id)}
      />
      {test && <StandingBanner standing={test} />}
      <CaregiverLink coordinator={coordinator} />
    </Card>
  )
}

const TOPICS = [
  ['help', 'calls for help'],
  ['fall', 'falls'],
  ['checkin', 'check-ins'],
  ['missed_doses', 'missed doses'],
  ['silence', 'silence'],
] as const

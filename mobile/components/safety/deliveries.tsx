import { Chip } from '@/components/ui/chip'
import { ListGroup, ListRow } from '@/components/ui/list'
import type { Tone } from '@/components/ui/tones'
import type { Alert, Coordinator } from '@/db/schema/alerts'
import type { DeliveryStatus } from '@clementine/contract/alerts'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

type DeliveriesProps = { alerts: Alert[]; coordinators: Coordinator[]; seenBy: string | null }

/** The state of each coordinator's text and push. */
export function Deliveries({ alerts, coordinators, seenBy }: DeliveriesProps): ReactNode {
  const rows = coordinators.flatMap(({ id, name }) =>
    alerts.filter(({ coordinatorId }) => coordinatorId === id).map((alert) => ({ ...alert, name }))
  )
  if (rows.length === 0) return null
  return (
    <ListGroup>
      {rows.map(({ id, name, sms, push }) => (
        <ListRow key={id} title={name}>
          <View className="max-w-full flex-row flex-wrap gap-2">
            {name === seenBy && <Chip tone="success" icon={Check} label="Has seen it" />}
            <Chip tone={STATES[sms].tone} label={`Text ${STATES[sms].words}`} />
            {push && <Chip tone={STATES[push].tone} label={`Notification ${STATES[push].words}`} />}
          </View>
        </ListRow>
      ))}
    </ListGroup>
  )
}

const STATES: Record<DeliveryStatus, { words: string; tone: Tone }> = {
  queued: { words: 'waiting to go', tone: 'neutral' },
  retrying: { words: 'being tried again', tone: 'warning' },
  sent: { words: 'sent', tone: 'success' },
  failed: { words: 'not sent', tone: 'danger' },
}

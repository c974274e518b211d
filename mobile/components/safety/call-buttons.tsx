import { Banner } from '@/components/ui/banner'
import { Button, type ButtonProps } from '@/components/ui/button'
import type { Coordinator, Incident } from '@/db/schema/alerts'
import { useProfile } from '@/lib/hooks/use-profile'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { stopAlarm } from '@/lib/care/alerts/help'
import { emergencyNumber, formatPhone } from '@/lib/rules/alerts/phone-number'
import { ownText } from '@/lib/rules/alerts/wording'
import { formatClock, formatList } from '@/lib/rules/format'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Phone from 'lucide-react-native/icons/phone'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { NotMonitored } from './not-monitored'

export function CoordinatorCall({ coordinator }: { coordinator: Coordinator }): ReactNode {
  return <CallButton label={`Call ${coordinator.name}`} number={coordinator.phone} />
}

export function EmergencyCall(): ReactNode {
  const number = emergencyNumber(useCare().region().country)
  return (
    <View className="gap-2">
      <CallButton variant="caution" label={`Call ${number}`} number={number} />
      <NotMonitored />
    </View>
  )
}

/** The mobile network may work where the internet does not. */
export function OwnText({
  incident,
  coordinators,
}: {
  incident: Incident
  coordinators: Coordinator[]
}): ReactNode {
  const care = useCare()
  const numbers = coordinators.map(({ phone }) => phone)
  const body = ownText(
    incident.kind,
    useProfile().preferredName,
    formatClock(incident.happenedAt, care.region())
  )
  return (
    <HandOver
      variant="outline"
      icon={MessageSquare}
      label="Text from this phone"
      numbers={numbers}
      open={() => care.adapters.telephone.text(numbers, body)}
    />
  )
}

type Look = Pick<ButtonProps, 'label' | 'variant' | 'icon'>

function CallButton({ number, ...look }: Look & { number: string }): ReactNode {
  const care = useCare()
  const conversation = useConversation()
  async function call(): Promise<void> {
    await care.adapters.telephone.call(number)
    conversation.hush()
    await stopAlarm(care)
  }
  return <HandOver icon={Phone} numbers={[number]} open={call} {...look} />
}

function HandOver({
  numbers,
  open,
  ...look
}: Look & { numbers: string[]; open(): Promise<void> }): ReactNode {
  const { country } = useCare().region()
  const [failed, setFailed] = useState(false)
  return (
    <>
      <Button
        {...look}
        onPress={() =>
          open().then(
            () => setFailed(false),
            () => setFailed(true)
          )
        }
      />
      {failed && (
        <Banner
          tone="danger"
          title="That didn't work on this device"
          detail={`Please use a phone: ${formatList(
            numbers.map((number) => formatPhone(number, country)),
            'or'
          )}`}
        />
      )}
    </>
  )
}

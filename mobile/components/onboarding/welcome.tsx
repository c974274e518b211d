import { Mark } from '@/components/brand/mark'
import { RestoreButton } from '@/components/records/restore-button'
import { WipeNotice } from '@/components/records/wipe-notice'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconLine } from '@/components/ui/icon-line'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { goToSetupStep } from '@/lib/care/setup'
import { useCare } from '@/lib/hooks/use-services'
import { router } from 'expo-router'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function Welcome(): ReactNode {
  const care = useCare()
  return (
    <Screen
      kind="root"
      name="Welcome"
      footer={
        <>
          <Button label="Start setup" onPress={() => goToSetupStep(care, 1)} />
          <Button
            variant="outline"
            label="Caregiver sign-in"
            onPress={() => router.push('/caregiver')}
          />
        </>
      }>
      <WipeNotice />
      <View className="items-center gap-3 py-2">
        <Mark size={104} />
        <Text variant="title" className="text-center">
          {'A kind voice\nfor every day.'}
        </Text>
        <Text color="muted-foreground" className="text-center">
          I remind you of medicines and appointments, ask how you are, and tell someone you trust
          when something is wrong.
        </Text>
      </View>
      <Card title="Stays on this device">
        <Point stays>Your voice, and all the camera sees</Point>
        <Point stays>Your records of medicines, appointments and notes</Point>
      </Card>
      <Card title="Leaves only when needed">
        <Point>Short alerts to the people you choose, and check-in scores if you agree</Point>
        <Point>The words of a chat or search, with what I remember, to get an answer</Point>
        <Point>Email you read or send, and medicine names you look up</Point>
      </Card>
      <Text variant="small" color="muted-foreground">
        Clementine is not a monitored emergency service. In an emergency, call your local emergency
        number.
      </Text>
      <RestoreButton />
    </Screen>
  )
}

function Point({ stays, children }: { stays?: boolean; children: string }): ReactNode {
  return (
    <IconLine as={stays ? Check : ArrowUpRight} color={stays ? 'success' : 'primary'}>
      <Text>{children}</Text>
    </IconLine>
  )
}

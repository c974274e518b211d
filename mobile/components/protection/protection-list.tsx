import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { cn } from '@/components/ui/cn'
import { ListGroup } from '@/components/ui/list'
import { Loaded } from '@/components/ui/loaded'
import { StatusHeading } from '@/components/ui/status-heading'
import { Text, useRoomy } from '@/components/ui/text'
import { tones } from '@/components/ui/tones'
import type { Finding } from '@/lib/care/protection'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { formatCount } from '@/lib/rules/format'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { FixButton } from './fix-button'
import { safeguards } from './safeguards'
import { useCheckNow, useFindings } from './use-protection'

export function ProtectionList(): ReactNode {
  const { speaker } = useCare().adapters
  const conversation = useConversation()
  const query = useFindings()
  const checkNow = useCheckNow()
  useEffect(() => void checkNow(), [checkNow])
  const failures = query.data?.filter(({ fix }) => fix).length

  async function testSound(): Promise<void> {
    await speaker.play('chime')
    const say =
      "If you can't hear this from across the room, turn the volume up and silent mode off."
    conversation.announce({ key: 'sound test', rank: 'other', route: 'app', say })
  }

  return (
    <Loaded query={query}>
      {(findings) => (
        <>
          <Banner
            tone={failures ? 'warning' : 'success'}
            title={
              failures
                ? `${formatCount(failures, 'thing needs', 'things need')} attention`
                : 'I found nothing wrong'
            }>
            <Button label="Check now" onPress={checkNow} />
          </Banner>
          <ListGroup>
            {findings.map((finding) => (
              <FindingRow key={finding.safeguard} {...finding} />
            ))}
          </ListGroup>
          <Button variant="outline" icon={Volume2} label="Test the sound" onPress={testSound} />
        </>
      )}
    </Loaded>
  )
}

function FindingRow({ safeguard, found, fix }: Finding): ReactNode {
  const tone = fix ? 'warning' : 'success'
  return (
    <View className={cn('gap-3', useRoomy() ? 'p-4' : 'p-3')}>
      <StatusHeading {...safeguards[safeguard]}>
        <Chip
          tone={tone}
          icon={fix ? undefined : tones.success.icon}
          label={fix ? 'Not OK' : 'OK'}
        />
      </StatusHeading>
      <Text variant="small" color="muted-foreground">
        {found}
      </Text>
      {fix ? (
        <>
          <Text variant="label" color="warning">
            {fix}
          </Text>
          <FixButton safeguard={safeguard} />
        </>
      ) : null}
    </View>
  )
}

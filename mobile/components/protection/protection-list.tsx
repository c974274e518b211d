import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Loaded } from '@/components/ui/loaded'
import { Text } from '@/components/ui/text'
import { tones } from '@/components/ui/tones'
import { useCare, useConversation } from '@/lib/hooks/use-services'
import { capitalise, formatCount } from '@/lib/rules/format'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, type ReactNode } from 'react'
import { FixButton } from './fix-button'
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
            {findings.map(({ safeguard, found, fix }) => (
              <ListRow
                key={safeguard}
                title={safeguard === 'server' ? 'Connection' : capitalise(safeguard)}
                detail={found}
                trailing={
                  fix ? undefined : <Chip tone="success" icon={tones.success.icon} label="OK" />
                }>
                {fix ? (
                  <>
                    <Text variant="label" color="warning">
                      {fix}
                    </Text>
                    <FixButton safeguard={safeguard} />
                  </>
                ) : null}
              </ListRow>
            ))}
          </ListGroup>
          <Button variant="outline" icon={Volume2} label="Test the sound" onPress={testSound} />
        </>
      )}
    </Loaded>
  )
}

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useRuntime, useSetting } from '@/lib/hooks/use-runtime'
import { useConversation } from '@/lib/hooks/use-services'
import Volume2 from 'lucide-react-native/icons/volume-2'
import { useEffect, useRef, useState, type ReactNode } from 'react'

export function VoiceSample({ rate }: { rate: number }): ReactNode {
  const { speaker } = useRuntime().adapters
  const conversation = useConversation()
  const voice = useSetting('voice')
  const playing = useRef<AbortController>(null)
  const [shown, setShown] = useState('')
  useEffect(() => () => playing.current?.abort(), [])

  function play(): void {
    conversation.hush()
    playing.current?.abort()
    playing.current = new AbortController()
    setShown(`“${SAMPLE}”`)
    speaker
      .say(SAMPLE, { rate, voice }, playing.current.signal)
      .catch(() => setShown('I can’t speak on this device, so I will show my words instead.'))
  }

  return (
    <>
      <Button
        variant="outline"
        size="small"
        icon={Volume2}
        label="Hear how I sound"
        onPress={play}
      />
      {shown ? (
        <Text variant="small" color="muted-foreground" className="text-center">
          {shown}
        </Text>
      ) : null}
    </>
  )
}

const SAMPLE = 'This is how I sound when I read things out to you.'

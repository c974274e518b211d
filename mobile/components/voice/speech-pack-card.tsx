import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useCare } from '@/lib/hooks/use-services'
import { useQuery } from '@tanstack/react-query'
import Download from 'lucide-react-native/icons/download'
import { useState, type ReactNode } from 'react'

/** Shown while an Android phone lacks the model that recognises speech offline. */
export function SpeechPackCard(): ReactNode {
  const { prepare, downloadModel } = useCare().adapters.recogniser
  const { data: trouble } = useQuery({
    queryKey: ['speech-pack'],
    queryFn: prepare,
    enabled: downloadModel !== null,
    refetchInterval: ({ state }) => state.data === 'no-model' && 3000,
  })
  if (trouble !== 'no-model') return null
  return (
    <Banner
      icon={Download}
      title="English speech pack"
      detail="With it, your voice can stay on this phone. Until it is here, you type instead.">
      <DownloadSpeechPack />
    </Banner>
  )
}

export function DownloadSpeechPack(): ReactNode {
  const { downloadModel } = useCare().adapters.recogniser
  const [downloading, setDownloading] = useState(false)

  async function download(): Promise<void> {
    setDownloading(true)
    await downloadModel?.().finally(() => setDownloading(false))
  }

  return (
    <Button
      variant="outline"
      size="small"
      label={downloading ? 'Downloading…' : 'Download the speech pack'}
      onPress={download}
    />
  )
}

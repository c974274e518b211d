import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { exportRecords } from '@/lib/care/records/transfer'
import { useCare } from '@/lib/hooks/use-services'
import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import Download from 'lucide-react-native/icons/download'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { useState, type ReactNode } from 'react'
import { useProgress } from './use-progress'

export function RecordsCard(): ReactNode {
  const care = useCare()
  const [percent, track] = useProgress()
  const [made, setMade] = useState<string | null>(null)

  async function makeExport(): Promise<void> {
    const file = await track((onProgress) => exportRecords(care, onProgress))
    await care.adapters.files.share(file)
    setMade(file.name)
  }

  return (
    <Card
      title="Your records"
      icon={Archive}
      description="An export moves your records to a new phone. Anyone who has the file can read it, so keep it safe.">
      <Button
        variant="outline"
        icon={Stethoscope}
        label="Summary for the doctor"
        onPress={() => router.push('/summary')}
      />
      <Button variant="outline" icon={Download} label="Export my data" onPress={makeExport} />
      {percent !== null && <ProgressBar label="Exporting" percent={percent} />}
      {made && percent === null ? (
        <Text role="status" variant="small">
          Your export is called {made}.
        </Text>
      ) : null}
    </Card>
  )
}

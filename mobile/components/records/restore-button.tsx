import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { restoreRecords } from '@/lib/care/records/transfer'
import { useCare } from '@/lib/hooks/use-services'
import { ExportRefused } from '@/lib/rules/records/export-format'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { useState, type ReactNode } from 'react'
import { useProgress } from './use-progress'

export function RestoreButton(): ReactNode {
  const care = useCare()
  const [percent, track] = useProgress()
  const [refusal, setRefusal] = useState<string | null>(null)

  async function restore(): Promise<void> {
    const file = await care.adapters.files.choose()
    if (!file) return
    setRefusal(null)
    try {
      await track((onProgress) => restoreRecords(care, file, onProgress))
    } catch (error) {
      if (!(error instanceof ExportRefused)) throw error
      setRefusal(error.message)
    } finally {
      care.adapters.files.tidy()
    }
  }

  if (percent !== null) return <ProgressBar label="Restoring" percent={percent} />
  return (
    <>
      {refusal ? <Banner tone="danger" title="Nothing was restored" detail={refusal} /> : null}
      <Button
        variant="outline"
        icon={ArchiveRestore}
        label="Restore from an export"
        onPress={restore}
      />
    </>
  )
}

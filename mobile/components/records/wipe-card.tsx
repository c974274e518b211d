import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { wipeDevice, wipeWouldWait } from '@/lib/care/records/wipe'
import { useRuntime } from '@/lib/hooks/use-runtime'
import { useCare } from '@/lib/hooks/use-services'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'

export function WipeCard(): ReactNode {
  const care = useCare()
  const runtime = useRuntime()
  const [asking, setAsking] = useState<{ offline: boolean } | null>(null)
  return (
    <Card
      title="Start again"
      icon={Trash}
      description="Removes all that Clementine holds about you, here and on our server.">
      <Button
        variant="caution"
        label="Delete everything"
        onPress={async () => setAsking({ offline: await wipeWouldWait(care) })}
      />
      <Dialog
        open={asking !== null}
        title="Delete everything?"
        detail="Reminders, check-ins and alerts will stop. Your records, calendar copies and email connection will be removed. Your coordinators will be told that monitoring has ended. This cannot be undone."
        closeLabel="Keep everything"
        onClose={() => setAsking(null)}
        confirm={{
          label: 'Yes, delete everything',
          destructive: true,
          onPress: () => runtime.restartAround(() => wipeDevice(care)),
        }}>
        {asking?.offline && (
          <Banner
            tone="warning"
            title="This device is offline"
            detail="Your coordinators may still get an alert until it reconnects with Clementine open."
          />
        )}
      </Dialog>
    </Card>
  )
}

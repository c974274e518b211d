import { SummaryView } from '@/components/records/summary-view'
import { Button } from '@/components/ui/button'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { entities } from '@/db/archive'
import { readSummary } from '@/lib/care/records/summary'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { summaryPage } from '@/lib/rules/records/summary-page'
import Printer from 'lucide-react-native/icons/printer'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export default function SummaryScreen(): ReactNode {
  const { files } = useCare().adapters
  const { Medicine, DoseEvent, CheckIn, FallEvent } = entities
  const query = useRecords(['summary'], [Medicine, DoseEvent, CheckIn, FallEvent], readSummary)
  const summary = query.data
  return (
    <Screen
      title="Summary for the doctor"
      footer={
        summary && (
          <View className="flex-row flex-wrap gap-3">
            <Button
              className="grow"
              icon={Printer}
              label="Print"
              onPress={() => files.printPage(summaryPage(summary))}
            />
            <Button
              className="grow"
              variant="outline"
              icon={Share}
              label="Share"
              onPress={() =>
                files.sharePage(`summary-${summary.period.today}`, summaryPage(summary))
              }
            />
          </View>
        )
      }>
      <Loaded query={query}>{(loaded) => <SummaryView {...loaded} />}</Loaded>
    </Screen>
  )
}

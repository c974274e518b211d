import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Loaded } from '@/components/ui/loaded'
import { Text } from '@/components/ui/text'
import { sentLog } from '@/db/schema/core'
import { SENT_LOG_DAYS, sentOn } from '@/lib/care/sent-log'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { timesInWords } from '@/lib/replies/sent-today'
import { disclosures } from '@/lib/rules/disclosure'
import { capitalise, formatClock, formatDay } from '@/lib/rules/format'
import { addDays, toLocal } from '@/lib/rules/local-time'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

export function SentLog(): ReactNode {
  const now = useNow()
  const region = useCare().region()
  const [daysAgo, setDaysAgo] = useState(0)
  const date = addDays(toLocal(now, region.zone).date, -daysAgo)
  const query = useRecords(['sent', date], [sentLog], (care) => sentOn(care, date))
  return (
    <>
      <View className="flex-row items-center gap-3">
        <IconButton
          repeatable
          label="The day before"
          icon={ChevronLeft}
          disabled={daysAgo >= SENT_LOG_DAYS - 1}
          onPress={() => setDaysAgo(daysAgo + 1)}
        />
        <Text variant="strong" aria-live="polite" className="flex-1 text-center">
          {capitalise(formatDay(date, now, region))}
        </Text>
        <IconButton
          repeatable
          label="The day after"
          icon={ChevronRight}
          disabled={daysAgo === 0}
          onPress={() => setDaysAgo(daysAgo - 1)}
        />
      </View>
      <Loaded query={query}>
        {(sent) =>
          sent.length === 0 ? (
            <EmptyState title="Nothing was sent" detail="Nothing left this device on this day." />
          ) : (
            <ListGroup>
              {sent.map(({ kind, times, lastAt }) => (
                <ListRow
                  key={kind}
                  title={disclosures[kind].title}
                  detail={`To ${disclosures[kind].to}.`}>
                  <Text variant="small">
                    {capitalise(timesInWords(times))}, {times > 1 ? 'last at' : 'at'}{' '}
                    {formatClock(lastAt, region)}
                  </Text>
                </ListRow>
              ))}
            </ListGroup>
          )
        }
      </Loaded>
    </>
  )
}

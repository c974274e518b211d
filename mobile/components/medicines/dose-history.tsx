import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Loaded } from '@/components/ui/loaded'
import { listDoseHistory } from '@/db/dose-events'
import { doseEvents } from '@/db/schema/medicines'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise, formatDay, formatTime } from '@/lib/rules/format'
import { describeRecord } from '@/lib/rules/medicines/wording'
import { useState, type ReactNode } from 'react'
import { DoseChip } from './dose-chip'

export function DoseHistory({ medicineId }: { medicineId: string }): ReactNode {
  const now = useNow()
  const region = useCare().region()
  const [shown, setShown] = useState(PAGE)
  const query = useRecords(['dose-history', medicineId, shown], [doseEvents], ({ db }) =>
    listDoseHistory(db, medicineId, shown + 1)
  )
  if (query.data?.length === 0)
    return <Card title="History" description="Each dose will be listed here, once it has passed." />
  return (
    <Loaded query={query}>
      {(doses) => (
        <>
          <ListGroup title="History">
            {doses.slice(0, shown).map((dose) => (
              <ListRow
                key={dose.id}
                title={`${capitalise(formatDay(dose.date, now, region))}, ${formatTime(dose.time, region)}`}
                detail={describeRecord(dose, region)}>
                <DoseChip dose={dose} />
              </ListRow>
            ))}
          </ListGroup>
          {doses.length > shown && (
            <Button
              variant="outline"
              label="Show earlier doses"
              onPress={() => setShown(shown * 2)}
            />
          )}
        </>
      )}
    </Loaded>
  )
}

const PAGE = 14

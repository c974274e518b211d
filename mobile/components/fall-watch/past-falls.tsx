import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Loaded } from '@/components/ui/loaded'
import { tones } from '@/components/ui/tones'
import { listFallEvents } from '@/db/fall-events'
import { fallEvents } from '@/db/schema/alerts'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise, formatMoment } from '@/lib/rules/format'
import { useState, type ReactNode } from 'react'

export function PastFalls(): ReactNode {
  const query = useRecords(['past-falls'], [fallEvents], ({ db }) => listFallEvents(db))
  const [shown, setShown] = useState(PAGE)
  const now = useNow()
  const region = useCare().region()
  return (
    <Loaded query={query}>
      {(events) => (
        <>
          <ListGroup title="Past events">
            {events.length === 0 && (
              <ListRow title="None so far" detail="Each possible fall will be listed here." />
            )}
            {events.slice(0, shown).map(({ id, detectedAt, outcome }) => {
              const { label, tone } = OUTCOMES[outcome ?? 'open']
              return (
                <ListRow key={id} title={capitalise(formatMoment(detectedAt, now, region))}>
                  <Chip label={label} tone={tone} icon={tones[tone].icon} />
                </ListRow>
              )
            })}
          </ListGroup>
          {events.length > shown && (
            <Button variant="outline" label="Show earlier" onPress={() => setShown(shown + PAGE)} />
          )}
        </>
      )}
    </Loaded>
  )
}

const PAGE = 10

const OUTCOMES = {
  open: { label: 'Alert not sent yet', tone: 'warning' },
  cancelled: { label: 'Cancelled: you were OK', tone: 'success' },
  alerted: { label: 'Alert sent', tone: 'info' },
  alert_failed: { label: 'Alert failed', tone: 'danger' },
} as const

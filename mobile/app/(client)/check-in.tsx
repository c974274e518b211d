import { TodaysCheckIn } from '@/components/check-ins/todays-check-in'
import { TrendCharts } from '@/components/check-ins/trend-charts'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { useCheckIns } from '@/lib/hooks/use-check-ins'
import { useNow } from '@/lib/hooks/use-now'
import { useCare } from '@/lib/hooks/use-services'
import { capitalise, formatDay } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import type { ReactNode } from 'react'

export default function CheckInScreen(): ReactNode {
  const now = useNow()
  const region = useCare().region()
  const today = toLocal(now, region.zone).date
  const query = useCheckIns(today)
  const noted = query.data?.filter(({ note, date }) => note && date !== today).reverse() ?? []
  const todays = query.data?.find(({ date }) => date === today)
  return (
    <Screen title="Check-in" scrollKey={todays?.id}>
      <Loaded query={query}>
        {(recent) => (
          <>
            <TodaysCheckIn checkIn={todays} />
            {recent.length > 0 && <TrendCharts points={recent} today={today} region={region} />}
            {noted.length > 0 && (
              <ListGroup title="Earlier notes">
                {noted.map(({ id, date, note }) => (
                  <ListRow
                    key={id}
                    title={capitalise(formatDay(date, now, region))}
                    detail={note ?? ''}
                  />
                ))}
              </ListGroup>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}

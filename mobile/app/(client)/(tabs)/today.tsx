import { DayPlan } from '@/components/today/day-plan'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { appointments } from '@/db/schema/core'
import { appointmentsOn } from '@/lib/care/appointments-on'
import { useNow } from '@/lib/hooks/use-now'
import { useRecords } from '@/lib/hooks/use-records'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { useCare } from '@/lib/hooks/use-services'
import { formatDate } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import type { ReactNode } from 'react'

export default function TodayScreen(): ReactNode {
  const now = useNow()
  const region = useCare().region()
  const { date } = toLocal(now, region.zone)
  const medicines = useRegimen()
  const booked = useRecords(['appointments-on', date], [appointments], (care) =>
    appointmentsOn(care, date)
  )
  return (
    <Screen kind="tab" title="Today" subtitle={formatDate(date, region)}>
      <Loaded query={medicines}>
        {(regimen) => (
          <Loaded query={booked}>
            {(visits) => <DayPlan regimen={regimen} appointments={visits} now={now} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  )
}

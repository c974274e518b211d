import { TrendCharts } from '@/components/check-ins/trend-charts'
import { ListGroup, ListRow } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import { useCare } from '@/lib/hooks/use-services'
import { SUMMARY_CAVEAT, type Summary } from '@/lib/rules/records/summary-page'
import type { ReactNode } from 'react'

export function SummaryView({
  person,
  covers,
  period,
  points,
  medicines,
  falls,
}: Summary): ReactNode {
  const region = useCare().region()
  return (
    <>
      <Text color="muted-foreground">
        {person}. {covers}.
      </Text>
      <ListGroup title="Medicines taken">
        {medicines.length === 0 && <ListRow title="None recorded" />}
        {medicines.map(({ name, dose, schedule, taken }, at) => (
          <ListRow
            key={at}
            title={`${name}, ${dose}`}
            detail={schedule}
            trailing={<Text variant="strong">{taken}</Text>}
          />
        ))}
      </ListGroup>
      <TrendCharts points={points} today={period.today} region={region} onlyDays={period.days} />
      <ListGroup title="Possible falls">
        {falls.length === 0 && <ListRow title="None seen" />}
        {falls.map((fall, at) => (
          <ListRow key={at} title={fall} />
        ))}
      </ListGroup>
      <Text variant="small" color="muted-foreground">
        {SUMMARY_CAVEAT}
      </Text>
    </>
  )
}

import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import type { Appointment } from '@/db/schema/core'
import { useCare } from '@/lib/hooks/use-services'
import { formatMoment } from '@/lib/rules/format'
import { toLocal } from '@/lib/rules/local-time'
import { nextRound, withMedicines } from '@/lib/rules/medicines/rounds'
import { standingOf, type Regimen } from '@/lib/rules/medicines/schedule'
import { timeline } from '@/lib/rules/medicines/timeline'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactNode } from 'react'
import { AsNeededList } from './as-needed-list'
import { DoseDialog } from './dose-dialog'
import { Timeline } from './timeline'

type DayPlanProps = { regimen: Regimen; appointments: Appointment[]; now: Date }

export function DayPlan({ regimen, appointments, now }: DayPlanProps): ReactNode {
  const { zone } = useCare().region()
  const [chosenIds, setChosenIds] = useState<string[]>([])
  const { medicines, doses } = regimen
  const { today, yesterday } = timeline(regimen, appointments, now, zone)
  const chosen = doses.filter(({ id }) => chosenIds.includes(id))
  const asNeeded = medicines.filter(
    (medicine) =>
      medicine.schedule.kind === 'as-needed' &&
      standingOf(medicine, toLocal(now, zone).date) === 'current'
  )
  return (
    <>
      {today.length > 0 ? (
        <Timeline entries={today} now={now} onChoose={setChosenIds} />
      ) : (
        <FreeDay regimen={regimen} now={now} />
      )}
      {asNeeded.length > 0 && <AsNeededList medicines={asNeeded} doses={doses} />}
      {yesterday.length > 0 && <Timeline entries={yesterday} now={now} onChoose={setChosenIds} />}
      {chosen.length > 0 && (
        <DoseDialog
          doses={withMedicines(chosen, medicines)}
          now={now}
          onClose={() => setChosenIds([])}
        />
      )}
    </>
  )
}

function FreeDay({ regimen, now }: Omit<DayPlanProps, 'appointments'>): ReactNode {
  const region = useCare().region()
  const next = nextRound(regimen, now, region.zone)
  return (
    <EmptyState
      title="Nothing planned today"
      detail={
        next
          ? `Your next medicine is ${formatMoment(next.at, now, region)}.`
          : 'Your medicines and appointments will show here.'
      }>
      {regimen.medicines.length === 0 && (
        <Button icon={Plus} label="Add a medicine" onPress={() => router.push('/medicines/new')} />
      )}
    </EmptyState>
  )
}

import { Chip } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { ListGroup, ListRow } from '@/components/ui/list'
import type { Medicine } from '@/db/schema/medicines'
import { useNow } from '@/lib/hooks/use-now'
import { useCare } from '@/lib/hooks/use-services'
import { toLocal } from '@/lib/rules/local-time'
import { compliance } from '@/lib/rules/medicines/dose-status'
import { standingOf, type Regimen } from '@/lib/rules/medicines/schedule'
import { runningLow } from '@/lib/rules/medicines/supply'
import { describeSchedule, fullName } from '@/lib/rules/medicines/wording'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'

export function MedicineList({ regimen }: { regimen: Regimen }): ReactNode {
  const now = useNow()
  const today = toLocal(now, useCare().region().zone).date
  if (regimen.medicines.length === 0) return <NoMedicines />
  const low = runningLow(regimen, today)
  return GROUPS.map(({ standing, title }) => {
    const group = regimen.medicines.filter((medicine) => standingOf(medicine, today) === standing)
    if (group.length === 0) return null
    return (
      <ListGroup key={standing} title={title}>
        {group.map((medicine) => (
          <MedicineRow
            key={medicine.id}
            medicine={medicine}
            onPress={() => router.push(`/medicines/${medicine.id}`)}>
            <View className="max-w-full flex-row flex-wrap gap-2">
              {medicine.schedule.kind !== 'as-needed' && (
                <ComplianceChip percent={compliance(regimen.doses, medicine.id, now)} />
              )}
              {low.includes(medicine) && <Chip tone="warning" label="Running low" />}
            </View>
          </MedicineRow>
        ))}
      </ListGroup>
    )
  })
}

type MedicineRowProps = { medicine: Medicine; onPress(): unknown; children?: ReactNode }

export function MedicineRow({ medicine, ...props }: MedicineRowProps): ReactNode {
  const schedule = describeSchedule(medicine, useCare().region())
  return <ListRow title={fullName(medicine)} detail={`${medicine.dose}, ${schedule}`} {...props} />
}

export function ComplianceChip({ percent }: { percent: number | null }): ReactNode {
  if (percent === null) return <Chip label="Last 7 days: —" />
  return <Chip tone={percent >= 80 ? 'success' : 'warning'} label={`Last 7 days: ${percent}%`} />
}

export function NoMedicines(): ReactNode {
  return (
    <EmptyState
      title="No medicines yet"
      detail="Have the boxes beside you, and add them one at a time."
    />
  )
}

const GROUPS = [
  { standing: 'current', title: undefined },
  { standing: 'paused', title: 'Paused' },
  { standing: 'finished', title: 'Finished' },
]

import { EmptyState } from '@/components/ui/empty-state'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import type { DoseEvent, Medicine } from '@/db/schema/medicines'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { useLocalSearchParams } from 'expo-router'
import type { ComponentType, ReactNode } from 'react'

export type MedicineProps = { medicine: Medicine; doses: DoseEvent[] }

/** Shows a screen for the medicine that the route names, or that it has gone. */
export function WithMedicine({
  screen: Found,
}: {
  screen: ComponentType<MedicineProps>
}): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const query = useRegimen()
  const medicine = query.data?.medicines.find((each) => each.id === id)
  if (query.data && medicine) return <Found medicine={medicine} doses={query.data.doses} />
  return (
    <Screen title="Medicine">
      <Loaded query={query}>
        {() => <EmptyState title="It is no longer here" detail="This medicine has been deleted." />}
      </Loaded>
    </Screen>
  )
}

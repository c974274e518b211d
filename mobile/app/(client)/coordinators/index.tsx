import { CoordinatorList } from '@/components/coordinators/coordinator-list'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { useCoordinators } from '@/lib/hooks/use-coordinators'
import type { ReactNode } from 'react'

export default function CoordinatorsScreen(): ReactNode {
  return (
    <Screen title="Coordinators" subtitle="The people I tell if something is wrong.">
      <Loaded query={useCoordinators()}>{(all) => <CoordinatorList all={all} />}</Loaded>
    </Screen>
  )
}

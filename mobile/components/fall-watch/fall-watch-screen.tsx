import { PermissionCard } from '@/components/permissions/permission-card'
import { Button } from '@/components/ui/button'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { createFallWatch } from '@/lib/care/fall-watch'
import { useCoordinators } from '@/lib/hooks/use-coordinators'
import { usePermission } from '@/lib/hooks/use-permission'
import { useCare } from '@/lib/hooks/use-services'
import { useIsFocused } from 'expo-router'
import Eye from 'lucide-react-native/icons/eye'
import Pause from 'lucide-react-native/icons/pause'
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react'
import { CoordinatorNeeded } from './coordinator-needed'
import { PastFalls } from './past-falls'
import { PlacementAdvice } from './placement-advice'
import { Preview } from './preview'
import { StatusLine } from './status-line'

export function FallWatchScreen(): ReactNode {
  const care = useCare()
  const { device } = care.adapters
  const [watch] = useState(() => createFallWatch(care))
  const [paused, setPaused] = useState(false)
  const coordinators = useCoordinators()
  const camera = usePermission('camera').state
  const focused = useIsFocused()
  const foreground = useSyncExternalStore(device.onForeground, device.isForeground)

  const someoneToTell = coordinators.data?.some(({ alertFalls }) => alertFalls) ?? false
  const ready = someoneToTell && camera === 'granted'
  const active = ready && focused && foreground && !paused
  useEffect(() => (active ? watch.start() : undefined), [active, watch])

  const toggle = (
    <Button
      variant={paused ? 'primary' : 'outline'}
      icon={paused ? Eye : Pause}
      label={paused ? 'Start watching' : 'Pause'}
      onPress={() => setPaused(!paused)}
    />
  )
  return (
    <Screen title="Fall watch" footer={ready && toggle}>
      <Loaded query={coordinators}>
        {(all) => !someoneToTell && <CoordinatorNeeded hasAny={all.length > 0} />}
      </Loaded>
      {camera && camera !== 'granted' && <PermissionCard name="camera" />}
      {ready && <StatusLine watch={watch} />}
      {active && <Preview watch={watch} />}
      <PlacementAdvice />
      <PastFalls />
    </Screen>
  )
}

import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useNow } from '@/lib/hooks/use-now'
import { usePermission } from '@/lib/hooks/use-permission'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { useCare } from '@/lib/hooks/use-services'
import { toLocal } from '@/lib/rules/local-time'
import { describeSupply, runningLow } from '@/lib/rules/medicines/supply'
import { router } from 'expo-router'
import BellOff from 'lucide-react-native/icons/bell-off'
import Pill from 'lucide-react-native/icons/pill'
import type { ReactNode } from 'react'

export function MedicineNotices(): ReactNode {
  return (
    <>
      <NotificationsOff />
      <RefillWarnings />
    </>
  )
}

function NotificationsOff(): ReactNode {
  const { state, turnOn } = usePermission('notifications')
  const { openSettings } = useCare().adapters.permissions
  if (!state || state === 'granted') return null
  const blockedByBrowser = state === 'blocked' && !openSettings
  const remedy = blockedByBrowser
    ? " Allow notifications from the icon beside the page's address."
    : ''
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title="Notifications are off"
      detail={`Reminders will only show inside the app.${remedy}`}>
      {state !== 'unavailable' && (
        <Button
          variant="outline"
          size="small"
          label={blockedByBrowser ? 'Check notifications again' : 'Turn on notifications'}
          onPress={turnOn}
        />
      )}
    </Banner>
  )
}

function RefillWarnings(): ReactNode {
  const regimen = useRegimen().data
  const now = useNow()
  const region = useCare().region()
  if (!regimen) return null
  return runningLow(regimen, toLocal(now, region.zone).date).map((medicine) => (
    <Banner
      key={medicine.id}
      tone="warning"
      icon={Pill}
      title={`${medicine.name} is running low`}
      detail={describeSupply(medicine, regimen.doses, now, region)}>
      <Button
        variant="outline"
        size="small"
        label="Update the count"
        aria-label={`Update the count of ${medicine.name}`}
        onPress={() => router.push(`/medicines/${medicine.id}/edit`)}
      />
    </Banner>
  ))
}

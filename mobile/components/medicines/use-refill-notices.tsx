import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { useNow } from '@/lib/hooks/use-now'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { useCare } from '@/lib/hooks/use-services'
import { toLocal } from '@/lib/rules/local-time'
import { describeSupply, runningLow } from '@/lib/rules/medicines/supply'
import { router } from 'expo-router'
import Pill from 'lucide-react-native/icons/pill'
import type { ReactElement } from 'react'

export function useRefillNotices(): ReactElement[] {
  const regimen = useRegimen().data
  const now = useNow()
  const region = useCare().region()
  if (!regimen) return []
  return runningLow(regimen, toLocal(now, region.zone).date).map((medicine) => (
    <Banner
      bare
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

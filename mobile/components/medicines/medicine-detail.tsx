import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { setMedicineActive } from '@/lib/care/medicines/edit'
import { useNow } from '@/lib/hooks/use-now'
import { useCare } from '@/lib/hooks/use-services'
import { describeNextReminder } from '@/lib/replies/medicine/read-back'
import { capitalise, formatDay } from '@/lib/rules/format'
import { compliance } from '@/lib/rules/medicines/dose-status'
import { describeSupply } from '@/lib/rules/medicines/supply'
import { describeSchedule, fullName } from '@/lib/rules/medicines/wording'
import { router } from 'expo-router'
import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { DeleteMedicine } from './delete-medicine'
import { DoseHistory } from './dose-history'
import { ComplianceChip } from './medicine-list'
import { useSay } from './use-say'
import type { MedicineProps } from './with-medicine'

export function MedicineDetail({ medicine, doses }: MedicineProps): ReactNode {
  const care = useCare()
  const say = useSay()
  const now = useNow()
  const region = care.region()
  const { id, name, active, startDate, endDate, notes } = medicine
  const until = endDate ? `, until ${formatDay(endDate, now, region)}` : ''

  async function togglePause(): Promise<void> {
    await setMedicineActive(care, id, !active)
    await say({
      say: active
        ? `${name} is paused. I won't remind you until you resume it.`
        : `${name} is no longer paused.`,
    })
  }

  async function leave(words: string): Promise<void> {
    await say({ say: words })
    router.dismissTo('/medicines')
  }

  return (
    <Screen title={fullName(medicine)}>
      <Card className="gap-2">
        <Text variant="large">{medicine.dose}</Text>
        <Text>{capitalise(describeSchedule(medicine, region))}</Text>
        {notes ? <Text>{notes}</Text> : null}
        <Text variant="small" color="muted-foreground" aria-live="polite">
          From {formatDay(startDate, now, region)}
          {until}. {describeNextReminder(care, medicine, doses)}
        </Text>
        {medicine.pillCount !== null && (
          <Text variant="small" color="muted-foreground">
            {describeSupply(medicine, doses, now, region)}
          </Text>
        )}
        {medicine.schedule.kind !== 'as-needed' && (
          <View className="items-start pt-1">
            <ComplianceChip percent={compliance(doses, id, now)} />
          </View>
        )}
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <Button
          icon={Pencil}
          label="Edit"
          className="grow"
          onPress={() => router.push(`/medicines/${id}/edit`)}
        />
        <Button
          variant="outline"
          icon={active ? Pause : Play}
          label={active ? 'Pause' : 'Resume'}
          className="grow"
          onPress={togglePause}
        />
      </View>
      <DeleteMedicine medicine={medicine} onDeleted={leave} />
      <DoseHistory medicineId={id} />
    </Screen>
  )
}

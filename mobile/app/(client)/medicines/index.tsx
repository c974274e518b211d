import { MedicineList } from '@/components/medicines/medicine-list'
import { Button } from '@/components/ui/button'
import { Loaded } from '@/components/ui/loaded'
import { Screen } from '@/components/ui/screen'
import { useRegimen } from '@/lib/hooks/use-regimen'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

export default function MedicinesScreen(): ReactNode {
  return (
    <Screen
      title="Medicines"
      footer={
        <Button icon={Plus} label="Add a medicine" onPress={() => router.push('/medicines/new')} />
      }>
      <Loaded query={useRegimen()}>{(regimen) => <MedicineList regimen={regimen} />}</Loaded>
    </Screen>
  )
}

import { Button } from '@/components/ui/button'
import { LeaveGuard } from '@/components/ui/leave-guard'
import { Screen } from '@/components/ui/screen'
import type { Medicine } from '@/db/schema/medicines'
import { router } from 'expo-router'
import { useRef, useState, type ReactNode } from 'react'
import { FirstProblem, MedicineFields } from './form/medicine-fields'
import { useMedicineForm } from './form/use-medicine-form'
import { useSay } from './use-say'

export function MedicineEditor({ medicine }: { medicine?: Medicine }): ReactNode {
  const say = useSay()
  const [opened] = useState(medicine ?? null)
  const { form, save, doubtDialog } = useMedicineForm(opened)
  const saved = useRef(false)

  async function leave(words: string): Promise<void> {
    saved.current = true
    await say({ say: words })
    router.dismissTo(opened ? `/medicines/${opened.id}` : '/medicines')
  }

  return (
    <Screen
      title={opened ? 'Edit medicine' : 'New medicine'}
      footer={
        <>
          <FirstProblem form={form} />
          <Button label="Save medicine" onPress={() => save(leave)} />
        </>
      }>
      <MedicineFields form={form} />
      {doubtDialog}
      <LeaveGuard dirty={form.formState.isDirty} isSaved={() => saved.current} />
    </Screen>
  )
}

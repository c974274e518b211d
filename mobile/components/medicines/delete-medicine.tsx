import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import type { Medicine } from '@/db/schema/medicines'
import { removeMedicine } from '@/lib/care/medicines/edit'
import { useCare } from '@/lib/hooks/use-services'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactNode } from 'react'

type DeleteMedicineProps = { medicine: Medicine; onDeleted(words: string): unknown }

export function DeleteMedicine({ medicine, onDeleted }: DeleteMedicineProps): ReactNode {
  const care = useCare()
  const [asking, setAsking] = useState(false)

  async function remove(): Promise<void> {
    await removeMedicine(care, medicine.id)
    await onDeleted(`${medicine.name} is deleted.`)
  }

  return (
    <>
      <Button
        variant="caution"
        icon={Trash}
        label="Delete medicine"
        onPress={() => setAsking(true)}
      />
      <Dialog
        open={asking}
        title={`Delete ${medicine.name}?`}
        detail="Its reminders and its history will go too. This cannot be undone."
        closeLabel="Keep it"
        onClose={() => setAsking(false)}
        confirm={{ label: 'Delete', destructive: true, onPress: remove }}
      />
    </>
  )
}

import { Dialog } from '@/components/ui/dialog'
import { listMedicines } from '@/db/medicines'
import type { Medicine } from '@/db/schema/medicines'
import { addMedicine, editMedicine } from '@/lib/care/medicines/edit'
import { useCare } from '@/lib/hooks/use-services'
import { readBack } from '@/lib/replies/medicine/read-back'
import { toLocal } from '@/lib/rules/local-time'
import {
  medicineFields,
  medicineForm,
  type MedicineDetails,
  type MedicineFields,
} from '@/lib/rules/medicines/medicine-form'
import { secondLook } from '@/lib/rules/medicines/second-look'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactNode } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

export type MedicineForm = UseFormReturn<MedicineFields, unknown, MedicineDetails>

type Saving = {
  form: MedicineForm
  /** `onSaved` gets the read-back. It does not run while a field is wrong or a doubt is open. */
  save(onSaved: (words: string) => unknown): Promise<void>
  /** The question asked once more before a doubtful medicine is saved. */
  doubtDialog: ReactNode
}

export function useMedicineForm(medicine: Medicine | null): Saving {
  const care = useCare()
  const [doubt, setDoubt] = useState<{ title: string; detail: string; store(): unknown }>()
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: medicineFields(medicine, toLocal(care.now(), care.region().zone).date),
  })

  function save(onSaved: (words: string) => unknown): Promise<void> {
    return form.handleSubmit(async (details) => {
      async function store(): Promise<void> {
        if (medicine) await editMedicine(care, medicine, details)
        const id = medicine?.id ?? (await addMedicine(care, details))
        await onSaved(await readBack(care, id))
      }
      const others = (await listMedicines(care.db)).filter(({ id }) => id !== medicine?.id)
      const question = secondLook(details, others, care.region())
      if (question) setDoubt({ ...question, store })
      else await store()
    })()
  }

  const doubtDialog = doubt && (
    <Dialog
      open
      title={doubt.title}
      detail={doubt.detail}
      closeLabel="Go back and check"
      onClose={() => setDoubt(undefined)}
      confirm={{ label: 'Save it anyway', destructive: true, onPress: doubt.store }}
    />
  )
  return { form, save, doubtDialog }
}

const schema = medicineForm()

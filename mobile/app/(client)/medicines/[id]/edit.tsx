import { MedicineEditor } from '@/components/medicines/medicine-editor'
import { WithMedicine } from '@/components/medicines/with-medicine'
import type { ReactNode } from 'react'

export default function EditMedicineScreen(): ReactNode {
  return <WithMedicine screen={MedicineEditor} />
}

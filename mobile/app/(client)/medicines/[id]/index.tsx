import { MedicineDetail } from '@/components/medicines/medicine-detail'
import { WithMedicine } from '@/components/medicines/with-medicine'
import type { ReactNode } from 'react'

export default function MedicineScreen(): ReactNode {
  return <WithMedicine screen={MedicineDetail} />
}

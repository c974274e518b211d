export { MedicineEditor as default } from '@/components/medicines/medicine-editor'

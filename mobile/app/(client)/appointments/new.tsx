export { AppointmentForm as default } from '@/components/appointments/appointment-form'

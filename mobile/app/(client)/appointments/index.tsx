import { AppointmentList } from '@/components/appointments/appointment-list'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'

export default function AppointmentsScreen(): ReactNode {
  return (
    <Screen
      title="Appointments"
      footer={
        <Button
          icon={Plus}
          label="Add an appointment"
          onPress={() => router.push('/appointments/new')}
        />
      }>
      <AppointmentList />
    </Screen>
  )
}

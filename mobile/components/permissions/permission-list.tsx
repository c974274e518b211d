import { ExactAlarmCard } from '@/components/medicines/exact-alarm-card'
import { SpeechPackCard } from '@/components/voice/speech-pack-card'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { PermissionCard } from './permission-card'

export function PermissionList(): ReactNode {
  return (
    <View className="gap-3">
      <PermissionCard name="microphone" />
      <PermissionCard name="speech" />
      <SpeechPackCard />
      <PermissionCard name="notifications" />
      <ExactAlarmCard />
      <PermissionCard name="camera" />
    </View>
  )
}

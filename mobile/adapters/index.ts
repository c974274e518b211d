import type { Adapters } from '@/lib/ports'
import { backendAdapters } from './api'
import { caregiverAdapters } from './phone/caregiver'
import { deviceAdapters } from './phone/device'
import { mailAdapters } from './phone/mail'
import { poseAdapters } from './phone/pose'
import { recordsAdapters } from './phone/records'
import { reminderAdapters } from './phone/reminders'
import { safetyAdapters } from './phone/safety'
import { voiceAdapters } from './phone/voice'

export function realAdapters(serverUrl: string): Adapters {
  if (!serverUrl) throw new Error('This build has no EXPO_PUBLIC_SERVER_URL, so it cannot alert')
  return {
    ...deviceAdapters,
    ...backendAdapters(serverUrl, deviceAdapters.secrets),
    ...voiceAdapters,
    ...reminderAdapters,
    ...safetyAdapters,
    ...poseAdapters,
    ...mailAdapters,
    ...caregiverAdapters,
    ...recordsAdapters,
  }
}

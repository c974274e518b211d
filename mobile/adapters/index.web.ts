import type { Adapters } from '@/lib/ports'
import { backendAdapters } from './api'
import { caregiverAdapters } from './browser/caregiver'
import { deviceAdapters } from './browser/device'
import { mailAdapters } from './browser/mail'
import { poseAdapters } from './browser/pose'
import { recordsAdapters } from './browser/records'
import { reminderAdapters } from './browser/reminders'
import { safetyAdapters } from './browser/safety'
import { voiceAdapters } from './browser/voice'

export function realAdapters(serverUrl: string): Adapters {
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

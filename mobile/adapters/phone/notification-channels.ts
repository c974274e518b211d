import type { NotificationKind } from '@/lib/rules/notifications/types'
import {
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationChannelAsync,
} from 'expo-notifications'
import { Platform } from 'react-native'

type Channel = { id: string; name: string; sound: string; urgent: boolean }

// Android never changes a channel's sound or importance, so a change needs a new id.
export const channels: Record<NotificationKind, Channel> = {
  alarm: { id: 'alarm-1', name: 'Alerts that did not go', sound: 'alarm.wav', urgent: true },
  dose: { id: 'dose-1', name: 'Medicines', sound: 'chime.wav', urgent: true },
  appointment: { id: 'appointment-1', name: 'Appointments', sound: 'chime.wav', urgent: true },
  'check-in': { id: 'check-in-1', name: 'Check-ins', sound: 'chime.wav', urgent: false },
}

export async function createChannel({ id, name, sound, urgent }: Channel): Promise<void> {
  if (Platform.OS !== 'android' || created.has(id)) return
  await setNotificationChannelAsync(id, {
    name,
    sound,
    importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    audioAttributes: { usage: urgent ? AndroidAudioUsage.ALARM : AndroidAudioUsage.NOTIFICATION },
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    enableVibrate: true,
    vibrationPattern: [0, 500, 250, 500],
  })
  created.add(id)
}

const created = new Set<string>()

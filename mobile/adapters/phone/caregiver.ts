import type { CaregiverAdapters } from '@/lib/ports/caregiver'
import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications'
import { createChannel } from './notification-channels'

export const caregiverAdapters: CaregiverAdapters = {
  push: {
    isAvailable: () => true,
    async subscribe() {
      await createChannel(CHANNEL)
      const { type, data } = await getDevicePushTokenAsync()
      return { service: type === 'ios' ? 'apns' : 'fcm', token: data }
    },
    unsubscribe: unregisterForNotificationsAsync,
  },
  exclusively: (work) => work(),
}

// The operator's gateway names this id in what it sends to Android.
const CHANNEL = { id: 'alerts-1', name: 'Caregiver alerts', sound: 'chime.wav', urgent: true }

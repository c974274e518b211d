import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { channels, createChannel } from './notification-channels'
import { systemPermission, type SystemPermission } from './system-permission'

export const notificationPermission: SystemPermission = systemPermission(
  getPermissionsAsync,
  async () => {
    // Android 13 shows its question only once a channel exists.
    await Promise.all(Object.values(channels).map(createChannel))
    return requestPermissionsAsync()
  }
)

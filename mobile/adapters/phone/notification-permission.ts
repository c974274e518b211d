import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { systemPermission, type SystemPermission } from './system-permission'

export const notificationPermission: SystemPermission = systemPermission(
  getPermissionsAsync,
  requestPermissionsAsync
)

import type { PermissionName, Permissions } from '@/lib/ports/device'
import { Camera } from 'expo-camera'
import { Linking } from 'react-native'
import { notificationPermission } from './notification-permission'
import { microphonePermission, speechPermission } from './speech-permission'
import { systemPermission, type SystemPermission } from './system-permission'

export const permissions: Permissions = {
  check: (name) => byName[name].check(),
  request: (name) => byName[name].request(),
  openSettings: () => Linking.openSettings(),
}

const byName: Record<PermissionName, SystemPermission> = {
  microphone: microphonePermission,
  speech: speechPermission,
  notifications: notificationPermission,
  camera: systemPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
}

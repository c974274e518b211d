import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition'
import { systemPermission, type SystemPermission } from './system-permission'

export const microphonePermission: SystemPermission = systemPermission(
  () => recognition.getMicrophonePermissionsAsync(),
  () => recognition.requestMicrophonePermissionsAsync()
)

export const speechPermission: SystemPermission = systemPermission(
  () => recognition.getPermissionsAsync(),
  () => recognition.requestPermissionsAsync()
)

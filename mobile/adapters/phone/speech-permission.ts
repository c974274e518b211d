import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition'
import { recogniser } from './recogniser'
import { systemPermission, type SystemPermission } from './system-permission'

export const microphonePermission: SystemPermission = systemPermission(
  () => recognition.getMicrophonePermissionsAsync(),
  () => recognition.requestMicrophonePermissionsAsync()
)

export const speechPermission: SystemPermission = {
  check: async () => ((await isUnsupported()) ? 'unavailable' : leaveToRecognise.check()),
  request: () => leaveToRecognise.request(),
}

async function isUnsupported(): Promise<boolean> {
  return (await recogniser.prepare().catch(() => 'failed')) === 'unsupported'
}

const leaveToRecognise = systemPermission(
  () => recognition.getPermissionsAsync(),
  () => recognition.requestPermissionsAsync()
)

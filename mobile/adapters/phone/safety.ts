import type { SafetyAdapters } from '@/lib/ports/safety'
import { sendSMSAsync } from 'expo-sms'
import { Linking, Vibration } from 'react-native'
import { createAlarm } from '../common/alarm'

export const safetyAdapters: SafetyAdapters = {
  alarm: createAlarm((player) => {
    // Android ends background playback after three minutes unless it is on the lock screen.
    player.setActiveForLockScreen(true, { title: 'Alarm', artist: 'Clementine' })
    Vibration.vibrate([0, 800, 400], true)
    return () => {
      Vibration.cancel()
      player.clearLockScreenControls()
    }
  }),
  telephone: {
    call: (number) => Linking.openURL(`tel:${number}`),
    text: async (numbers, body) => void (await sendSMSAsync(numbers, body)),
  },
}

import type { SafetyAdapters } from '@/lib/ports/safety'
import type { AudioPlayer } from 'expo-audio'
import { sendSMSAsync } from 'expo-sms'
import { AppState, Linking, Vibration } from 'react-native'
import { createAlarm } from '../common/alarm'

export const safetyAdapters: SafetyAdapters = {
  alarm: createAlarm((player) => {
    // Android ends background playback after three minutes unless it is on the lock screen.
    player.setActiveForLockScreen(true, { title: 'Alarm', artist: 'Clementine' })
    Vibration.vibrate([0, 800, 400], true)
    const resuming = setInterval(() => resume(player), RESUME_MS)
    return () => {
      clearInterval(resuming)
      Vibration.cancel()
      player.clearLockScreenControls()
    }
  }),
  telephone: {
    call: (number) => Linking.openURL(`tel:${number}`),
    text: async (numbers, body) => void (await sendSMSAsync(numbers, body)),
  },
}

const RESUME_MS = 2000

// The library pauses for another app's sound, a call or lost headphones, and may never go on.
function resume(player: AudioPlayer): void {
  try {
    if (AppState.currentState === 'active' && !player.playing) player.play()
  } catch {
    // iOS refuses for as long as a call lasts.
  }
}

import type { SafetyAdapters } from '@/lib/ports/safety'
import { createAlarm } from '../common/alarm'

export const safetyAdapters: SafetyAdapters = {
  alarm: createAlarm((player) => {
    // A browser may refuse sound to a page that has not been touched since it loaded.
    const play = (): void => player.play()
    document.addEventListener('keydown', play)
    document.addEventListener('pointerup', play)
    const buzzing = setInterval(() => navigator.vibrate?.(800), 1200)
    return () => {
      document.removeEventListener('keydown', play)
      document.removeEventListener('pointerup', play)
      clearInterval(buzzing)
    }
  }),
  telephone: {
    call: async (number) => location.assign(`tel:${number}`),
    text: async (numbers, body) =>
      location.assign(`sms:${numbers.join()}?body=${encodeURIComponent(body)}`),
  },
}

import alarmSound from '@/assets/sounds/alarm.wav'
import type { Unsubscribe } from '@/lib/ports/device'
import type { Alarm } from '@/lib/ports/safety'
import { createAudioPlayer, preload, type AudioPlayer } from 'expo-audio'
import { applyAudioMode } from './audio-mode'

/** `sustain` does what its platform needs to vibrate and to keep the player sounding. */
export function createAlarm(sustain: (player: AudioPlayer) => Unsubscribe): Alarm {
  let sounding: AudioPlayer | null = null
  return {
    prepare: async () => preload(alarmSound),
    sound() {
      // iOS would otherwise close the audio session when it stops, and the microphone with it.
      const player = createAudioPlayer(alarmSound, { keepAudioSessionActive: true })
      const play = (): void => (sounding === player ? player.play() : undefined)
      sounding = player
      player.loop = true
      void applyAudioMode().then(play, play)
      const release = sustain(player)
      return () => {
        if (sounding === player) sounding = null
        release()
        player.pause()
        player.remove()
      }
    },
    soften(soft) {
      if (sounding) sounding.volume = soft ? 0.15 : 1
    },
  }
}
